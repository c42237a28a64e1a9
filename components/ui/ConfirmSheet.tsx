import type { ReactElement } from 'react';

import { Confirmation, type ConfirmationProps } from './Confirmation';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetAction } from './useSheetAction';

type ConfirmSheetProps = Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> & Omit<ConfirmationProps, 'onCancel'>;

/** `onConfirm` runs after the sheet has closed. */
export function ConfirmSheet({ isOpen, onClose, title, onConfirm, ...confirmation }: ConfirmSheetProps): ReactElement {
  const { closeThen, runPendingAction } = useSheetAction(onClose);
  return (
    <Sheet isOpen={isOpen} onClose={onClose} onClosed={runPendingAction} title={title}>
      <Confirmation {...confirmation} onCancel={onClose} onConfirm={() => closeThen(onConfirm)} />
    </Sheet>
  );
}
