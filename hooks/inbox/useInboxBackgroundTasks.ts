import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';

import { useAllowedCompanyIds } from './useAllowedCompanyIds';
import { useCompanies } from './useCompanies';

function useSyncOnPush(): void {
  const { pushGateway } = useAdapters();
  const { sync } = useHomeSession().services;

  useEffect(() => {
    pushGateway.register().catch((error: unknown) => console.warn('Push registration failed.', error));
    return pushGateway.onMessage(() => sync.requestSync());
  }, [pushGateway, sync]);
}

/** Caches the list for offline use, and fetches it again when another device allows a company that it lacks. */
function useCompanyCacheRefresh(): void {
  const { companies, refetch } = useCompanies();
  const allowedCompanyIds = useAllowedCompanyIds();
  const hasUnknownSender =
    companies !== undefined && [...allowedCompanyIds].some((id) => !companies.some((company) => company.id === id));

  useEffect(() => {
    if (hasUnknownSender) void refetch();
  }, [hasUnknownSender, refetch]);
}

export function useInboxBackgroundTasks(): void {
  useSyncOnPush();
  useCompanyCacheRefresh();
}
