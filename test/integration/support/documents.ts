import { randomBytes } from 'node:crypto';

import { buildFields } from '@/test/support/recordFactories';

import type { TestDevice } from './testDevice';

/** Unique content that the server recognizes as a PDF. */
export function createPdfBytes(sizeBytes = 2_000) {
  return new Uint8Array(Buffer.concat([Buffer.from('%PDF-1.4\n'), randomBytes(sizeBytes)], sizeBytes));
}

export async function addDocument(
  { files, repositories }: Pick<TestDevice, 'files' | 'repositories'>,
  bytes = createPdfBytes(),
) {
  const file = { fileName: 'Förmlich.pdf', mimeType: 'application/pdf' };
  const fileUrl = await files.storeFile({ source: { bytes }, ...file });
  return repositories.document.create(buildFields('document', { fileUrl, ...file }));
}
