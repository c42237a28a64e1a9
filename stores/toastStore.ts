import { create } from 'zustand';

import { t } from '@/i18n';

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showUndoToast(message: string, undo: () => void): void {
  showToast({ message, action: { label: t('common.undo'), onPress: undo } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
