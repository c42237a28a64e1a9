import type { HomeDatabase } from '@/db/homeDatabase';
import { deliverSampleReply } from '@/demo/sampleMessages';
import { getAllowedCompanyIds } from '@/domain/inbox/visibility';
import type { FixRequestService } from '@/services/fix/fixRequestService';
import { changeStatusLocally } from '@/services/fix/localStatus';

/** An allowed sample company replies at once. A blocked one does not, as in an account. */
export function createDemoFixRequestService({ database }: { database: HomeDatabase }): FixRequestService {
  return {
    sendRequest: (id, companyId, payload) =>
      database.transaction(async (stores) => {
        const sentAt = new Date().toISOString();
        const request = await changeStatusLocally(stores, id, { status: 'sent', sentAt, sentPayload: payload });
        if (!getAllowedCompanyIds(await stores.repositories.senderPermission.list()).has(companyId)) return;

        const home = await stores.repositories.home.get(stores.homeId);
        await deliverSampleReply(stores, request, {
          companyId,
          receivedAt: new Date(),
          timeZone: home?.timeZone ?? 'UTC',
        });
      }),

    async changeStatus(id, change) {
      await database.transaction((stores) => changeStatusLocally(stores, id, change));
    },
  };
}
