export const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_SIZE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_IMAGE_MEGAPIXELS = 50;
export const PDF_MIME_TYPE = 'application/pdf';
export const JPEG_MIME_TYPE = 'image/jpeg';

/** A file in the device's file storage, as a record refers to it. */
export interface AttachedFile {
  fileUrl: string;
  fileName: string;
  mimeType: string;
}

export type FileRejectionReason = 'tooLarge' | 'tooManyPixels' | 'empty' | 'damagedPdf' | 'unreadable';

export class FileRejectedError extends Error {
  override readonly name = 'FileRejectedError';

  constructor(
    readonly reason: FileRejectionReason,
    options?: ErrorOptions,
  ) {
    super(`The file was rejected with reason ${reason}.`, options);
  }
}

export function assertFileSize(sizeBytes: number | null): void {
  if (sizeBytes === 0) throw new FileRejectedError('empty');
  if (sizeBytes !== null && sizeBytes > MAX_FILE_SIZE_BYTES) throw new FileRejectedError('tooLarge');
}

export function assertPixelCount(pixelCount = 0): void {
  // Rounded, because a "50 megapixel" sensor writes 8160 × 6144 pixels.
  if (Math.round(pixelCount / 1e6) > MAX_IMAGE_MEGAPIXELS) throw new FileRejectedError('tooManyPixels');
}

function hasTextAt(bytes: Uint8Array, offset: number, text: string): boolean {
  for (let index = 0; index < text.length; index++) {
    if (bytes[offset + index] !== text.charCodeAt(index)) return false;
  }
  return true;
}

export function hasPdfHeader(bytes: Uint8Array): boolean {
  return hasTextAt(bytes, 0, '%PDF-');
}

/** An interrupted download leaves a PDF with its header but without its end marker. */
export function isCompletePdf(bytes: Uint8Array): boolean {
  if (!hasPdfHeader(bytes)) return false;
  for (let offset = bytes.length - 1; offset > 0; offset--) {
    if (hasTextAt(bytes, offset, '%%EOF')) return true;
  }
  return false;
}

export function isImage({ mimeType }: Pick<AttachedFile, 'mimeType'>): boolean {
  return mimeType.startsWith('image/');
}
