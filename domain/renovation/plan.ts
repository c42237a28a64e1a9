import { getRoomArea, getSpanLength } from '@/domain/geometry';
import type { SceneRoom } from '@/domain/scene/types';
import { layOutWalls, type WallRun } from '@/domain/scene/wallLayout';
import type { RenovationIdea } from '@/types/records';

import { planBathroom, type Fitting } from './bathroomPlan';
import { planKitchen, type KitchenPlan } from './kitchenPlan';

export type RenovationKind = RenovationIdea['kind'];

export const RENOVATION_KINDS = ['insulation', 'kitchen', 'bathroom', 'windows'] as const satisfies RenovationKind[];

/** `areaM2` is what the cost depends on: net outer wall, floor, floor and glazing respectively. */
export type RenovationPlan = { areaM2: number } & (
  | { kind: 'insulation'; runs: WallRun[] }
  | { kind: 'kitchen'; kitchen: KitchenPlan }
  | { kind: 'bathroom'; fittings: Fitting[] }
  | { kind: 'windows'; windowAreasM2: number[]; runs: WallRun[] }
);

/** A shorter part of a wall is its end beside a neighbour. A whole wall, such as an edge of a curve, may be shorter. */
const MINIMUM_OUTER_RUN_M = 0.35;

export function isOuterRun(run: WallRun): boolean {
  return run.behind === 'outdoors' && getSpanLength(run) >= Math.min(MINIMUM_OUTER_RUN_M, run.wall.lengthM);
}

function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getNetArea(run: WallRun): number {
  const openingAreas = run.openings.map(
    (opening) => getSpanLength(opening) * Math.max(0, Math.min(opening.topM, run.heightM) - opening.bottomM),
  );
  return getSpanLength(run) * run.heightM - sumNumbers(openingAreas);
}

/** Fits a renovation to `room`. Null when the room lacks what it needs: an outer wall, a window or the space. */
export function planRenovation(
  kind: RenovationKind,
  room: SceneRoom,
  neighborRooms: readonly SceneRoom[],
): RenovationPlan | null {
  switch (kind) {
    case 'insulation': {
      const runs = layOutWalls([room], neighborRooms).filter(isOuterRun);
      return runs.length > 0 ? { kind, runs, areaM2: sumNumbers(runs.map(getNetArea)) } : null;
    }
    case 'kitchen': {
      const kitchen = planKitchen(room, neighborRooms);
      return kitchen && { kind, kitchen, areaM2: getRoomArea(room) };
    }
    case 'bathroom': {
      const fittings = planBathroom(room, neighborRooms);
      return fittings && { kind, fittings, areaM2: getRoomArea(room) };
    }
    case 'windows': {
      const windowAreasM2 = room.openings
        .filter((opening) => opening.kind === 'window')
        .map(({ widthM, heightM }) => widthM * heightM);
      const runs = layOutWalls([room], neighborRooms).filter((run) =>
        run.openings.some((opening) => opening.kind === 'window'),
      );
      return windowAreasM2.length > 0 ? { kind, windowAreasM2, runs, areaM2: sumNumbers(windowAreasM2) } : null;
    }
  }
}

/** The idea that suits a room's name, to show first. */
export function suggestRenovationKind(roomName: string): RenovationKind {
  if (/kitchen/i.test(roomName)) return 'kitchen';
  return /bath|shower|toilet|en.?suite/i.test(roomName) ? 'bathroom' : 'insulation';
}
