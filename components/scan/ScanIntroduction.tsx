import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RoomScanner } from '@/adapters/roomScanner';
import { RowGroup } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';

/** Shown before the system asks for the camera. */
export function ScanIntroduction({ method }: Pick<RoomScanner, 'method'>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="grow items-center justify-center">
        <Illustration icon="scan-outline" />
      </View>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('scan.introduction.title')}
        </Text>
        <Text color="muted">{t('scan.introduction.message')}</Text>
      </View>
      <RowGroup>
        <ListRow
          icon="sunny-outline"
          tone="warning"
          title={t('scan.introduction.light')}
          subtitle={t('scan.introduction.lightDetail')}
        />
        <ListRow
          icon="walk-outline"
          title={t(`scan.introduction.${method}`)}
          subtitle={t(`scan.introduction.${method}Detail`)}
        />
        <ListRow
          icon="lock-closed-outline"
          tone="info"
          title={t('scan.introduction.privacy')}
          subtitle={t('scan.introduction.privacyDetail')}
        />
      </RowGroup>
    </>
  );
}
