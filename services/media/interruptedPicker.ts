import type { KeyValues } from '@/db/keyValues';

const STORAGE_KEY = 'interruptedPicker';

/** The screen that opened a picker. Android may destroy the app's activity while the picker is in front. */
export interface PickerOrigin {
  pathname: string;
  params: Record<string, string | string[]>;
  /** The values of the screen's form, as JSON. */
  draft: unknown;
}

/** Keeps `origin` in the database for as long as `openPicker` is pending. */
export async function runRecoverablePicker<Result>(
  keyValues: KeyValues,
  origin: PickerOrigin,
  openPicker: () => Promise<Result>,
): Promise<Result> {
  await keyValues.set(STORAGE_KEY, origin);
  try {
    return await openPicker();
  } finally {
    await keyValues.remove(STORAGE_KEY);
  }
}

/** Returns the origin of a picker that never returned, once. */
export async function takeInterruptedOrigin(keyValues: KeyValues): Promise<PickerOrigin | null> {
  const origin = await keyValues.get<PickerOrigin>(STORAGE_KEY);
  if (origin) await keyValues.remove(STORAGE_KEY);
  return origin;
}
