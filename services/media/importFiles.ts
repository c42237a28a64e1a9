import type { FilePicker, PickedFile } from '@/adapters/filePicker';
import type { ImageConverter } from '@/adapters/imageConverter';
import { removeExtension, sanitizeFileName } from '@/domain/fileNames';
import {
  assertFileSize,
  assertPixelCount,
  type AttachedFile,
  FileRejectedError,
  hasPdfHeader,
  isCompletePdf,
  JPEG_MIME_TYPE,
  PDF_MIME_TYPE,
} from '@/domain/media/fileChecks';
import { StorageFullError, toStorageError } from '@/domain/storageErrors';
import { t } from '@/i18n';
import type { FileService } from '@/services/files';

/** 2,580 × 1,935 pixels at 4:3, which keeps the small print of an A4 page legible. */
const MAX_STORED_PIXEL_COUNT = 5_000_000;

export interface ImportDependencies {
  files: Pick<FileService, 'storeFile'>;
  adapters: {
    filePicker: Pick<FilePicker, 'readBytes' | 'removeTemporaryFile'>;
    imageConverter: Pick<ImageConverter, 'convertToJpeg'>;
  };
}

function createFileName({ name }: PickedFile, extension: string): string {
  return sanitizeFileName(`${removeExtension(name ?? t('media.photoFileName'))}.${extension}`);
}

/** Stores the photo as an upright, resized JPEG without metadata. The original is never stored. */
async function importPhoto({ files, adapters }: ImportDependencies, photo: PickedFile): Promise<AttachedFile> {
  assertFileSize(photo.sizeBytes);
  assertPixelCount(photo.pixelCount);
  const uri = await adapters.imageConverter.convertToJpeg(photo.uri, MAX_STORED_PIXEL_COUNT).catch((cause: unknown) => {
    const error = toStorageError(cause);
    throw error instanceof StorageFullError ? error : new FileRejectedError('unreadable', { cause });
  });
  const description = { fileName: createFileName(photo, 'jpg'), mimeType: JPEG_MIME_TYPE };
  try {
    return { ...description, fileUrl: await files.storeFile({ ...description, source: { uri } }) };
  } finally {
    adapters.filePicker.removeTemporaryFile(uri);
  }
}

/** Stores a PDF unchanged and anything else as a photo. The content decides, as a picker's MIME type may be absent. */
async function importDocument(dependencies: ImportDependencies, file: PickedFile): Promise<AttachedFile> {
  assertFileSize(file.sizeBytes);
  const bytes = await dependencies.adapters.filePicker.readBytes(file.uri);
  assertFileSize(bytes.length);
  if (!hasPdfHeader(bytes)) return importPhoto(dependencies, file);
  if (!isCompletePdf(bytes)) throw new FileRejectedError('damagedPdf');

  const description = { fileName: createFileName(file, 'pdf'), mimeType: PDF_MIME_TYPE };
  return { ...description, fileUrl: await dependencies.files.storeFile({ ...description, source: { uri: file.uri } }) };
}

/** Imports the file and deletes the picker's copy, which still has its location data. */
export async function importPickedFile(
  dependencies: ImportDependencies,
  file: PickedFile,
  kind: 'photo' | 'document',
): Promise<AttachedFile> {
  try {
    return await (kind === 'photo' ? importPhoto : importDocument)(dependencies, file);
  } finally {
    dependencies.adapters.filePicker.removeTemporaryFile(file.uri);
  }
}
