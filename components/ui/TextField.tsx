import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';
import { useFontScale } from './useFontScale';

/** In points at the default text size. */
const MULTILINE_HEIGHT = 110;

interface TextFieldProps extends FieldProps, TextInputProps {
  /** A unit or currency after the text. */
  suffix?: string;
}

export function TextField({
  label,
  hint,
  error,
  labelAccessory,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { fontScale } = useFontScale();
  return (
    <Field label={label} hint={hint} error={error} labelAccessory={labelAccessory}>
      <View className={getFieldBoxClassName({ hasError: Boolean(error), isFocused })}>
        <TextInput
          aria-label={label}
          style={[inputProps.multiline && { minHeight: MULTILINE_HEIGHT * fontScale, textAlignVertical: 'top' }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a react-hook-form value, whose validation message it shows. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
