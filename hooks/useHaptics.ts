import type { Haptics } from '@/adapters/haptics';

import { useAdapters } from './useAdapters';

export function useHaptics(): Haptics {
  return useAdapters().haptics;
}
