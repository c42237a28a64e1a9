import { create } from 'zustand';

import type { PickedFile } from '@/adapters/filePicker';

interface RecoveredPick {
  pathname: string;
  draft: unknown;
  photos: PickedFile[];
}

const pickerRecoveryStore = create<{ recoveredPick: RecoveredPick | null }>(() => ({ recoveredPick: null }));

export function setRecoveredPick(recoveredPick: RecoveredPick | null): void {
  pickerRecoveryStore.setState({ recoveredPick });
}

/** Returns the recovered pick of the screen at `pathname`, once. */
export function takeRecoveredPick(pathname: string): RecoveredPick | null {
  const { recoveredPick } = pickerRecoveryStore.getState();
  if (recoveredPick?.pathname !== pathname) return null;
  setRecoveredPick(null);
  return recoveredPick;
}
