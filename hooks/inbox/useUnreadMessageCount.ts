import { useVisibleMessages } from './useVisibleMessages';

/** Shares the Inbox's query, so the list is ready when its tab opens. */
export function useUnreadMessageCount(): number {
  return useVisibleMessages().messages.filter((message) => !message.read).length;
}
