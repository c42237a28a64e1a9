import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import type { DocumentFields, DocumentFormValues } from '@/domain/homeFile/documentForm';
import {
  applyPrefill,
  EMPTY_RECEIPT_VALUES,
  type ReceiptValues,
  type RecognizedReceipt,
} from '@/domain/homeFile/prefill';
import type { AttachedFile } from '@/domain/media/fileChecks';
import { useHomeSession } from '@/hooks/useHomeSession';
import type { RecognitionFailure } from '@/services/homeFile/receiptService';

export type DocumentForm = UseFormReturn<DocumentFormValues, unknown, DocumentFields>;
export type PrefillStatus = 'idle' | 'reading' | 'filled' | 'nothingFound' | RecognitionFailure;

export interface ReceiptPrefill {
  status: PrefillStatus;
  prefill: ReceiptValues;
  /** Clears the previous file's values, then reads `file` if the document is a receipt. */
  readFile: (file: AttachedFile) => void;
}

export function useReceiptPrefill(form: DocumentForm, currency: string): ReceiptPrefill {
  const { services } = useHomeSession();
  const [status, setStatus] = useState<PrefillStatus>('idle');
  const [prefill, setPrefill] = useState(EMPTY_RECEIPT_VALUES);
  const abortControllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  /** Returns whether any field was filled. */
  function fillForm(receipt: RecognizedReceipt, previousPrefill: ReceiptValues): boolean {
    const result = applyPrefill(form.getValues(), previousPrefill, receipt, currency);
    form.setValue('amount', result.values.amount, { shouldDirty: true });
    form.setValue('date', result.values.date, { shouldDirty: true });
    setPrefill(result.prefill);
    return result.prefill.amount !== '' || result.prefill.date !== '';
  }

  async function recognizeFile(file: AttachedFile, signal: AbortSignal): Promise<PrefillStatus> {
    const result = await services.receipts.recognizeReceipt(file, signal);
    if (signal.aborted || result.status === 'disabled') return 'idle';
    if (result.status !== 'read') return result.status;
    if (result.receipt.amount === undefined && result.receipt.date === undefined) return 'nothingFound';
    return fillForm(result.receipt, EMPTY_RECEIPT_VALUES) ? 'filled' : 'idle';
  }

  function readFile(file: AttachedFile): void {
    abortControllerRef.current?.abort();
    fillForm({}, prefill);
    const isReceipt = form.getValues('kind') === 'receipt';
    setStatus(isReceipt ? 'reading' : 'idle');
    if (!isReceipt) return;

    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    void recognizeFile(file, signal)
      .catch((): PrefillStatus => 'failed')
      .then((finalStatus) => {
        if (!signal.aborted) setStatus(finalStatus);
      });
  }

  return { status, prefill, readFile };
}
