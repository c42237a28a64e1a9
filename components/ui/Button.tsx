import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary active:bg-primary-pressed', color: 'on-dark' },
  secondary: { className: 'border-border bg-card active:bg-inset', color: 'ink' },
  danger: { className: 'border-border bg-card active:bg-danger-tint', color: 'danger' },
  plain: { className: 'border-transparent bg-transparent active:bg-inset', color: 'primary' },
} as const;

const DISABLED = { className: 'border-track bg-track active:bg-track', color: 'secondary' } as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  const { className, color } = isDisabled ? DISABLED : VARIANTS[variant];
  const sizeClassName = isCompact ? 'min-h-target px-4' : 'min-h-button px-6';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-full border py-2 ${sizeClassName} ${className}`}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={color} />}
      <Text variant={isCompact ? 'row' : 'button'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
