import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { RecognitionError, type RecognitionDocument } from '../textRecognizer.js';
import { decodeImage } from './imagePreprocessing.js';
import { readPdfContent } from './pdfContent.js';
import type { GrayscaleImage } from './grayscaleImage.js';

export type DecodedDocument = { text: string } | { image: GrayscaleImage };

async function decodePdf(content: Uint8Array): Promise<DecodedDocument> {
  const { text, scannedPage } = await readPdfContent(content);
  return scannedPage ? { image: await decodeImage(scannedPage) } : { text };
}

async function decodePhoto(content: Uint8Array): Promise<DecodedDocument> {
  return { image: await decodeImage(sharp(content, { failOn: 'error' })) };
}

export async function decodeDocument({ path, format }: RecognitionDocument): Promise<DecodedDocument> {
  const content = await readFile(path);
  try {
    return await (format === 'pdf' ? decodePdf(content) : decodePhoto(content));
  } catch (error) {
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new RecognitionError('password_protected', 'The PDF is password-protected.');
    }
    throw new RecognitionError('corrupt_file', `The ${format === 'pdf' ? 'PDF' : 'image'} is corrupt or truncated.`);
  }
}
