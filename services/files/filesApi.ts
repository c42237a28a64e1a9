import type { AxiosInstance } from 'axios';

import { MAX_FILE_SIZE_BYTES } from '@/domain/media/fileChecks';
import { createInvalidResponseError } from '@/services/apiClient';
import type { components } from '@/types/api';

const BASE_TIMEOUT_MS = 30_000;
const MIN_BYTES_PER_MS = 30;

function getTransferTimeoutMs(sizeBytes: number): number {
  return BASE_TIMEOUT_MS + Math.round(sizeBytes / MIN_BYTES_PER_MS);
}

interface Upload {
  fileUrl: string;
  body: FormData;
  sizeBytes: number;
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export async function postFile(api: AxiosInstance, upload: Upload): Promise<void> {
  const { data } = await api.post<components['schemas']['UploadResponse'] | null>('/files', upload.body, {
    signal: upload.signal,
    timeout: getTransferTimeoutMs(upload.sizeBytes),
    onUploadProgress: ({ progress }) => upload.onProgress(progress ?? 0),
  });
  if (data?.fileUrl !== upload.fileUrl) throw createInvalidResponseError('/files');
}

export async function fetchFile(
  api: AxiosInstance,
  fileUrl: string,
  signal?: AbortSignal,
): Promise<{ bytes: Uint8Array; mimeType: string }> {
  const { data, headers } = await api.get<ArrayBuffer>(fileUrl, {
    signal,
    responseType: 'arraybuffer',
    timeout: getTransferTimeoutMs(MAX_FILE_SIZE_BYTES),
  });
  return { bytes: new Uint8Array(data), mimeType: String(headers['content-type'] ?? 'application/octet-stream') };
}
