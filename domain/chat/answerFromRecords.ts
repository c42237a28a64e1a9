import { formatCalendarDate } from '@/domain/dates';
import { describeDay, describeDayAndTime } from '@/domain/reminders/labels';
import { listOverdueOccurrences, listUpcomingOccurrences } from '@/domain/reminders/occurrences';
import { toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';
import type { Appliance, Reminder } from '@/types/records';

import { matchQuestion } from './matchQuestion';
import {
  answerArea,
  answerFixtureLocation,
  answerLargestRoom,
  answerOpeningCount,
  answerRoomCount,
  answerRoomLocation,
  selectRooms,
} from './roomAnswers';
import type { ChatAnswer, HomeRecords, NamedFixtureKind } from './types';

const MAX_LISTED_REMINDERS = 4;
const MAX_LISTED_BINS = 10;

interface Clock {
  now: Date;
  timeZone: string;
  today: string;
}

function answerWarranty({ name, warrantyEnd, roomId }: Appliance, today: string): ChatAnswer {
  if (warrantyEnd === null) return { text: t('chat.answers.warrantyUnknown', { name }), roomId };
  const values = { name, date: formatCalendarDate(warrantyEnd, 'd MMMM yyyy') };
  return {
    text: t(warrantyEnd < today ? 'chat.answers.warrantyEnded' : 'chat.answers.warrantyActive', values),
    roomId,
  };
}

function answerNextBinDay(reminders: readonly Reminder[], { now, timeZone, today }: Clock): ChatAnswer {
  const binReminders = reminders.filter(({ type }) => type === 'bin');
  const upcoming = listUpcomingOccurrences(binReminders, { now, timeZone });
  const passedCount = upcoming.filter(({ dueAt }) => Date.parse(dueAt) < now.getTime()).length;
  const passedNote = passedCount > 0 ? `${t('chat.answers.binDayPassed')} ` : '';
  const collections = upcoming
    .slice(passedCount, passedCount + MAX_LISTED_BINS)
    .map(({ reminder, dueAt }) => ({ title: reminder.title, ...toLocalDateTime(dueAt, timeZone) }));
  const nextDate = collections[0]?.date;
  if (!nextDate) return { text: passedNote + t('chat.answers.noBinDay') };
  const list = collections
    .filter(({ date }) => date === nextDate)
    .map(({ title, time }) => t('chat.answers.binAtTime', { title, time }));
  return {
    text: passedNote + t('chat.answers.nextBinDay', { day: describeDay(nextDate, today), list: list.join(', ') }),
  };
}

function answerUpcoming(reminders: readonly Reminder[], { now, timeZone, today }: Clock): ChatAnswer {
  const lines = listUpcomingOccurrences(reminders, { now, timeZone })
    .slice(0, MAX_LISTED_REMINDERS)
    .map(
      ({ reminder, dueAt }) => `• ${reminder.title}: ${describeDayAndTime(toLocalDateTime(dueAt, timeZone), today)}`,
    );
  const overdueCount = listOverdueOccurrences(reminders, now, timeZone).length;
  const heading = t(lines.length > 0 ? 'chat.answers.upcoming' : 'chat.answers.nothingUpcoming');
  const overdueLines = overdueCount > 0 ? [t('chat.answers.overdue', { count: overdueCount })] : [];
  return { text: [heading, ...lines, ...overdueLines].join('\n') };
}

/** Returns undefined for a question that needs the language model. */
export function answerFromRecords(question: string, records: HomeRecords, now: Date): ChatAnswer | undefined {
  const intent = matchQuestion(question, records);
  if (!intent) return undefined;
  const { home, rooms, reminders } = records;
  if (rooms.length === 0 && ('scope' in intent || intent.kind === 'largestRoom')) {
    return { text: t('chat.answers.noRooms') };
  }
  const clock = { now, timeZone: home.timeZone, today: toLocalDateTime(now, home.timeZone).date };

  switch (intent.kind) {
    case 'countOpenings':
      return answerOpeningCount(intent.opening, selectRooms(intent.scope, rooms));
    case 'countRooms':
      return answerRoomCount(selectRooms(intent.scope, rooms));
    case 'area':
      return answerArea(selectRooms(intent.scope, rooms));
    case 'largestRoom':
      return answerLargestRoom(rooms);
    case 'locateRoom':
      return answerRoomLocation(intent.room);
    case 'locateFixture':
      return answerFixtureLocation(intent.fixtureKind, intent.fixtures, rooms);
    case 'warranty':
      return answerWarranty(intent.appliance, clock.today);
    case 'nextBinDay':
      return answerNextBinDay(reminders, clock);
    case 'upcoming':
      return answerUpcoming(reminders, clock);
  }
}

/** Returns the kind of fixture that the question asks for, as long as the home has none. */
export function findMissingFixtureKind(question: string, records: HomeRecords): NamedFixtureKind | undefined {
  const intent = matchQuestion(question, records);
  return intent?.kind === 'locateFixture' && intent.fixtures.length === 0 ? intent.fixtureKind : undefined;
}
