import { z } from 'zod';

import { createTextSchema, createTitleSchema } from '@/domain/textSchemas';
import { t } from '@/i18n';
import type { Home } from '@/types/records';

const MAX_ADDRESS_LENGTH = 500;
const MIN_BUILD_YEAR = 1000;
/** A home that is being built may be finished in a later year. */
const FUTURE_YEAR_ALLOWANCE = 3;

const buildYearSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const year = /^\d{4}$/.test(text.trim()) ? Number(text) : 0;
  if (year >= MIN_BUILD_YEAR && year <= new Date().getFullYear() + FUTURE_YEAR_ALLOWANCE) return year;
  context.addIssue({ code: 'custom', message: t('home.errors.buildYear') });
  return z.NEVER;
});

export const homeFormSchema = z.object({
  name: createTitleSchema(t('home.errors.nameRequired')),
  addressText: createTextSchema(MAX_ADDRESS_LENGTH).min(1, t('home.errors.addressRequired')),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  floors: z.number(),
  countryCode: z.string(),
  currency: z.string(),
  timeZone: z.string(),
  buildYear: buildYearSchema,
  energyLabel: z.string().nullable(),
  tenure: z.enum(['owner', 'tenant']).nullable(),
});

export type HomeFormValues = z.input<typeof homeFormSchema>;
export type HomeInput = z.output<typeof homeFormSchema>;

export function getHomeInput(home: Home): HomeInput {
  const { name, addressText, lat, lon, floors, countryCode, currency, timeZone, buildYear, energyLabel, tenure } = home;
  return { name, addressText, lat, lon, floors, countryCode, currency, timeZone, buildYear, energyLabel, tenure };
}
