import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { colors } from '@/config/theme';
import { CODE_LENGTH, extractCode } from '@/domain/auth/signInForm';

interface CodeInputProps {
  code: string;
  error?: string;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, error, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => {
            const restingClassName = index === code.length ? 'border-primary' : 'border-border';
            return (
              <View
                key={index}
                className={`h-[60px] flex-1 items-center justify-center rounded-field border bg-card ${error ? 'border-danger' : restingClassName}`}
              >
                <Text variant="title">{code[index]}</Text>
              </View>
            );
          })}
        </View>
        <TextInput
          aria-label={t('auth.code.label')}
          value={code}
          onChangeText={(text) => onChange(extractCode(text))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.invisibleText]}
        />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

// iOS ignores touches on a view whose opacity is below 0.01.
const styles = StyleSheet.create({ invisibleText: { color: colors.transparent, opacity: 0.02 } });
