import { create } from 'zustand';

import { t } from '@/i18n';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** Where a toast can appear, in ascending priority. */
const TOAST_LAYERS = ['root', 'scene', 'panel', 'screen', 'modal'] as const;

export type ToastLayer = (typeof TOAST_LAYERS)[number];

interface ToastState {
  toast: Toast | null;
  /** Sorted by layer, then by registration. The last outlet shows the toast. */
  outlets: { id: string; layer: ToastLayer }[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, outlets: [] }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: t('common.undo'), onPress: undo } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters the outlet. */
export function registerToastOutlet(id: string, layer: ToastLayer): () => void {
  useToastStore.setState(({ outlets }) => ({
    outlets: [...outlets, { id, layer }].sort(
      (left, right) => TOAST_LAYERS.indexOf(left.layer) - TOAST_LAYERS.indexOf(right.layer),
    ),
  }));
  return () => useToastStore.setState(({ outlets }) => ({ outlets: outlets.filter((outlet) => outlet.id !== id) }));
}
