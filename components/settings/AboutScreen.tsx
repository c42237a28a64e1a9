import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '@/components/layout/Logo';
import { Screen } from '@/components/layout/Screen';
import { BulletList } from '@/components/ui/BulletList';
import { Card, RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Footnote } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLinkOpener } from '@/hooks/useLinkOpener';

const PROMISES = ['free', 'neverSold', 'companies', 'control'] as const;
const CREDITS = [
  { name: 'towns', url: 'https://www.geonames.org' },
  { name: 'addresses', url: 'https://openaddresses.io' },
  { name: 'gbEnergy', url: 'https://www.ofgem.gov.uk/average-gas-and-electricity-usage' },
  { name: 'gbWater', url: 'https://www.southernwater.co.uk' },
  { name: 'nlEnergy', url: 'https://www.cbs.nl' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const openLink = useLinkOpener();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.about.title')}>
      <View className="items-center py-2">
        <Logo />
        {version ? (
          <Text variant="caption" color="muted">
            {t('settings.about.version', { version })}
          </Text>
        ) : null}
      </View>
      <Section title={t('settings.about.promiseTitle')}>
        <Card>
          <BulletList items={PROMISES.map((name) => t(`settings.about.${name}`))} icon="checkmark-circle" />
        </Card>
      </Section>
      <Section title={t('settings.about.creditsTitle')}>
        <RowGroup>
          {CREDITS.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`settings.about.credits.${name}.title`)}
              subtitle={t(`settings.about.credits.${name}.detail`)}
              trailing={<Icon name="open-outline" size={18} color="muted" />}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
        <Footnote icon="heart-outline" message={t('settings.about.software')} />
      </Section>
    </Screen>
  );
}
