import type { AxiosInstance } from 'axios';

import type { HomeDatabase } from '@/db/homeDatabase';
import type { FixPayload } from '@/domain/fix/payload';
import { ApiError, createInvalidResponseError } from '@/services/apiClient';
import type { SyncService } from '@/services/sync';
import type { FixRequest } from '@/types/records';

import { recordRequestHistory } from './history';
import { changeStatusLocally, type StatusChange } from './localStatus';

export interface FixRequestService {
  /** Sends exactly the payload that the resident previewed, to the company that the preview named. */
  sendRequest(id: string, companyId: string, payload: FixPayload): Promise<void>;
  changeStatus(id: string, change: StatusChange): Promise<void>;
}

export class DraftNotSyncedError extends Error {
  override readonly name = 'DraftNotSyncedError';

  constructor(id: string) {
    super(`Fix request ${id} is still pending after a sync.`);
  }
}

const ACTION_BY_STATUS = { scheduled: 'schedule', cancelled: 'cancel', closed: 'close' } as const;

interface Dependencies {
  api: AxiosInstance;
  database: HomeDatabase;
  sync: SyncService;
}

export function createFixRequestService({ api, database, sync }: Dependencies): FixRequestService {
  async function postAction(id: string, action: string, body: object): Promise<void> {
    try {
      const path = `/fix-requests/${id}/${action}`;
      const { data: request } = await api.post<FixRequest | null>(path, body);
      if (request?.id !== id) throw createInvalidResponseError(path);
      await database.transaction(async (stores) => {
        await stores.repositories.fixRequest.adopt(request);
        await recordRequestHistory(stores, request);
      });
    } catch (error) {
      // After a conflict or a lost response the server's record differs from this device's.
      sync.requestSync();
      throw error;
    }
  }

  return {
    async sendRequest(id, companyId, payload) {
      // The server checks the payload against the draft and the room photos, so they must arrive first.
      await sync.syncNow();
      const pendingIds = new Set(await database.listPendingRecordIds());
      const roomPhotos = await database.repositories.roomPhoto.list({
        where: { roomId: payload.rooms.map((room) => room.id) },
      });
      if (pendingIds.has(id) || roomPhotos.some((photo) => pendingIds.has(photo.id))) throw new DraftNotSyncedError(id);
      await postAction(id, 'send', { ...payload, companyId });
    },

    async changeStatus(id, change) {
      const { status, ...body } = change;
      try {
        await postAction(id, ACTION_BY_STATUS[status], body);
      } catch (error) {
        if (!(error instanceof ApiError && error.code === 'fix_request_not_found')) throw error;
        // A restored backup lacks the request, so no company can read it and only this device's copy is left.
        await database.transaction(async (stores) => {
          await stores.repositories.fixRequest.update(id, { accessEndedAt: new Date().toISOString() });
          await changeStatusLocally(stores, id, change);
        });
      }
    },
  };
}
