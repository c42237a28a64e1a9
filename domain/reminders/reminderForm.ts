import { z } from 'zod';

import { createTitleSchema } from '@/domain/textSchemas';
import { shiftDate, toInstant, toLocalDateTime } from '@/domain/timeZones';
import { t } from '@/i18n';

import type { ReminderInput } from './fields';
import { findStarterFields } from './starterReminders';

export const REMINDER_TYPES = ['bin', 'maintenance', 'appointment', 'other'] as const;
export const REPEATS = ['none', 'weekly', 'biweekly', 'monthly', 'yearly'] as const;
export const MAX_REPEAT_INTERVAL = 52;
export const LEAD_MINUTE_CHOICES = [0, 15, 30, 60, 120, 12 * 60, 24 * 60, 2 * 24 * 60, 7 * 24 * 60, 14 * 24 * 60];

/** What a new reminder of each type starts with. A bin notifies the evening before its collection. */
export const TYPE_DEFAULTS = {
  bin: { time: '07:00', leadMinutes: 12 * 60, repeat: 'weekly' },
  maintenance: { time: '10:00', leadMinutes: 0, repeat: 'none' },
  appointment: { time: '09:00', leadMinutes: 60, repeat: 'none' },
  other: { time: '09:00', leadMinutes: 0, repeat: 'none' },
} as const;

export const reminderDateSchema = z.iso.date(t('plan.form.dateInvalid')).startsWith('20', t('plan.form.dateInvalid'));

export const reminderFormSchema = z.object({
  title: createTitleSchema(t('plan.form.titleRequired')),
  type: z.enum(REMINDER_TYPES),
  date: reminderDateSchema,
  time: z.string(),
  repeat: z.enum(REPEATS),
  repeatInterval: z.number(),
  leadMinutes: z.number(),
  roomId: z.string().nullable(),
});

export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

export function getReminderFormValues(reminder: ReminderInput, timeZone: string): ReminderFormValues {
  const { title, type, dueAt, repeat, repeatInterval, leadMinutes, roomId } = reminder;
  return { title, type, ...toLocalDateTime(dueAt, timeZone), repeat, repeatInterval, leadMinutes, roomId };
}

export function getReminderInput({ date, time, ...values }: ReminderFormValues, timeZone: string): ReminderInput {
  return { ...values, dueAt: toInstant({ date, time }, timeZone) };
}

/** The form's first values, from a link's parameters. The default date is tomorrow. */
export function getNewReminderValues(
  params: { roomId?: string; date?: string; starter?: string },
  today: string,
): ReminderFormValues {
  const starterFields = findStarterFields(params.starter);
  const type = starterFields || params.roomId ? 'maintenance' : 'bin';
  return {
    title: '',
    type,
    date: reminderDateSchema.safeParse(params.date).data ?? shiftDate(today, { days: 1 }),
    repeatInterval: 1,
    roomId: z.uuid().safeParse(params.roomId).data ?? null,
    ...TYPE_DEFAULTS[type],
    ...starterFields,
  };
}

/** Changes a new reminder's type. Its timing and its repeat rule each follow the type until the resident changes them. */
export function getValuesForType(values: ReminderFormValues, type: ReminderFormValues['type']): ReminderFormValues {
  const previousDefaults = TYPE_DEFAULTS[values.type];
  const { repeat, ...timing } = TYPE_DEFAULTS[type];
  const hasDefaultTiming = values.time === previousDefaults.time && values.leadMinutes === previousDefaults.leadMinutes;
  const hasDefaultRepeat = values.repeat === previousDefaults.repeat && values.repeatInterval === 1;
  return { ...values, type, ...(hasDefaultTiming && timing), ...(hasDefaultRepeat && { repeat }) };
}
