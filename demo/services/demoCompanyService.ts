import type { HomeDatabase } from '@/db/homeDatabase';
import { SAMPLE_COMPANIES } from '@/demo/sampleCompanies';
import type { CompanyService } from '@/services/inbox/companyService';
import { listAccessibleRequests, writeSenderPermission } from '@/services/inbox/senderPermissions';

export function createDemoCompanyService({ database }: { database: HomeDatabase }): CompanyService {
  return {
    fetchCompanies: () => Promise.resolve(Object.values(SAMPLE_COMPANIES)),

    setSenderAllowed: (companyId, isAllowed) =>
      database.transaction(async (stores) => {
        await writeSenderPermission(stores, companyId, isAllowed);
        if (isAllowed) return;
        for (const request of await listAccessibleRequests(stores, companyId)) {
          await stores.repositories.fixRequest.update(request.id, { accessEndedAt: new Date().toISOString() });
        }
      }),
  };
}
