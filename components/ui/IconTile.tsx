import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'neutral', isRound = false }: IconTileProps): ReactElement {
  return (
    <View
      className={`h-10 w-10 items-center justify-center ${isRound ? 'rounded-full' : 'rounded-icon'}`}
      style={{ backgroundColor: colors[TONES[tone].background] }}
    >
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
}
