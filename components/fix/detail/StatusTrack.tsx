import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { FixStatus } from '@/domain/fix/status';

const COMPLETED_PATH: FixStatus[] = ['sent', 'answered', 'scheduled', 'closed'];
const CANCELLED_PATH: FixStatus[] = ['sent', 'cancelled'];

export function StatusTrack({ status }: { status: FixStatus }): ReactElement {
  const { t } = useTranslation();
  const path = status === 'cancelled' ? CANCELLED_PATH : COMPLETED_PATH;
  const currentIndex = path.indexOf(status);
  return (
    <View
      accessible
      role="img"
      aria-label={t('fix.detail.progress', { status: t(`fix.statuses.${status}`) })}
      className="flex-row gap-1.5"
    >
      {path.map((name, index) => (
        <View key={name} className="flex-1 gap-1.5">
          <View className={`h-1 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-track'}`} />
          <Text
            variant={index === currentIndex ? 'tag' : 'tab'}
            color={index === currentIndex ? 'primary' : 'muted'}
            maxFontSizeMultiplier={1.1}
          >
            {t(`fix.statuses.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}
