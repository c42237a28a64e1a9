import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { formatCalendarDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { usePendingRecordIds } from '@/hooks/records';
import { useFileTransfer } from '@/hooks/sync';
import type { HomeDocument } from '@/types/records';

import { DocumentThumbnail } from './DocumentThumbnail';

interface DocumentRowProps {
  document: HomeDocument;
  /** Omitted in a list of one room or appliance, where the document's kind replaces it. */
  roomName?: string;
}

export function DocumentRow({ document, roomName }: DocumentRowProps): ReactElement {
  const { t } = useTranslation();
  const { id, title, kind, amount, currency, date, fileUrl } = document;
  const isPending = usePendingRecordIds().has(id);
  const transfer = useFileTransfer(isPending ? fileUrl : null);
  const percent = transfer.state === 'uploading' ? Math.round(transfer.progress * 100) : 0;
  const status =
    transfer.state === 'stored'
      ? date && formatCalendarDate(date)
      : t(`homeFile.upload.${transfer.state}`, { percent });

  return (
    <ListRow
      title={title}
      subtitle={[roomName ?? t(`homeFile.kinds.${kind}`), status].filter(Boolean).join(' · ')}
      leading={<DocumentThumbnail file={document} />}
      value={amount === null ? undefined : formatMoney(amount, currency)}
      trailing={<PendingIcon recordId={id} />}
      hasChevron={false}
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}
