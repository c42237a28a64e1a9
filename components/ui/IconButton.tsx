import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { className: 'border-primary bg-primary active:bg-primary-pressed', color: 'on-dark' },
  secondary: { className: 'border-border bg-card active:bg-inset', color: 'ink' },
  plain: { className: 'border-transparent bg-transparent active:bg-inset', color: 'ink' },
  danger: { className: 'border-transparent bg-transparent active:bg-danger-tint', color: 'danger' },
} as const;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'secondary',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-target w-target items-center justify-center rounded-full border ${className}`}
      style={{ opacity: isDisabled ? 0.4 : 1 }}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
