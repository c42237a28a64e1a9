import type { HomeStores } from '@/db/homeDatabase';
import { RecordNotFoundError } from '@/db/repository';
import type { Reminder } from '@/types/records';

export async function getHomeTimeZone({ homeId, repositories }: HomeStores): Promise<string> {
  const home = await repositories.home.get(homeId);
  if (!home) throw new RecordNotFoundError('home', homeId);
  return home.timeZone;
}

export async function getReminder({ repositories }: HomeStores, id: string): Promise<Reminder> {
  const reminder = await repositories.reminder.get(id);
  if (!reminder) throw new RecordNotFoundError('reminder', id);
  return reminder;
}

export function listSeries({ repositories }: HomeStores, seriesId: string): Promise<Reminder[]> {
  return repositories.reminder.list({ where: { seriesId } });
}

export function listOpenInSeries({ repositories }: HomeStores, seriesId: string): Promise<Reminder[]> {
  return repositories.reminder.list({ where: { seriesId, status: 'open' } });
}
