import { router } from 'expo-router';
import { useEffect } from 'react';

import { useHomeDatabase } from '@/hooks/records';
import { useAdapters } from '@/hooks/useAdapters';
import { takeInterruptedOrigin } from '@/services/media/interruptedPicker';
import { setRecoveredPick } from '@/stores/pickerRecoveryStore';

/** Reopens the screen whose picker was in front when the app was last stopped. `useFileImport` then restores it. */
export function usePickerRecovery(): void {
  const { keyValues } = useHomeDatabase();
  const { filePicker } = useAdapters();

  useEffect(() => {
    async function reopenOrigin(): Promise<void> {
      const origin = await takeInterruptedOrigin(keyValues);
      if (!origin) return;
      const { pathname, params, draft } = origin;
      setRecoveredPick({ pathname, draft, photos: await filePicker.getPendingPhotos() });
      router.navigate({ pathname, params });
    }

    reopenOrigin().catch((error: unknown) => console.warn('Picker recovery failed.', error));
    return () => setRecoveredPick(null);
  }, [keyValues, filePicker]);
}
