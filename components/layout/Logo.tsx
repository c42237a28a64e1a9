import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { colors } from '@/config/theme';

/** A beam on two posts with a lit doorway, and the name. */
export function Logo(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="min-h-target flex-row items-center gap-2">
      <Svg aria-hidden width={26} height={26} viewBox="0 0 24 24">
        <Rect x={1} y={3} width={22} height={5} rx={1.4} fill={colors.primary} />
        <Rect x={3.5} y={9.2} width={4.4} height={12} rx={1.2} fill={colors.primary} />
        <Rect x={16.1} y={9.2} width={4.4} height={12} rx={1.2} fill={colors.primary} />
        <Path d="M9.6 21.2v-6a2.4 2.4 0 0 1 4.8 0v6z" fill={colors.highlight} />
      </Svg>
      <Text variant="heading" color="primary">
        {t('common.appName')}
      </Text>
    </View>
  );
}
