import { formatAmountInput } from '../money';

export interface RecognizedReceipt {
  amount?: number;
  date?: string;
}

/** The form values that recognition can fill. Empty text means no value. */
export interface ReceiptValues {
  amount: string;
  date: string;
}

export const EMPTY_RECEIPT_VALUES: ReceiptValues = { amount: '', date: '' };

export function isPrefilled(field: keyof ReceiptValues, values: ReceiptValues, prefill: ReceiptValues): boolean {
  return prefill[field] !== '' && values[field] === prefill[field];
}

/**
 * Fills the fields that are empty or still hold `previousPrefill`, and keeps what the resident entered.
 * The returned `prefill` has the values that came from `receipt`.
 */
export function applyPrefill(
  currentValues: ReceiptValues,
  previousPrefill: ReceiptValues,
  receipt: RecognizedReceipt,
  currency: string,
): { values: ReceiptValues; prefill: ReceiptValues } {
  const recognizedValues: ReceiptValues = {
    amount: receipt.amount === undefined ? '' : formatAmountInput(receipt.amount, currency),
    date: receipt.date ?? '',
  };
  const values = { amount: currentValues.amount, date: currentValues.date };
  const prefill = { ...EMPTY_RECEIPT_VALUES };
  for (const field of ['amount', 'date'] as const) {
    if (values[field].trim() !== '' && !isPrefilled(field, currentValues, previousPrefill)) continue;
    values[field] = recognizedValues[field];
    prefill[field] = recognizedValues[field];
  }
  return { values, prefill };
}
