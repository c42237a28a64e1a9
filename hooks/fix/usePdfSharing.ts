import { useTranslation } from 'react-i18next';

import type { FixPayload } from '@/domain/fix/payload';
import { useAction, type Action } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { useHomeSession } from '@/hooks/useHomeSession';
import { sharePayloadAsPdf } from '@/services/fix/sharePdf';
import { showToast } from '@/stores/toastStore';

export function usePdfSharing(): Action<FixPayload> {
  const { t } = useTranslation();
  const { files } = useHomeSession().services;
  const { imageConverter, fileSharer } = useAdapters();
  return useAction((payload: FixPayload) => sharePayloadAsPdf({ files, imageConverter, fileSharer }, payload), {
    onError: () => showToast({ message: t('fix.pdf.failed'), isError: true }),
  });
}
