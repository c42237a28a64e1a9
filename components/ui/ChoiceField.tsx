import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from './Chip';
import { Field, type FieldProps } from './Field';
import type { Option } from './options';

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among a few options, as wrapping chips. SelectField suits longer lists. */
export function ChoiceField<Value>({ options, value, onChange, ...field }: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} className="flex-row flex-wrap gap-2">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
