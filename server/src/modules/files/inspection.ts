import { fileTypeFromFile } from 'file-type';
import sharp from 'sharp';

import { HttpError } from '../../http/errors.js';

const MAX_IMAGE_PIXELS = 50_000_000;
const IMAGE_TYPES = new Set(['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'image/heic', 'image/heif']);

// The cache would keep deleted uploads open, and no file is read twice.
sharp.cache(false);

/** Returns the MIME type that the content shows. Reads only headers, and throws an HttpError for an unusable file. */
export async function inspectFile(filePath: string): Promise<string> {
  const mimeType = (await fileTypeFromFile(filePath).catch(rejectCorruptFile))?.mime;
  if (mimeType === 'application/pdf') return mimeType;
  if (mimeType === undefined || !IMAGE_TYPES.has(mimeType)) {
    throw new HttpError(415, 'unsupported_file_type', 'The content is not a JPEG, PNG, WebP, GIF, HEIC or PDF file');
  }
  const { width, height } = await sharp(filePath, { limitInputPixels: false }).metadata().catch(rejectCorruptFile);
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new HttpError(
      413,
      'image_too_large',
      `The image has ${width} × ${height} pixels; the limit is 50 megapixels`,
    );
  }
  return mimeType;
}

function rejectCorruptFile(error: unknown): never {
  if (error instanceof Error && 'syscall' in error) throw error;
  throw new HttpError(422, 'corrupt_file', 'The header of the file is truncated or corrupt');
}
