import { z } from 'zod';

import { ScanError } from './capture';

/** Swift encodes an enum case as an object with one key, unless the enum has a raw value. */
const enumCaseSchema = z.union([
  z.string(),
  z.record(z.string(), z.unknown()).transform((value) => Object.keys(value)[0] ?? ''),
]);

const vectorSchema = z.tuple([z.number(), z.number(), z.number()]);

/** A column-major 4 × 4 matrix, flat or as four columns. */
const transformSchema = z
  .array(z.union([z.number(), z.array(z.number())]))
  .transform((values) => values.flat())
  .pipe(z.array(z.number()).length(16));

/** Members that later iOS versions added are absent from earlier exports. */
function defineList<Item extends z.ZodType>(itemSchema: Item): z.ZodType<z.output<Item>[]> {
  return z
    .array(itemSchema)
    .nullish()
    .transform((items) => items ?? []);
}

const surfaceSchema = z.object({
  dimensions: vectorSchema,
  transform: transformSchema,
  polygonCorners: defineList(vectorSchema),
  curve: z.unknown().optional(),
});

const objectSchema = z.object({
  category: enumCaseSchema,
  dimensions: vectorSchema,
  transform: transformSchema,
  attributes: z.record(z.string(), z.unknown()).catch({}),
});

const capturedRoomSchema = z.object({
  walls: z.array(surfaceSchema),
  doors: defineList(surfaceSchema),
  windows: defineList(surfaceSchema),
  openings: defineList(surfaceSchema),
  floors: defineList(surfaceSchema),
  objects: defineList(objectSchema),
  sections: defineList(z.object({ label: enumCaseSchema })),
  /** Present in a CapturedStructure, whose other members merge those of its rooms. */
  rooms: defineList(z.unknown()),
});

export type RoomPlanSurface = z.output<typeof surfaceSchema>;
export type RoomPlanObject = z.output<typeof objectSchema>;
export type RoomPlanRoom = z.output<typeof capturedRoomSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text.trim());
  } catch (error) {
    throw new ScanError('invalidFormat', `The RoomPlan export is not JSON: ${String(error)}`);
  }
}

/** Apple does not document the JSON layout, so only the members in use are validated. */
export function validateRoomPlan(json: unknown): RoomPlanRoom {
  const result = capturedRoomSchema.safeParse(typeof json === 'string' ? parseJson(json) : json);
  if (!result.success) {
    throw new ScanError('invalidFormat', `The JSON is not a CapturedRoom: ${z.prettifyError(result.error)}`);
  }
  const roomCount = result.data.rooms.length;
  if (roomCount > 1) {
    throw new ScanError('multipleRooms', `The CapturedStructure has ${roomCount} rooms; parse each entry of "rooms".`);
  }
  return result.data;
}
