import { useVisibleMessages } from './useVisibleMessages';

export function useUnreadMessageCount(): number {
  return useVisibleMessages({ read: false }).messages.length;
}
