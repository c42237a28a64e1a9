import { useTranslation } from 'react-i18next';

import type { FixPayload } from '@/domain/fix/payload';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';
import { sharePayloadAsPdf } from '@/services/fix/sharePdf';
import { showToast } from '@/stores/toastStore';

/** `onShareSheetClosed` also runs after a cancellation: the share sheet does not report whether anything was sent. */
export function usePdfSharing(onShareSheetClosed: (payload: FixPayload) => void): Action<FixPayload> {
  const { t } = useTranslation();
  const { files } = useHomeSession().services;
  const { imageConverter, fileSharer } = useAdapters();
  return useAction((payload: FixPayload) => sharePayloadAsPdf({ files, imageConverter, fileSharer }, payload), {
    onSuccess: (_result, payload) => onShareSheetClosed(payload),
    onError: () => showToast({ message: t('fix.pdf.failed'), isError: true }),
  });
}
