import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { ToastOutlet, type ToastOutletProps } from '@/components/ui/ToastOutlet';

/** A ToastOutlet that exists only while its screen is focused, since covered screens stay mounted. */
export function ScreenToastOutlet(props: ToastOutletProps): ReactElement | null {
  return useIsFocused() ? <ToastOutlet {...props} /> : null;
}
