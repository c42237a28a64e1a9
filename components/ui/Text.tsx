import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, typography, type ColorName } from '@/config/theme';

import { MAX_FONT_SCALE } from './useFontScale';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

/** Display sizes scale less than body text, as the system's own titles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { hero: 1.2, title: 1.4, heading: 1.6, tab: 1.3 };

export function Text({ variant = 'body', color = 'ink', style, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}
