import { FURNITURE_CATALOG } from '@/domain/furniture/catalog';
import { findWallPosition, getOpeningZones, isFootprintFree } from '@/domain/furniture/freeSpace';
import type { Footprint } from '@/domain/furniture/placement';
import { convertToFloorPoint } from '@/domain/geometry';
import type { SceneRoom } from '@/domain/scene/types';

export type FittingKind = 'bath' | 'shower' | 'toilet' | 'basin';

export interface Fitting extends Footprint {
  kind: FittingKind;
}

/** From the fullest suite to a cloakroom. The first one that fits is used. */
const SUITES: FittingKind[][] = [
  ['shower', 'bath', 'basin', 'toilet'],
  ['bath', 'basin', 'toilet'],
  ['shower', 'basin', 'toilet'],
  ['toilet', 'basin'],
];
const SIDE_CLEARANCE_M = 0.12;
const FRONT_CLEARANCE_M = 0.5;

/** The fitting with the floor that its use needs in front, and `sideM` on each side. */
function addClearance(fitting: Fitting, sideM: number): Footprint {
  const frontM = fitting.kind === 'bath' ? SIDE_CLEARANCE_M : FRONT_CLEARANCE_M;
  const center = convertToFloorPoint(fitting, { x: 0, y: frontM / 2 });
  return { ...fitting, ...center, widthM: fitting.widthM + 2 * sideM, depthM: fitting.depthM + frontM };
}

function placeSuite(
  kinds: readonly FittingKind[],
  room: SceneRoom,
  neighborRooms: readonly SceneRoom[],
): Fitting[] | null {
  const fittings: Fitting[] = [];
  for (const kind of kinds) {
    const entry = FURNITURE_CATALOG[kind];
    const obstacles = [
      ...getOpeningZones(room, neighborRooms, entry.heightM),
      ...fittings.map((fitting) => addClearance(fitting, SIDE_CLEARANCE_M)),
    ];
    const footprint = findWallPosition(entry, room, obstacles, 'corner', (candidate) =>
      isFootprintFree(addClearance({ ...candidate, kind }, 0), room, fittings),
    );
    if (!footprint) return null;
    fittings.push({ ...footprint, kind });
  }
  return fittings;
}

/** Fittings against the walls, clear of doors and of each other. Null when not even a toilet and a basin fit. */
export function planBathroom(room: SceneRoom, neighborRooms: readonly SceneRoom[]): Fitting[] | null {
  for (const suite of SUITES) {
    const fittings = placeSuite(suite, room, neighborRooms);
    if (fittings) return fittings;
  }
  return null;
}
