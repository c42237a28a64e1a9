import type { LocalNotification, Notifications } from '@/adapters/notifications';
import type { HomeStores } from '@/db/homeDatabase';
import { createDerivedId } from '@/domain/ids';
import { capitalizeText, describeDayAndTime } from '@/domain/reminders/labels';
import { buildNotificationSchedule } from '@/domain/reminders/notificationSchedule';
import { toLocalDateTime } from '@/domain/timeZones';

async function listExpectedNotifications(
  { homeId, repositories }: HomeStores,
  now: Date,
): Promise<LocalNotification[]> {
  const home = await repositories.home.get(homeId);
  if (!home) return [];
  const [reminders, rooms] = await Promise.all([repositories.reminder.list(), repositories.room.list()]);

  return buildNotificationSchedule(reminders, now, home.timeZone).map(({ occurrence, fireAt }) => {
    const { reminder, reminderId, occurrenceIndex, dueAt } = occurrence;
    const fireDate = toLocalDateTime(fireAt, home.timeZone).date;
    const when = capitalizeText(describeDayAndTime(toLocalDateTime(dueAt, home.timeZone), fireDate));
    const room = rooms.find(({ id }) => id === reminder.roomId);
    const body = room ? `${when} · ${room.name}` : when;
    const content = { title: reminder.title, body, fireAt, target: { reminderId, occurrenceIndex } };
    // The id covers the whole content, so any change makes it a different notification.
    return { id: createDerivedId(homeId, JSON.stringify(content)), ...content };
  });
}

/** Makes the system's pending notifications match the reminders, touching only those that differ. */
export async function reconcileNotifications(
  stores: HomeStores,
  notifications: Notifications,
  { now = new Date(), signal }: { now?: Date; signal?: AbortSignal } = {},
): Promise<void> {
  const isGranted = (await notifications.getPermission()) === 'granted';
  const expected = isGranted ? await listExpectedNotifications(stores, now) : [];
  const scheduledIds = await notifications.listScheduledIds();

  for (const id of scheduledIds) {
    if (signal?.aborted) return;
    if (!expected.some((notification) => notification.id === id)) await notifications.cancel(id);
  }
  for (const notification of expected) {
    // A run that outlives its session must not schedule anything after sign-out has cancelled it.
    if (signal?.aborted) return;
    if (!scheduledIds.includes(notification.id)) await notifications.schedule(notification);
  }
}
