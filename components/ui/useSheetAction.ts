import { useRef } from 'react';

interface SheetAction {
  /** Closes the sheet and keeps `action` until it has left the screen. */
  closeThen: (action: () => void) => void;
  /** The sheet's `onClosed`. */
  runPendingAction: () => void;
}

export function useSheetAction(onClose: () => void): SheetAction {
  const pendingActionRef = useRef<(() => void) | null>(null);
  return {
    closeThen(action) {
      pendingActionRef.current = action;
      onClose();
    },
    runPendingAction() {
      const action = pendingActionRef.current;
      pendingActionRef.current = null;
      action?.();
    },
  };
}
