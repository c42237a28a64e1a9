import sharp from 'sharp';
import { MAX_IMAGE_PIXELS, RecognitionError, type RecognitionDocument } from '../textRecognizer.js';
import { decodeImage } from './imagePreprocessing.js';
import { readPdfContent } from './pdfContent.js';
import type { GrayscaleImage } from './grayscaleImage.js';

export type DecodedDocument = { text: string } | { image: GrayscaleImage };

async function decodePdf(content: Uint8Array): Promise<DecodedDocument> {
  const { text, scannedPage } = await readPdfContent(content);
  return scannedPage ? { image: await decodeImage(scannedPage) } : { text };
}

async function decodePhoto(content: Uint8Array): Promise<DecodedDocument> {
  // Reading the metadata decodes no pixels.
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata();
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new RecognitionError(
      'image_too_large',
      `The image has ${width} x ${height} pixels; the limit is ${MAX_IMAGE_PIXELS / 1_000_000} megapixels.`,
    );
  }
  return { image: await decodeImage(sharp(content, { failOn: 'error' })) };
}

export async function decodeDocument({ content, format }: RecognitionDocument): Promise<DecodedDocument> {
  try {
    return await (format === 'pdf' ? decodePdf(content) : decodePhoto(content));
  } catch (error) {
    if (error instanceof RecognitionError) throw error;
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new RecognitionError('password_protected', 'The PDF is password-protected.');
    }
    throw new RecognitionError('corrupt_file', `The ${format === 'pdf' ? 'PDF' : 'image'} is corrupt or truncated.`);
  }
}
