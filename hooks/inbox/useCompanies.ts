import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Company } from '@/domain/inbox/companies';
import { useHomeSession } from '@/hooks/useHomeSession';
import { useReferenceList, type ReferenceList } from '@/hooks/useReferenceList';
import { COMPANY_CACHE_KEY } from '@/services/inbox/companyCache';

export function useCompanies(): Omit<ReferenceList<Company>, 'items'> & { companies: Company[] | undefined } {
  const { services } = useHomeSession();
  const { items: companies, ...state } = useReferenceList(COMPANY_CACHE_KEY, () => services.companies.fetchCompanies());
  return { companies, ...state };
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
