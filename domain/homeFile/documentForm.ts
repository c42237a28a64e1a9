import { z } from 'zod';

import { t } from '@/i18n';
import type { HomeDocument, RecordFields } from '@/types/records';

import { createOptionalAmountSchema } from '../amountSchema';
import { removeExtension } from '../fileNames';
import { type AttachedFile, PDF_MIME_TYPE } from '../media/fileChecks';
import { formatAmountInput } from '../money';
import { createTitleSchema } from '../textSchemas';

export const DOCUMENT_KINDS = ['receipt', 'manual', 'contract', 'other'] as const;

export type DocumentFields = Omit<RecordFields<'document'>, 'createdAt'>;

export interface DocumentFormValues {
  file: AttachedFile | null;
  title: string;
  kind: HomeDocument['kind'];
  amount: string;
  date: string;
  roomId: string | null;
  applianceId: string | null;
}

export function createDocumentFormSchema(currency: string): z.ZodType<DocumentFields, DocumentFormValues> {
  const fileSchema = z.object(
    { fileUrl: z.string(), fileName: z.string(), mimeType: z.string() },
    { error: t('homeFile.documentForm.fileRequired') },
  );
  return z
    .object({
      file: z.custom<AttachedFile | null>().pipe(fileSchema),
      title: createTitleSchema(t('homeFile.documentForm.titleRequired')),
      kind: z.enum(DOCUMENT_KINDS),
      amount: createOptionalAmountSchema(currency),
      date: z.string().transform((date) => date || null),
      roomId: z.string().nullable(),
      applianceId: z.string().nullable(),
    })
    .transform(({ file, ...fields }) => ({ ...fields, ...file, currency }));
}

export function getNewDocumentValues(roomId: string | null, applianceId: string | null): DocumentFormValues {
  return { file: null, title: '', kind: 'receipt', amount: '', date: '', roomId, applianceId };
}

export function getDocumentValues(document: HomeDocument): DocumentFormValues {
  const { fileUrl, fileName, mimeType, title, kind, amount, currency, date, roomId, applianceId } = document;
  return {
    file: { fileUrl, fileName, mimeType },
    title,
    kind,
    amount: amount === null ? '' : formatAmountInput(amount, currency),
    date: date ?? '',
    roomId,
    applianceId,
  };
}

/** A PDF's name usually describes it. A photo's name is a serial number. */
export function suggestTitle({ fileName, mimeType }: AttachedFile): string {
  return mimeType === PDF_MIME_TYPE ? removeExtension(fileName).replace(/_+/g, ' ').trim() : '';
}

export function getSharedFileName({ title, fileName, mimeType }: HomeDocument): string {
  return mimeType === PDF_MIME_TYPE ? fileName : title + fileName.slice(removeExtension(fileName).length);
}
