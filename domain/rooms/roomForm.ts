import { z } from 'zod';

import { parseDecimal, roundToDecimals } from '@/domain/numbers';
import { createTitleSchema } from '@/domain/textSchemas';
import { t } from '@/i18n';
import type { Room } from '@/types/records';

import { countOpenings, MAX_DIMENSION_M, MAX_OPENING_COUNT, MIN_DIMENSION_M } from './measurements';
import { MIN_SLOT_LENGTH_M } from './openings';

/** Reads metres as typed and rounds them to centimetres. */
export const dimensionSchema = z.string().transform((text, context) => {
  const metres = parseDecimal(text);
  if (metres !== null && metres >= MIN_DIMENSION_M && metres <= MAX_DIMENSION_M) return roundToDecimals(metres, 2);
  const message =
    metres === null
      ? t('rooms.errors.notANumber')
      : t('rooms.errors.outOfRange', { min: MIN_DIMENSION_M, max: MAX_DIMENSION_M });
  context.addIssue({ code: 'custom', message });
  return z.NEVER;
});

const optionalDimensionSchema = z
  .string()
  .transform((text) => (text.trim() === '' ? null : text))
  .pipe(dimensionSchema.nullable());

export const roomFormSchema = z
  .object({
    name: createTitleSchema(t('rooms.errors.nameRequired')),
    floor: z.number(),
    widthM: dimensionSchema,
    lengthM: dimensionSchema,
    heightM: optionalDimensionSchema,
    windowCount: z.number(),
    doorCount: z.number(),
  })
  .superRefine(({ widthM, lengthM, windowCount, doorCount }, context) => {
    const maxCount = Math.min(MAX_OPENING_COUNT, Math.floor((2 * (widthM + lengthM)) / MIN_SLOT_LENGTH_M));
    if (windowCount + doorCount <= maxCount) return;
    context.addIssue({
      code: 'custom',
      path: ['windowCount'],
      message: t('rooms.errors.tooManyOpenings', { maxCount }),
    });
  });

export type RoomFormValues = z.input<typeof roomFormSchema>;
export type RoomInput = z.output<typeof roomFormSchema>;

export function getRoomInput(room: Room): RoomInput {
  return {
    name: room.name,
    floor: room.floor,
    widthM: roundToDecimals(room.widthM, 2),
    lengthM: roundToDecimals(room.lengthM, 2),
    heightM: room.heightM === null ? null : roundToDecimals(room.heightM, 2),
    windowCount: countOpenings(room, 'window'),
    doorCount: countOpenings(room, 'door'),
  };
}

export function getRoomFormValues(input: RoomInput): RoomFormValues {
  return {
    ...input,
    widthM: String(input.widthM),
    lengthM: String(input.lengthM),
    heightM: String(input.heightM ?? ''),
  };
}

/** The name itself, or with the lowest number that no room has: "Bedroom", then "Bedroom 2". */
export function getUnusedName(name: string, rooms: readonly Pick<Room, 'name'>[]): string {
  const usedNames = new Set(rooms.map((room) => room.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number += 1) candidate = `${name} ${number}`;
  return candidate;
}
