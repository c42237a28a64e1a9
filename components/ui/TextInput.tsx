import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';

import { colors, typography } from '@/config/theme';

import { MAX_FONT_SCALE } from './useFontScale';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// A line height misaligns the text of a single-line input on iOS. The surrounding box shows the focus.
const INPUT_STYLE = {
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
  color: colors.ink,
  flex: 1,
  minWidth: 0,
  paddingVertical: 12,
  paddingHorizontal: 0,
  outlineWidth: 0,
  outlineStyle: 'solid',
} as const;

/** The bare input in the app's type, which fills a row. TextField adds the box, label and error. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  return (
    <NativeTextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[INPUT_STYLE, style]}
      {...props}
    />
  );
}
