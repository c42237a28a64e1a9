import { useMemo } from 'react';

import type { FieldFilter } from '@/db/recordQuery';
import { getVisibleMessages } from '@/domain/inbox/visibility';
import { useRecords } from '@/hooks/records';
import type { InboxMessage } from '@/types/records';

import { useAllowedCompanyIds } from './useAllowedCompanyIds';

interface VisibleMessages {
  /** Newest first. */
  messages: InboxMessage[];
  isPending: boolean;
  isError: boolean;
  refetch(): void;
}

/** Every screen reads messages through this hook, so blocking a company hides its messages everywhere. */
export function useVisibleMessages(where?: FieldFilter<InboxMessage>): VisibleMessages {
  const messagesQuery = useRecords('inboxMessage', { where });
  const queries = [messagesQuery, useRecords('senderPermission')];
  const allowedCompanyIds = useAllowedCompanyIds();
  const messages = useMemo(
    () => getVisibleMessages(messagesQuery.data ?? [], allowedCompanyIds),
    [messagesQuery.data, allowedCompanyIds],
  );
  return {
    messages,
    isPending: queries.some((query) => query.isPending),
    isError: queries.some((query) => query.isError),
    refetch: () => queries.forEach((query) => void query.refetch()),
  };
}
