import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { colors, sceneColors, shadows } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

/** The corner of an empty room, with a badge for the subject of the screen. */
export function Illustration({ icon, tone = 'neutral' }: { icon: IconName; tone?: Tone }): ReactElement {
  return (
    <View aria-hidden className="h-[124px] w-[152px] items-center">
      <Svg width={152} height={124} viewBox="0 0 152 124">
        <Ellipse cx={76} cy={98} rx={72} ry={24} fill={colors.track} opacity={0.45} />
        <Path d="M16 82 76 112v7L16 89z" fill={sceneColors.stone} />
        <Path d="M136 82 76 112v7l60-30z" fill={colors['paper-line']} />
        <Path d="M76 52 136 82 76 112 16 82z" fill={sceneColors.oak} />
        <Path d="M64 58l60 30M52 64l60 30M40 70l60 30M28 76l60 30" stroke={sceneColors.wood} strokeOpacity={0.3} />
        <Path d="M16 36 76 6v46L16 82z" fill={sceneColors.stone} />
        <Path d="M76 6l60 30v46L76 52z" fill={sceneColors.linen} />
        <Path
          d="M16 36 76 6l60 30"
          fill="none"
          stroke={sceneColors.wallTop}
          strokeWidth={4}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        <Path
          d="M28 42l22-11v20L28 62zM39 36.5v20"
          fill={sceneColors.glass}
          stroke={sceneColors.wallTop}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Rect x={115} y={72} width={11} height={11} rx={3} fill={sceneColors.terracotta} />
        <Circle cx={120.5} cy={65} r={9} fill={sceneColors.green} />
        <Circle cx={120.5} cy={56} r={6} fill={sceneColors.green} />
      </Svg>
      <View
        className="absolute top-[46px] h-12 w-12 items-center justify-center rounded-full bg-card"
        style={shadows.floating}
      >
        <Icon name={icon} size={24} color={TONES[tone].foreground} />
      </View>
    </View>
  );
}
