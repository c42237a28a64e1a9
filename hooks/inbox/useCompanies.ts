import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/domain/inbox/companies';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useIsOnline } from '@/hooks/useIsOnline';
import { readCachedCompanies, writeCachedCompanies } from '@/services/inbox/companyCache';

const STALE_TIME_MS = 60_000;

interface Companies {
  /** The server's list, or else the cached one. Undefined while neither is known. */
  companies: Company[] | undefined;
  /** True when there is no cached list and the server's cannot be fetched. */
  isUnavailable: boolean;
  refetch: () => Promise<unknown>;
}

export function useCompanies(): Companies {
  const { database, services } = useHomeSession();
  const isOnline = useIsOnline();
  const cached = useQuery({
    queryKey: ['companies', database.name, 'cached'],
    queryFn: () => readCachedCompanies(database),
    staleTime: Infinity,
    gcTime: 0,
  });
  const fetched = useQuery({
    queryKey: ['companies', database.name, 'fetched'],
    async queryFn() {
      const companies = await services.companies.fetchCompanies();
      await writeCachedCompanies(database, companies);
      return companies;
    },
    enabled: isOnline,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });

  const companies = fetched.data ?? cached.data ?? undefined;
  const hasFetchFailed = !fetched.isFetching && (fetched.isError || !isOnline);
  return { companies, isUnavailable: !companies && !cached.isPending && hasFetchFailed, refetch: fetched.refetch };
}

/** Returns the function that finds a company, with a generic one for an id that the list does not have yet. */
export function useCompanyLookup(): (id: string) => Company {
  const { t } = useTranslation();
  const { companies } = useCompanies();
  return useMemo(() => {
    const companiesById = new Map(companies?.map((company) => [company.id, company]));
    return (id) => companiesById.get(id) ?? { id, name: t('inbox.unknownCompany'), category: 'other', isActive: false };
  }, [companies, t]);
}
