import type { HomeStores } from '@/db/homeDatabase';
import type { Company } from '@/domain/inbox/companies';

export const COMPANY_CACHE_KEY = 'companies';

export function readCachedCompanies({ keyValues }: HomeStores): Promise<Company[] | null> {
  return keyValues.get<Company[]>(COMPANY_CACHE_KEY);
}

export function writeCachedCompanies({ keyValues }: HomeStores, companies: readonly Company[]): Promise<void> {
  return keyValues.set(COMPANY_CACHE_KEY, companies);
}
