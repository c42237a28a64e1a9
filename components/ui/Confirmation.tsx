import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Text } from './Text';

export interface ConfirmationProps {
  message: string;
  /** The label of the filled button, which changes nothing. */
  safeLabel: string;
  destructiveLabel: string;
  onCancel: () => void;
  onConfirm: () => void;
  children?: ReactNode;
}

/** The content of a sheet that asks before a destructive action. */
export function Confirmation({
  message,
  safeLabel,
  destructiveLabel,
  onCancel,
  onConfirm,
  children,
}: ConfirmationProps): ReactElement {
  return (
    <>
      <Text color="secondary" className="mb-1">
        {message}
      </Text>
      {children}
      <Button label={safeLabel} onPress={onCancel} />
      <Button variant="danger" label={destructiveLabel} onPress={onConfirm} />
    </>
  );
}
