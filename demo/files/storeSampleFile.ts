import { type AttachedFile, JPEG_MIME_TYPE, PDF_MIME_TYPE } from '@/domain/media/fileChecks';
import type { FileService } from '@/services/files';

// Base64 inside the bundle, so that no file needs a request. dev/scripts/sampleFiles generates it.
import sampleFiles from './sampleFiles.json';

export type SampleFileKey = keyof typeof sampleFiles;

export async function storeSampleFile(
  files: Pick<FileService, 'storeFile'>,
  key: SampleFileKey,
  fileName: string,
): Promise<AttachedFile> {
  const bytes = Uint8Array.from(atob(sampleFiles[key]), (character) => character.charCodeAt(0));
  const mimeType = fileName.endsWith('.pdf') ? PDF_MIME_TYPE : JPEG_MIME_TYPE;
  return { fileUrl: await files.storeFile({ source: { bytes }, fileName, mimeType }), fileName, mimeType };
}
