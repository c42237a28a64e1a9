import { t } from '@/i18n';
import type { RecordByType, RecordType } from '@/types/records';

/** Every live record of a home, by type. */
export type RecordSnapshot = { [Type in RecordType]: RecordByType[Type][] };

export function getRoomName(records: Pick<RecordSnapshot, 'room'>, roomId: string | null): string {
  return records.room.find((room) => room.id === roomId)?.name ?? t('common.wholeHome');
}
