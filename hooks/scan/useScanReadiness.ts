import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { RoomScanner, ScanReadiness } from '@/adapters/roomScanner';

interface ReadinessCheck {
  /** Null until the first answer. */
  readiness: ScanReadiness | null;
  checkAgain: () => void;
  requestPermission: () => void;
}

/** Checks again on each return from the system settings or the store, until the scanner is ready. */
export function useScanReadiness(scanner: RoomScanner): ReadinessCheck {
  const [readiness, setReadiness] = useState<ScanReadiness | null>(null);
  const [hasAsked, setHasAsked] = useState(false);
  const isReady = readiness === 'ready';

  // Two checks can overlap, and a late answer must not close a running scan.
  const checkAgain = useCallback(
    () => scanner.getReadiness().then((next) => setReadiness((current) => (current === 'ready' ? current : next))),
    [scanner],
  );

  useEffect(() => {
    if (isReady) return undefined;
    void checkAgain();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && checkAgain());
    return () => subscription.remove();
  }, [checkAgain, isReady]);

  async function requestPermission(): Promise<void> {
    await Promise.allSettled([scanner.requestPermission()]);
    await checkAgain();
    setHasAsked(true);
  }

  // After a first refusal Android can still ask again, so the scanner does not report it as final.
  const isRefused = hasAsked && readiness === 'needsPermission';
  return { readiness: isRefused ? 'permissionRefused' : readiness, checkAgain, requestPermission };
}
