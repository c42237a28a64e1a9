import type { AxiosInstance } from 'axios';

import type { UploadBodies } from '@/adapters/uploadBodies';
import { ApiError, isContentRefusal, isSessionError } from '@/services/apiClient';

import { fetchFile, postFile } from './filesApi';
import type { SyncedFileService } from './fileService';
import { createLocalFiles, getFileId, type LocalFilesDependencies } from './localFiles';

/** As on the server. Drafts and Undo can still refer to a file within this time. */
const UNUSED_FILE_RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

export interface FileServiceDependencies extends LocalFilesDependencies {
  api: AxiosInstance;
  adapters: LocalFilesDependencies['adapters'] & { uploadBodies: UploadBodies };
}

export function createFileService({ api, database, adapters }: FileServiceDependencies): SyncedFileService {
  const { fileIndex } = database;
  const localFiles = createLocalFiles({ database, adapters });
  const subscriptions = new Set<{ fileUrl: string; listener(): void }>();
  const uploadProgressByUrl = new Map<string, number>();
  const downloadsByUrl = new Map<string, Promise<string>>();

  function notifyListeners(fileUrl: string): void {
    for (const subscription of subscriptions) if (subscription.fileUrl === fileUrl) subscription.listener();
  }

  async function downloadFile(fileUrl: string, signal?: AbortSignal): Promise<string> {
    const fileName = getFileId(fileUrl);
    const { bytes, mimeType } = await fetchFile(api, fileUrl, signal);
    await localFiles.storeDownloadedFile(fileUrl, { source: { bytes }, fileName, mimeType });
    const uri = await localFiles.getUri(fileUrl);
    if (!uri) throw new Error(`File ${fileUrl} is missing after its download.`);
    notifyListeners(fileUrl);
    return uri;
  }

  function downloadFileOnce(fileUrl: string, signal?: AbortSignal): Promise<string> {
    const download =
      downloadsByUrl.get(fileUrl) ?? downloadFile(fileUrl, signal).finally(() => downloadsByUrl.delete(fileUrl));
    downloadsByUrl.set(fileUrl, download);
    return download;
  }

  async function getLocalUri(fileUrl: string): Promise<string> {
    return (await localFiles.getUri(fileUrl)) ?? downloadFileOnce(fileUrl);
  }

  /** Returns the reason when the file can never be uploaded as it is, and null on success. */
  async function sendFile(fileUrl: string, signal: AbortSignal): Promise<string | null> {
    const entry = await fileIndex.get(fileUrl);
    const uri = await localFiles.getUri(fileUrl);
    if (!entry || !uri) return 'file_lost';

    // The record holds the resident's file name. The id is safe in a multipart header on every platform.
    const id = getFileId(fileUrl);
    const body = await adapters.uploadBodies.createMultipartBody(
      { uri, fileName: id, mimeType: entry.mimeType },
      { id },
    );
    const onProgress = (progress: number): void => {
      if (uploadProgressByUrl.has(fileUrl)) uploadProgressByUrl.set(fileUrl, progress);
      notifyListeners(fileUrl);
    };
    try {
      await postFile(api, { fileUrl, body, sizeBytes: entry.sizeBytes, signal, onProgress });
      return null;
    } catch (error) {
      if (isContentRefusal(error)) return error.code ?? (error.status === 413 ? 'file_too_large' : 'invalid_request');
      throw error;
    }
  }

  return {
    storeFile: localFiles.storeNewFile,
    eraseAll: localFiles.eraseAll,
    getLocalUri,

    async readBytes(fileUrl) {
      await getLocalUri(fileUrl);
      return localFiles.readBytes(fileUrl);
    },

    async getTransfer(fileUrl) {
      const progress = uploadProgressByUrl.get(fileUrl);
      if (progress !== undefined) return { state: 'uploading', progress };
      const entry = await fileIndex.get(fileUrl);
      if (!entry || entry.isUploaded) return { state: 'stored' };
      return entry.failureCode ? { state: 'failed', code: entry.failureCode } : { state: 'queued' };
    },

    subscribe(fileUrl, listener) {
      const subscription = { fileUrl, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },

    async uploadFile(fileUrl, signal) {
      uploadProgressByUrl.set(fileUrl, 0);
      notifyListeners(fileUrl);
      try {
        const failureCode = await sendFile(fileUrl, signal);
        await fileIndex.update(fileUrl, { isUploaded: failureCode === null, failureCode });
      } finally {
        uploadProgressByUrl.delete(fileUrl);
        notifyListeners(fileUrl);
      }
    },

    async cacheMissingFiles(signal) {
      for (const fileUrl of await fileIndex.listMissing()) {
        try {
          if (!(await fileIndex.get(fileUrl))) await downloadFileOnce(fileUrl, signal);
        } catch (error) {
          // A file that the server cannot deliver, as after a restore, must not block the others.
          const isFailureOfFile = error instanceof ApiError && error.kind === 'response' && !isSessionError(error);
          if (!isFailureOfFile) throw error;
        }
      }
    },

    async removeUnusedFiles() {
      const cutoff = new Date(database.getDeviceTimeMs() - UNUSED_FILE_RETENTION_MS).toISOString();
      for (const fileUrl of await fileIndex.listUnused(cutoff)) await localFiles.removeFile(fileUrl);
    },
  };
}
