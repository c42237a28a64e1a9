import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { LOCAL_QUERY_OPTIONS } from '@/hooks/records';
import { refetchQueries } from '@/hooks/records/recordQueries';
import { useHomeSession } from '@/hooks/useHomeSession';
import type { FileTransfer } from '@/services/files';

const STORED: FileTransfer = { state: 'stored' };

/** The upload state of a file. It is `stored` without `fileUrl` and until the state has been read. */
export function useFileTransfer(fileUrl: string | null | undefined): FileTransfer {
  const { files } = useHomeSession().services;
  const queryClient = useQueryClient();
  const queryKey = useMemo(() => ['fileTransfer', fileUrl], [fileUrl]);
  const { data } = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey,
    queryFn: () => (fileUrl ? files.getTransfer(fileUrl) : STORED),
    // The state changes while no component observes it.
    staleTime: 0,
    gcTime: 0,
  });

  useEffect(
    () => (fileUrl ? files.subscribe(fileUrl, () => void refetchQueries(queryClient, queryKey)) : undefined),
    [files, fileUrl, queryClient, queryKey],
  );
  return data ?? STORED;
}
