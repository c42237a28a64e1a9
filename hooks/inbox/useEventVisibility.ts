import { useMemo } from 'react';

import { isEventVisible } from '@/domain/inbox/visibility';
import type { HomeEvent } from '@/types/records';

import { useVisibleMessages } from './useVisibleMessages';

/** Returns a predicate that is false for the events of a blocked company's messages. */
export function useEventVisibility(): (event: HomeEvent) => boolean {
  const { messages } = useVisibleMessages();
  return useMemo(() => {
    const visibleMessageIds = new Set(messages.map((message) => message.id));
    return (event) => isEventVisible(event, visibleMessageIds);
  }, [messages]);
}
