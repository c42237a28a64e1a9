import { createContext, useEffect } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export const SheetGuardContext = createContext<((isDirty: boolean) => void) | null>(null);

/**
 * Called by the form inside a Sheet. While `isDirty` is true, the backdrop, a swipe and Android's back button ask
 * before they close the sheet. The form's own call of `onClose`, as after a save, does not ask.
 */
export function useSheetGuard(isDirty: boolean): void {
  const setIsDirty = useRequiredContext(SheetGuardContext, 'SheetGuardContext');
  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
}
