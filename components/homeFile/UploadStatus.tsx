import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFileTransfer } from '@/hooks/sync';
import { getRejectionReason } from '@/services/sync/rejectionReasons';

export function UploadStatus({ fileUrl, onReplace }: { fileUrl: string; onReplace: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const transfer = useFileTransfer(fileUrl);
  switch (transfer.state) {
    case 'stored':
      return null;
    case 'queued':
      return <Notice icon="cloud-upload-outline" message={t('homeFile.upload.queuedNotice')} />;
    case 'uploading':
      return <ProgressBar label={t('homeFile.upload.progress')} fraction={transfer.progress} />;
    case 'failed':
      return (
        <Notice
          tone="danger"
          message={getRejectionReason(transfer.code)}
          action={{ label: t('homeFile.documentForm.replace'), onPress: onReplace }}
        />
      );
  }
}
