import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useVoiceOverAnnouncement } from '@/components/ui/useVoiceOverAnnouncement';
import type { FixPayload } from '@/domain/fix/payload';
import { usePdfSharing } from '@/hooks/fix/usePdfSharing';

/** Shares `payload` as a PDF, then says what follows until `payload` changes. */
export function PdfButton({ payload, onDone }: { payload: FixPayload; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const [sharedPayload, setSharedPayload] = useState<FixPayload | null>(null);
  const { run, isPending } = usePdfSharing(setSharedPayload);
  const outcome = JSON.stringify(payload) === JSON.stringify(sharedPayload) ? t('fix.pdf.madeForContact') : null;
  const shareProps = { icon: 'share-outline', isLoading: isPending, onPress: () => run(payload) } as const;
  useVoiceOverAnnouncement(outcome);

  if (!outcome) return <Button {...shareProps} label={t('fix.sharing.sharePdf', { count: payload.rooms.length })} />;
  return (
    <>
      <Notice tone="info" icon="document-text-outline" message={outcome} />
      <Button label={t('common.done')} onPress={onDone} />
      <Button {...shareProps} variant="plain" isCompact label={t('fix.pdf.shareAgain')} />
    </>
  );
}
