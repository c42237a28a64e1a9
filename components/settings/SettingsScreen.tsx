import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { colors } from '@/config/theme';
import { useInventorySharing } from '@/hooks/settings/useInventorySharing';
import { useHomeSession } from '@/hooks/useHomeSession';

import { SharingSection } from './SharingSection';
import { SignOutButton } from './SignOutButton';

function InventoryRow(): ReactElement {
  const { t } = useTranslation();
  const { run, isPending } = useInventorySharing();
  return (
    <ListRow
      icon="document-text-outline"
      title={t('settings.inventory.title')}
      subtitle={t(isPending ? 'settings.inventory.preparing' : 'settings.data.inventoryDetail')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name="share-outline" size={18} color="muted" />
        )
      }
      onPress={() => run()}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useHomeSession();
  return (
    <Screen title={t('settings.title')}>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={user?.email ?? t('settings.account.demo')}
          subtitle={t(user ? 'settings.account.signedIn' : 'settings.account.demoDetail')}
        />
        {user && <SyncStatusRow />}
      </RowGroup>
      <SharingSection />
      <Section title={t('settings.data.title')}>
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={t('settings.export.title')}
            subtitle={t('settings.data.exportDetail')}
            onPress={() => router.push('/settings/export')}
          />
          <InventoryRow />
          <ListRow
            icon="trash-outline"
            tone="danger"
            title={t('settings.deletion.title')}
            titleColor="danger"
            subtitle={t(user ? 'settings.data.deleteDetail' : 'settings.data.deleteDemoDetail')}
            onPress={() => router.push('/settings/delete')}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon="information-circle-outline"
          title={t('settings.about.title')}
          subtitle={t('settings.about.rowDetail')}
          onPress={() => router.push('/settings/about')}
        />
      </RowGroup>
      <SignOutButton />
    </Screen>
  );
}
