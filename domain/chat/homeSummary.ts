import { listUpcomingOccurrences, type Occurrence } from '@/domain/reminders/occurrences';
import { countOpenings, getTotalArea, MAX_ROOM_COUNT } from '@/domain/rooms/measurements';
import { toLocalDateTime } from '@/domain/timeZones';
import type { components } from '@/types/api';

import { countDistinctOpenings } from './countOpenings';
import { shortenText } from '@/domain/shortenText';
import type { HomeRecords } from './types';

export type HomeSummary = components['schemas']['HomeSummary'];

const MAX_LIST_LENGTH = 100;
const MAX_OCCURRENCES_PER_SERIES = 3;
const MAX_NOTE_LENGTH = 400;

/** Keeps the first few dates of each series, so that weekly bins do not displace a yearly service. */
function selectOccurrences(occurrences: Occurrence[]): Occurrence[] {
  const countsBySeriesId = new Map<string, number>();
  const selected: Occurrence[] = [];
  for (const occurrence of occurrences) {
    const count = countsBySeriesId.get(occurrence.reminder.seriesId) ?? 0;
    countsBySeriesId.set(occurrence.reminder.seriesId, count + 1);
    if (count < MAX_OCCURRENCES_PER_SERIES) selected.push(occurrence);
  }
  return selected.slice(0, MAX_LIST_LENGTH);
}

/** Everything that the language model learns about the home. The consent sheet lists the same fields. */
export function buildHomeSummary(
  { home, rooms, fixtures, appliances, reminders }: HomeRecords,
  now: Date,
): HomeSummary {
  const { timeZone, countryCode, buildYear, energyLabel } = home;
  const upcoming = selectOccurrences(listUpcomingOccurrences(reminders, { now, timeZone }));

  return {
    today: toLocalDateTime(now, timeZone).date,
    countryCode,
    buildYear,
    energyLabel,
    totals: {
      roomCount: rooms.length,
      windowCount: countDistinctOpenings(rooms, 'window'),
      doorCount: countDistinctOpenings(rooms, 'door'),
      areaM2: getTotalArea(rooms),
      fixtureCount: fixtures.length,
      applianceCount: appliances.length,
    },
    rooms: rooms.slice(0, MAX_ROOM_COUNT).map((room) => {
      const { id, name, floor, widthM, lengthM, heightM, areaM2 } = room;
      const counts = { windowCount: countOpenings(room, 'window'), doorCount: countOpenings(room, 'door') };
      return { id, name, floor, widthM, lengthM, heightM, areaM2, ...counts };
    }),
    fixtures: fixtures
      .slice(0, MAX_LIST_LENGTH)
      .map(({ kind, roomId, note }) => ({ kind, roomId, note: shortenText(note, MAX_NOTE_LENGTH) })),
    appliances: appliances.slice(0, MAX_LIST_LENGTH).map(({ name, brand, roomId, purchaseDate, warrantyEnd }) => ({
      name,
      brand,
      roomId,
      purchaseDate,
      warrantyEnd,
    })),
    upcomingReminders: upcoming.map(({ reminder: { title, type, roomId }, dueAt }) => ({
      title,
      type,
      roomId,
      ...toLocalDateTime(dueAt, timeZone),
    })),
  };
}
