import { z } from 'zod';

export const countryCodeSchema = z
  .string()
  .regex(/^[A-Za-z]{2}$/, 'Expected a two-letter country code')
  .toUpperCase();

export const geocodeResultSchema = z
  .object({
    label: z.string(),
    lat: z.number(),
    lon: z.number(),
    countryCode: z.string().nullable().meta({ description: 'ISO 3166-1 alpha-2.' }),
  })
  .meta({ id: 'GeocodeResult' });

export type GeocodeResult = z.output<typeof geocodeResultSchema>;
