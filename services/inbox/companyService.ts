import type { AxiosInstance } from 'axios';

import type { HomeDatabase } from '@/db/homeDatabase';
import type { Company } from '@/domain/inbox/companies';
import { fetchList } from '@/services/fetchList';

import { writeSenderPermission } from './senderPermissions';

export interface CompanyService {
  fetchCompanies(): Promise<Company[]>;
  /** Works offline. Blocking also ends the company's access to the requests that it has received. */
  setSenderAllowed(companyId: string, isAllowed: boolean): Promise<void>;
}

export function createCompanyService({
  api,
  database,
}: {
  api: AxiosInstance;
  database: HomeDatabase;
}): CompanyService {
  return {
    fetchCompanies: () => fetchList<Company>(api, '/companies'),
    setSenderAllowed: (companyId, isAllowed) =>
      database.transaction((stores) => writeSenderPermission(stores, companyId, isAllowed)),
  };
}
