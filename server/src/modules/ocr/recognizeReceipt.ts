import type { RecognitionDocument, TextRecognizer } from '../../adapters/textRecognizer.js';
import { extractAmount } from './extractAmount.js';
import { extractDate } from './extractDate.js';

export interface ReceiptFields {
  amount?: number;
  date?: string;
}

export interface ReceiptRequest {
  document: RecognitionDocument;
  locale: string;
  now: Date;
}

/** Requests further recognition passes only while a field is uncertain. */
export async function recognizeReceipt(
  textRecognizer: TextRecognizer,
  { document, locale, now }: ReceiptRequest,
): Promise<ReceiptFields> {
  const passes = await textRecognizer.recognizeText(
    document,
    (results) => extractAmount(results).isConfident && extractDate(results, locale, now).isConfident,
  );
  return { amount: extractAmount(passes).value, date: extractDate(passes, locale, now).value };
}
