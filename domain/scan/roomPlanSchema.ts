import { z } from 'zod';

import { ScanError } from './capture';

/** Swift encodes an enum case as an object with one key, unless the enum has a raw value. */
const enumCaseSchema = z.union([
  z.string(),
  z.record(z.string(), z.unknown()).transform((value) => Object.keys(value)[0] ?? ''),
]);

/** Far beyond any room, and small enough that no product of coordinates overflows. */
const MAX_COORDINATE_M = 1e6;
const AFFINE_TOLERANCE = 0.001;

const coordinateSchema = z.number().min(-MAX_COORDINATE_M).max(MAX_COORDINATE_M);
const vectorSchema = z.tuple([coordinateSchema, coordinateSchema, coordinateSchema]);

/** A row-major matrix fails this test, because its translation is in these elements. */
function isAffine(transform: number[]): boolean {
  return [3, 7, 11].every((index) => Math.abs(transform[index] ?? 0) < AFFINE_TOLERANCE);
}

/** A column-major 4 × 4 matrix, flat or as four columns. */
const transformSchema = z
  .array(z.union([z.number(), z.array(z.number())]))
  .transform((values) => values.flat())
  .pipe(z.array(coordinateSchema).length(16).refine(isAffine, 'Expected a column-major affine matrix'));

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
});

const capturedStructureSchema = z.object({ rooms: z.array(z.unknown()).min(1) });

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
  const value = typeof json === 'string' ? parseJson(json) : json;
  const rooms = capturedStructureSchema.safeParse(value).data?.rooms ?? [value];
  if (rooms.length > 1) {
    throw new ScanError(
      'multipleRooms',
      `The CapturedStructure has ${rooms.length} rooms; parse each entry of "rooms".`,
    );
  }
  const result = capturedRoomSchema.safeParse(rooms[0]);
  if (!result.success) {
    throw new ScanError('invalidFormat', `The JSON is not a CapturedRoom: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}
