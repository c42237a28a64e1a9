import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { useSheetAction } from './useSheetAction';

interface ConfirmSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  message: string;
  /** The label of the filled button, which closes the sheet and changes nothing. */
  safeLabel: string;
  destructiveLabel: string;
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  safeLabel,
  destructiveLabel,
  onConfirm,
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { closeThen, runPendingAction } = useSheetAction(sheet.onClose);
  return (
    <Sheet {...sheet} onClosed={runPendingAction}>
      <Text color="secondary" className="mb-1">
        {message}
      </Text>
      {children}
      <Button label={safeLabel} onPress={sheet.onClose} />
      <Button variant="danger" label={destructiveLabel} onPress={() => closeThen(onConfirm)} />
    </Sheet>
  );
}
