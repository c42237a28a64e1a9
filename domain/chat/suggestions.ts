import { toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';

import { matchQuestion } from './matchQuestion';
import type { HomeRecords, NamedFixtureKind } from './types';

const OTHER_FIXTURE_KINDS = ['fuseBox', 'boiler', 'meter'] as const;

function askForFixture(kind: NamedFixtureKind): string {
  return t('chat.chips.fixture', { fixture: t(`chat.fixtures.${kind}`) });
}

/** "Dishwasher" becomes "dishwasher"; "TV" and "Miele Oven" stay as they are. */
function toSentenceCase(name: string): string {
  return name.slice(1) === name.slice(1).toLowerCase() ? name.toLowerCase() : name;
}

/** Lists questions about this home that its records answer. */
export function listSuggestions(records: HomeRecords, now: Date): string[] {
  const { home, rooms, fixtures, appliances, reminders } = records;
  const today = toLocalDateTime(now, home.timeZone).date;
  const openReminders = reminders.filter(({ status }) => status === 'open');
  const [nextToExpire] = appliances
    .filter(({ warrantyEnd }) => warrantyEnd !== null && warrantyEnd >= today)
    .sort((left, right) => String(left.warrantyEnd).localeCompare(String(right.warrantyEnd)));

  const questions = [
    t('chat.chips.windows'),
    askForFixture('waterMain'),
    openReminders.some(({ type }) => type === 'bin') && t('chat.chips.binDay'),
    rooms.length > 0 && t('chat.chips.area'),
    nextToExpire && t('chat.chips.warranty', { name: toSentenceCase(nextToExpire.name) }),
    ...OTHER_FIXTURE_KINDS.filter((kind) => fixtures.some((fixture) => fixture.kind === kind)).map(askForFixture),
    rooms.length > 1 && t('chat.chips.largestRoom'),
    openReminders.length > 0 && t('chat.chips.upcoming'),
  ];
  return questions.flatMap((question) => (question && matchQuestion(question, records) ? [question] : []));
}
