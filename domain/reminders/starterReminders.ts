import { t } from '@/i18n';
import type { Fixture, Reminder } from '@/types/records';

import type { RepeatRule } from './recurrence';

interface StarterRule extends RepeatRule {
  key: 'boilerService' | 'smokeAlarms' | 'waterMain' | 'fuseBox' | 'meterReading';
  /** Null for a reminder that suits every home. */
  fixtureKind: Fixture['kind'] | null;
  /** A repeating reminder with such a title already covers the task. */
  titlePattern: RegExp;
}

export interface StarterReminder extends RepeatRule {
  key: string;
  title: string;
  roomId: string | null;
}

const STARTER_RULES: StarterRule[] = [
  { key: 'boilerService', fixtureKind: 'boiler', repeat: 'yearly', repeatInterval: 1, titlePattern: /boiler/i },
  { key: 'smokeAlarms', fixtureKind: null, repeat: 'monthly', repeatInterval: 1, titlePattern: /smoke/i },
  {
    key: 'waterMain',
    fixtureKind: 'waterMain',
    repeat: 'monthly',
    repeatInterval: 6,
    titlePattern: /water main|stop ?(cock|tap)/i,
  },
  { key: 'fuseBox', fixtureKind: 'fuseBox', repeat: 'monthly', repeatInterval: 6, titlePattern: /fuse|\brcd\b/i },
  { key: 'meterReading', fixtureKind: 'meter', repeat: 'monthly', repeatInterval: 1, titlePattern: /\bmeters?\b/i },
];

/** Lists the maintenance that fits the home's fixtures and is not in the plan yet. */
export function listStarterReminders(fixtures: readonly Fixture[], reminders: readonly Reminder[]): StarterReminder[] {
  const openReminders = reminders.filter(({ status }) => status === 'open');
  return STARTER_RULES.flatMap(({ key, fixtureKind, titlePattern, ...rule }) => {
    const title = t(`plan.starters.${key}`);
    const fixture = fixtures.find(({ kind }) => kind === fixtureKind);
    const isPlanned = openReminders.some(
      (reminder) => reminder.title === title || (reminder.repeat !== 'none' && titlePattern.test(reminder.title)),
    );
    return isPlanned || (fixtureKind && !fixture) ? [] : [{ key, title, roomId: fixture?.roomId ?? null, ...rule }];
  });
}

export function findStarterFields(key: string | undefined): (RepeatRule & { title: string }) | undefined {
  const rule = STARTER_RULES.find((candidate) => candidate.key === key);
  return rule && { title: t(`plan.starters.${rule.key}`), repeat: rule.repeat, repeatInterval: rule.repeatInterval };
}
