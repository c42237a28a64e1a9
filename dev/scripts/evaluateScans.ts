/** Compares `parseRoomPlan` with the expected.json of a directory of RoomPlan exports; see docs/scanning.md. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRoomPlan, ScanError } from '@/domain/scan/parseRoomPlan';

interface Expectation {
  wallCount: number;
  windowCount: number;
  doorCount: number;
  floorAreaM2: number;
  floorBoundingRectangle: { widthM: number; lengthM: number };
}

interface Evaluation {
  file: string;
  result: string;
  isCorrect: boolean;
}

const SIDE_TOLERANCE_M = 0.01;
const AREA_TOLERANCE_M2 = 0.1;
const MIN_COMPLETE_WALL_COUNT = 3;

function evaluateFile(dataDirectory: string, file: string, expected: Expectation): Evaluation {
  const isPartial = expected.wallCount < MIN_COMPLETE_WALL_COUNT;
  try {
    const room = parseRoomPlan(readFileSync(path.join(dataDirectory, file), 'utf8'));
    const windowCount = room.openings.filter(({ kind }) => kind === 'window').length;
    const doorCount = room.openings.length - windowCount;
    const { widthM, lengthM } = expected.floorBoundingRectangle;
    const sideErrorM = Math.max(Math.abs(room.widthM - widthM), Math.abs(room.lengthM - lengthM));
    const areaErrorM2 = Math.abs(room.areaM2 - expected.floorAreaM2);
    return {
      file,
      result: `${windowCount} windows, ${doorCount} doors, side error ${sideErrorM.toFixed(3)} m, area error ${areaErrorM2.toFixed(3)} m²`,
      isCorrect:
        !isPartial &&
        windowCount === expected.windowCount &&
        doorCount === expected.doorCount &&
        sideErrorM <= SIDE_TOLERANCE_M &&
        areaErrorM2 <= AREA_TOLERANCE_M2,
    };
  } catch (error) {
    if (!(error instanceof ScanError)) throw error;
    return { file, result: `${error.code}: ${error.message}`, isCorrect: isPartial && error.code === 'incomplete' };
  }
}

const [dataDirectory] = process.argv.slice(2);
if (!dataDirectory) {
  console.error('Usage: npm run evaluate:scans -- <data directory>');
  process.exit(2);
}

const expectations: Record<string, Expectation> = JSON.parse(
  readFileSync(path.join(dataDirectory, 'expected.json'), 'utf8'),
);
const evaluations = Object.entries(expectations).map(([file, expected]) => evaluateFile(dataDirectory, file, expected));
console.table(evaluations);
process.exitCode = evaluations.every(({ isCorrect }) => isCorrect) ? 0 : 1;
