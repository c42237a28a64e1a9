import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Field, getFieldBoxClassName, type FieldProps } from './Field';
import { Icon } from './Icon';
import type { Option } from './options';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field that opens its options in a sheet. Its accessible name is "label: selected option". */
export function SelectField<Value>({ options, value, onChange, ...field }: SelectFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const valueLabel = selectedOption?.label ?? t('common.choose');
  return (
    <Field {...field}>
      <Pressable
        role="button"
        aria-label={`${field.label}: ${valueLabel}`}
        onPress={() => setIsOpen(true)}
        className={`py-2 active:bg-inset ${getFieldBoxClassName({ hasError: Boolean(field.error) })}`}
      >
        <Text color={selectedOption ? 'ink' : 'muted'} numberOfLines={3} className="flex-1">
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={18} color="muted" />
      </Pressable>
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={field.label}
        options={options}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
