import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { LOCAL_QUERY_OPTIONS } from '@/hooks/records';
import { useHomeSession } from '@/hooks/useHomeSession';

/**
 * Resolves `fileUrl` to a displayable URI, downloading the file when another device added it.
 * A failed download is replaced by the file once sync has cached it. Without `fileUrl` the query stays pending.
 */
export function useFileUri(fileUrl: string | null | undefined): UseQueryResult<string> {
  const { database, services } = useHomeSession();
  const { files } = services;
  const query = useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: ['fileUri', database.name, fileUrl],
    queryFn: fileUrl ? () => files.getLocalUri(fileUrl) : skipToken,
    // The file may be erased with its session, so an unused URI is not kept.
    gcTime: 0,
  });

  const { isError, refetch } = query;
  useEffect(
    () => (fileUrl && isError ? files.subscribe(fileUrl, () => void refetch()) : undefined),
    [files, fileUrl, isError, refetch],
  );
  return query;
}
