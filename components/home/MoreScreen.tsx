import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TabScreen } from '@/components/layout/TabScreen';
import { SchemeCountTag } from '@/components/schemes/SchemeCountTag';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Tile } from '@/components/ui/Tile';
import { useCostSummary } from '@/hooks/costs/useCostSummary';
import { useFixSummary } from '@/hooks/fix/useFixSummary';
import { useRecordCount } from '@/hooks/records';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const fixSummary = useFixSummary();
  const costSummary = useCostSummary();
  const ideaCount = useRecordCount('renovationIdea').data ?? 0;
  const itemCount = useRecordCount('furnitureItem').data ?? 0;
  return (
    <TabScreen title={t('home.tabs.more')}>
      <View className="flex-row flex-wrap gap-2.5">
        <Tile
          icon="build-outline"
          tone="danger"
          title={t('home.more.fix')}
          subtitle={fixSummary}
          onPress={() => router.push('/fix')}
        />
        <Tile
          icon="color-wand-outline"
          tone="warning"
          title={t('home.more.renovate')}
          subtitle={t('home.more.ideas', { count: ideaCount })}
          onPress={() => router.push('/renovate')}
        />
        <Tile
          icon="bed-outline"
          title={t('home.more.furnish')}
          subtitle={t('home.more.items', { count: itemCount })}
          onPress={() => router.push('/furnish')}
        />
        <Tile
          icon="wallet-outline"
          tone="info"
          title={t('home.more.costs')}
          subtitle={costSummary}
          onPress={() => router.push('/costs')}
        />
      </View>
      <Section title={t('home.more.yourHome')}>
        <RowGroup>
          <ListRow icon="time-outline" title={t('home.more.timeline')} onPress={() => router.push('/timeline')} />
          <ListRow
            icon="ribbon-outline"
            title={t('home.more.schemes')}
            trailing={<SchemeCountTag />}
            hasChevron
            onPress={() => router.push('/schemes')}
          />
          <ListRow icon="home-outline" title={t('home.details.title')} onPress={() => router.push('/home-details')} />
          <ListRow icon="settings-outline" title={t('home.more.settings')} onPress={() => router.push('/settings')} />
        </RowGroup>
      </Section>
    </TabScreen>
  );
}
