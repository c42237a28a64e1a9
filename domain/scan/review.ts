import { getRoomArea, getRoomPolygon, type RoomShape } from '@/domain/geometry';
import { roundToDecimals } from '@/domain/numbers';
import { getRoundedArea } from '@/domain/rooms/measurements';
import { setOpeningCounts } from '@/domain/rooms/openings';
import { resizeRoom } from '@/domain/rooms/resize';
import type { RoomInput } from '@/domain/rooms/roomForm';
import type { RecordFields } from '@/types/records';

import type { ScannedRoom } from './capture';
import type { DetectedFurniture, DetectedItem } from './detectedItems';
import { getApplianceName } from './names';

type RoomFields = RecordFields<'room'>;

/** The initial values of the review form. */
export function getMeasuredInput(scanned: ScannedRoom, { name, floor }: Pick<RoomInput, 'name' | 'floor'>): RoomInput {
  const windowCount = scanned.openings.filter(({ kind }) => kind === 'window').length;
  return {
    name,
    floor,
    widthM: roundToDecimals(scanned.widthM, 2),
    lengthM: roundToDecimals(scanned.lengthM, 2),
    heightM: scanned.heightM && roundToDecimals(scanned.heightM, 2),
    windowCount,
    doorCount: scanned.openings.length - windowCount,
  };
}

/** The form shows centimetres. A value that the resident left alone keeps its measured millimetres. */
function chooseDimension(measuredM: number, enteredM: number): number {
  return roundToDecimals(measuredM, 2) === enteredM ? measuredM : enteredM;
}

/** The area that `applyReview` gives for these sizes, before rounding. */
export function getReviewedArea(scanned: ScannedRoom, widthM: number, lengthM: number): number {
  const widthRatio = chooseDimension(scanned.widthM, widthM) / scanned.widthM;
  const lengthRatio = chooseDimension(scanned.lengthM, lengthM) / scanned.lengthM;
  return getRoomArea(scanned) * widthRatio * lengthRatio;
}

function isRectangle({ widthM, lengthM, floorPolygon }: ScannedRoom): boolean {
  const corners = getRoomPolygon({ widthM, lengthM });
  return floorPolygon.every(({ x, y }, index) => x === corners[index]?.x && y === corners[index].y);
}

/** The room as the resident confirmed it, still at its position in the AR session. */
export function applyReview(scanned: ScannedRoom, input: RoomInput, createId: () => string): RoomFields {
  const measured = {
    widthM: scanned.widthM,
    lengthM: scanned.lengthM,
    floorPolygon: isRectangle(scanned) ? null : scanned.floorPolygon,
    innerWalls: scanned.innerWalls.length > 0 ? scanned.innerWalls : null,
    openings: [...scanned.openings, ...scanned.passages].map((opening) => ({ ...opening, id: createId() })),
  };
  const size = {
    widthM: chooseDimension(scanned.widthM, input.widthM),
    lengthM: chooseDimension(scanned.lengthM, input.lengthM),
  };
  const isResized = size.widthM !== scanned.widthM || size.lengthM !== scanned.lengthM;
  const shape = isResized ? resizeRoom(measured, size) : measured;
  const room: RoomFields = {
    ...shape,
    name: input.name,
    floor: input.floor,
    heightM: input.heightM,
    areaM2: getRoundedArea(shape),
    source: 'scan',
    meshFile: null,
    x: scanned.x,
    y: scanned.y,
    rotationDeg: scanned.rotationDeg,
  };
  return {
    ...room,
    openings: setOpeningCounts(room, [], { window: input.windowCount, door: input.doorCount }, createId),
  };
}

/** The detected furniture, moved in proportion to any corrected size. */
export function scaleDetectedFurniture(
  items: readonly DetectedItem[],
  scanned: RoomShape,
  room: RoomShape,
): DetectedFurniture[] {
  return items
    .flatMap(({ furniture }) => furniture ?? [])
    .map((item) => ({
      ...item,
      x: (item.x * room.widthM) / scanned.widthM,
      y: (item.y * room.lengthM) / scanned.lengthM,
    }));
}

/** Leaves out one detected piece for each that the room already has, so that a rescan offers no duplicates. */
export function omitKnownItems(
  items: readonly DetectedItem[],
  furnitureKinds: readonly string[],
  applianceNames: readonly string[],
): DetectedItem[] {
  const unmatchedKinds = [...furnitureKinds];
  const unmatchedNames = applianceNames.map((name) => name.toLowerCase());
  const takeMatch = (values: string[], value: string): boolean => {
    const index = values.indexOf(value);
    if (index >= 0) values.splice(index, 1);
    return index >= 0;
  };
  return items
    .map(({ furniture, appliance }) => ({
      furniture: furniture && takeMatch(unmatchedKinds, furniture.kind) ? null : furniture,
      appliance: appliance && takeMatch(unmatchedNames, getApplianceName(appliance).toLowerCase()) ? null : appliance,
    }))
    .filter(({ furniture, appliance }) => furniture ?? appliance);
}
