import { useEffect, useRef } from 'react';

import { useHomeDatabase } from '@/hooks/records';
import type { InboxMessage } from '@/types/records';

/** Marks each of the displayed messages as read once, so that "Mark as unread" is not undone. */
export function useMarkAsRead(messages: readonly InboxMessage[]): void {
  const { repositories } = useHomeDatabase();
  const seenIdsRef = useRef(new Set<string>());

  useEffect(() => {
    for (const { id, read } of messages) {
      if (seenIdsRef.current.has(id)) continue;
      seenIdsRef.current.add(id);
      if (read) continue;
      repositories.inboxMessage
        .update(id, { read: true })
        .catch((error: unknown) => console.warn(`Marking message ${id} as read failed.`, error));
    }
  }, [messages, repositories]);
}
