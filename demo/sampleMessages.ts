import type { HomeStores } from '@/db/homeDatabase';
import { getRequestTitle } from '@/domain/fix/describe';
import { formatCalendarDate } from '@/domain/dates';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';
import { changeStatusLocally } from '@/services/fix/localStatus';
import type { FixRequest, RecordFields } from '@/types/records';

const VISIT_DELAY_DAYS = 3;
const VISIT_TIME = '09:30';

/** Stores a message with its timeline event, as the server does for an account. */
export async function deliverSampleMessage(
  { repositories }: HomeStores,
  fields: RecordFields<'inboxMessage'>,
  roomId: string | null = null,
): Promise<void> {
  const message = await repositories.inboxMessage.create(fields);
  await repositories.event.create({
    type: 'message',
    title: message.subject,
    at: message.receivedAt,
    roomId,
    refId: message.id,
  });
}

/** Answers a sent request with a proposed date. */
export async function deliverSampleReply(
  stores: HomeStores,
  request: FixRequest,
  { companyId, receivedAt, timeZone }: { companyId: string; receivedAt: Date; timeZone: string },
): Promise<void> {
  const date = shiftDate(toLocalDateTime(receivedAt, timeZone).date, { days: VISIT_DELAY_DAYS });
  const reply = {
    companyId,
    fixRequestId: request.id,
    subject: t('fix.sampleReply.subject', { title: getRequestTitle(request) }),
    body: t('fix.sampleReply.body', { day: formatCalendarDate(date, 'EEEE'), time: VISIT_TIME }),
    scheduledAt: toInstant({ date, time: VISIT_TIME }, timeZone),
    receivedAt: receivedAt.toISOString(),
    read: false,
  };
  await deliverSampleMessage(stores, reply, request.roomId);
  await changeStatusLocally(stores, request.id, { status: 'answered' });
}
