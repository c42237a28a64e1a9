import type { AxiosInstance } from 'axios';

import type { System } from '@/adapters/system';
import type { UploadBodies } from '@/adapters/uploadBodies';
import type { HomeDatabase } from '@/db/homeDatabase';
import type { RecognizedReceipt } from '@/domain/homeFile/prefill';
import type { AttachedFile } from '@/domain/media/fileChecks';
import { ApiError } from '@/services/apiClient';
import type { FileService } from '@/services/files';
import type { components } from '@/types/api';

const RECOGNITION_TIMEOUT_MS = 90_000;

export type RecognitionFailure = 'offline' | 'rateLimited' | 'passwordProtected' | 'failed' | 'sampleOnly';
export type RecognitionResult =
  { status: 'read'; receipt: RecognizedReceipt } | { status: 'disabled' | RecognitionFailure };

export interface ReceiptService {
  /** A failure is a result, because the resident can always type the values. Rejects when `signal` aborts. */
  recognizeReceipt(file: AttachedFile, signal?: AbortSignal): Promise<RecognitionResult>;
  /** Present when the service offers a receipt to try recognition on. */
  storeSampleReceipt?: () => Promise<AttachedFile>;
}

interface ReceiptServiceDependencies {
  api: AxiosInstance;
  database: HomeDatabase;
  files: Pick<FileService, 'getLocalUri'>;
  adapters: { uploadBodies: UploadBodies; system: Pick<System, 'getLocale'> };
}

export async function isRecognitionEnabled({ homeId, repositories }: HomeDatabase): Promise<boolean> {
  const home = await repositories.home.get(homeId);
  return home !== null && home.isReceiptRecognitionEnabled !== false;
}

function getFailure({ kind, status, code }: ApiError): RecognitionFailure {
  if (kind === 'offline') return 'offline';
  if (status === 429) return 'rateLimited';
  return code === 'password_protected' ? 'passwordProtected' : 'failed';
}

export function createReceiptService({ api, database, files, adapters }: ReceiptServiceDependencies): ReceiptService {
  /** Receipts come from shops near the home, so its country decides the date order, whatever the phone's region. */
  async function getReceiptLocale(): Promise<string> {
    const { languageTag } = adapters.system.getLocale();
    const home = await database.repositories.home.get(database.homeId);
    return home?.countryCode ? `${languageTag.split('-')[0]}-${home.countryCode}` : languageTag;
  }

  return {
    async recognizeReceipt({ fileUrl, mimeType }, signal) {
      if (!(await isRecognitionEnabled(database))) return { status: 'disabled' };
      try {
        const body = await adapters.uploadBodies.createMultipartBody(
          { uri: await files.getLocalUri(fileUrl), fileName: 'receipt', mimeType },
          { locale: await getReceiptLocale() },
        );
        const { data } = await api.post<components['schemas']['OcrResponse']>('/ocr', body, {
          signal,
          timeout: RECOGNITION_TIMEOUT_MS,
        });
        return { status: 'read', receipt: { amount: data.amount, date: data.date } };
      } catch (error) {
        if (error instanceof ApiError) return { status: getFailure(error) };
        throw error;
      }
    },
  };
}
