import { formatCalendarDate } from '@/domain/dates';
import { formatMetres } from '@/domain/numbers';
import { toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';
import type { FixRequest, Room } from '@/types/records';

import { getPayloadPhotoUrls, type FixPayload } from './payload';

const MAX_TITLE_LENGTH = 80;

/** A request has no title field: it is the description's first line, or else the category. */
export function getRequestTitle(request: Pick<FixRequest, 'description' | 'category'>): string {
  const characters = [...(request.description.trim().split('\n')[0] ?? '').trim()];
  if (characters.length > MAX_TITLE_LENGTH)
    return `${characters
      .slice(0, MAX_TITLE_LENGTH - 1)
      .join('')
      .trimEnd()}…`;
  if (characters.length > 0) return characters.join('');
  return request.category === null ? t('fix.untitled') : t(`fix.categories.${request.category}`);
}

/** Returns what the title leaves out: the later lines, or the whole description when the title is truncated. */
export function getDescriptionAfterTitle(request: Pick<FixRequest, 'description' | 'category'>): string {
  const description = request.description.trim();
  const title = getRequestTitle(request);
  return description.startsWith(title) ? description.slice(title.length).trim() : description;
}

export function formatSharedDimensions(room: Pick<Room, 'widthM' | 'lengthM'>): string {
  return t('fix.payload.dimensions', { width: formatMetres(room.widthM), length: formatMetres(room.lengthM) });
}

/** Shows an appointment on the home's clock, as Plan does. */
export function formatAppointment(instant: Date | string, timeZone: string, datePattern = 'EEE d MMM'): string {
  const { date, time } = toLocalDateTime(instant, timeZone);
  return `${formatCalendarDate(date, datePattern)}, ${time}`;
}

/** For example "1 room · 2 photos · address". */
export function summarizePayload(payload: FixPayload): string {
  const photoCount = getPayloadPhotoUrls(payload).length;
  return [
    t('fix.detail.sharedRooms', { count: payload.rooms.length }),
    photoCount > 0 && t('fix.sharing.photoCount', { count: photoCount }),
    payload.address !== undefined && t('fix.detail.sharedAddress'),
    payload.email !== undefined && t('fix.detail.sharedEmail'),
  ]
    .filter(Boolean)
    .join(' · ');
}
