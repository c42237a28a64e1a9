import type { HomeStores } from '@/db/homeDatabase';
import { shortenText } from '@/domain/shortenText';
import { getRequestTitle } from '@/domain/fix/describe';
import { createDerivedId } from '@/domain/ids';
import { MAX_TITLE_LENGTH } from '@/domain/textSchemas';
import { t } from '@/i18n';
import { readCachedCompanies } from '@/services/inbox/companyCache';
import { setDerivedReminder } from '@/services/reminders/derivedReminder';
import type { FixRequest } from '@/types/records';

const APPOINTMENT_LEAD_MINUTES = 60;

type Milestone = 'sent' | 'scheduled' | 'closed' | 'cancelled';

/** Returns false when the milestone has its event already. */
async function createEvent(
  stores: HomeStores,
  request: FixRequest,
  milestone: Milestone,
  at: string,
): Promise<boolean> {
  const id = createDerivedId(stores.homeId, `fix:${request.id}:${milestone}`);
  if (await stores.repositories.event.get(id, { includeDeleted: true })) return false;
  const title = t(`fix.events.${milestone}`, { title: getRequestTitle(request) });
  await stores.repositories.event.create(
    { type: 'fix', title, at, roomId: request.roomId, refId: request.id },
    { id, isDerived: true },
  );
  return true;
}

function getAppointmentKey({ id }: FixRequest): string {
  return `fix:${id}`;
}

async function createAppointment(stores: HomeStores, request: FixRequest, dueAt: string): Promise<void> {
  const company = (await readCachedCompanies(stores))?.find(({ id }) => id === request.companyId);
  const requestTitle = getRequestTitle(request);
  const title = company
    ? t('fix.schedule.reminderTitle', { company: company.name, title: requestTitle })
    : requestTitle;
  await setDerivedReminder(stores, getAppointmentKey(request), {
    title: shortenText(title, MAX_TITLE_LENGTH),
    type: 'appointment',
    dueAt,
    roomId: request.roomId,
    leadMinutes: APPOINTMENT_LEAD_MINUTES,
  });
}

/**
 * Creates the timeline events and the appointment that follow from a request's status.
 * It is idempotent and runs for pulled requests too, so a lost response loses neither.
 */
export async function recordRequestHistory(stores: HomeStores, request: FixRequest): Promise<void> {
  const { status, sentAt, scheduledAt, updatedAt } = request;
  if (sentAt !== null) await createEvent(stores, request, 'sent', sentAt);
  if (status === 'draft' || status === 'sent' || status === 'answered') return;

  const isNewMilestone = await createEvent(stores, request, status, updatedAt);
  if (isNewMilestone && status === 'scheduled' && scheduledAt !== null) {
    await createAppointment(stores, request, scheduledAt);
  }
  // An appointment that is still open would notify, or become overdue, after the work is finished.
  if (status === 'closed') await setDerivedReminder(stores, getAppointmentKey(request), null);
}
