import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { PendingIcon } from '@/components/ui/PendingIcon';
import { formatCalendarDate } from '@/domain/dates';
import { formatMoney } from '@/domain/money';
import { usePendingRecordIds } from '@/hooks/records';
import { useFileTransfer } from '@/hooks/sync';
import type { HomeDocument } from '@/types/records';

import { DocumentThumbnail } from './DocumentThumbnail';

/** In points at the default text size. A narrower row shows the amount under the title. */
const MIN_WIDTH_FOR_AMOUNT_COLUMN = 340;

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
  const { width, fontScale } = useWindowDimensions();
  const hasAmountColumn = width / fontScale >= MIN_WIDTH_FOR_AMOUNT_COLUMN;
  const amountText = amount === null ? undefined : formatMoney(amount, currency);
  const details = [!hasAmountColumn && amountText, roomName ?? t(`homeFile.kinds.${kind}`), status];

  return (
    <ListRow
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<DocumentThumbnail file={document} />}
      value={hasAmountColumn ? amountText : undefined}
      trailing={<PendingIcon recordId={id} />}
      hasChevron={false}
      onPress={() => router.push(`/documents/${id}`)}
    />
  );
}
