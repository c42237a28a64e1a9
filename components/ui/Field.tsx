import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconText } from './IconText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shown beside the label, such as a Tag that marks a pre-filled value. */
  labelAccessory?: ReactNode;
}

export function getFieldBoxClassName({ hasError = false, isFocused = false }): string {
  const restingClassName = isFocused ? 'border-primary' : 'border-border';
  return `min-h-field flex-row items-center gap-2 rounded-field border bg-card px-3.5 ${hasError ? 'border-danger' : restingClassName}`;
}

export function FieldError({ message }: { message: string }): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View role="alert" className="pl-1">
      <IconText icon="alert-circle" iconSize={16} variant="caption" color="danger" text={message} />
    </View>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  labelAccessory,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-center justify-between gap-2 pl-1">
        <Text variant="emphasis" color="secondary" className="shrink">
          {label}
        </Text>
        {labelAccessory}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="muted" className="pl-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
