import { useMemo } from 'react';

import { getAllowedCompanyIds } from '@/domain/inbox/visibility';
import { useRecords } from '@/hooks/records';

/** Empty until the permissions are read, so nothing of a blocked company shows in the meantime. */
export function useAllowedCompanyIds(): ReadonlySet<string> {
  const { data: permissions } = useRecords('senderPermission');
  return useMemo(() => getAllowedCompanyIds(permissions ?? []), [permissions]);
}
