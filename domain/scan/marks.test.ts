import { buildScannedRoom } from './buildScannedRoom';
import { addMark, closeOutline, convertMarksToCapture, EMPTY_MARKS } from './marks';

const ORIGIN = { x: 1.5, y: 0, z: 2 };
const FLOOR_ELEVATION_M = -1.4;

function aimAt(x, z, heightM = 1) {
  const hit = { x, y: FLOOR_ELEVATION_M + heightM, z };
  const direction = { x: hit.x - ORIGIN.x, y: hit.y - ORIGIN.y, z: hit.z - ORIGIN.z };
  return { origin: ORIGIN, direction, hit, floorElevationM: FLOOR_ELEVATION_M };
}

const markAll = (marks, aims) => aims.reduce((current, aim) => addMark(current, aim).marks, marks);
const fourCorners = markAll(EMPTY_MARKS, [aimAt(0, 0), aimAt(3, 0, 2), aimAt(3, 4, 0), aimAt(0, 4)]);
const closedRoom = closeOutline(fourCorners).marks;
const startOpening = (kind) => ({ ...closedRoom, step: { name: 'openingStart', kind } });

test('corners marked at any height give the size of the room', () => {
  expect(buildScannedRoom(convertMarksToCapture(closedRoom))).toMatchObject({
    widthM: 3,
    lengthM: 4,
    areaM2: 12,
    heightM: null,
  });
});

test('marking the first corner again closes the outline', () => {
  expect(addMark(fourCorners, aimAt(0.05, 0.05))).toEqual({ marks: closedRoom });
});

test('a mark on the edge of the ceiling gives the height', () => {
  expect(addMark(closedRoom, aimAt(1, 0, 2.6)).marks.heightM).toBeCloseTo(2.6);
});

test('a window is measured on the wall although depth passes through its glass', () => {
  const aims = [aimAt(3, 1, 0.9), aimAt(3, 2.2, 2.1)].map((aim) => ({ ...aim, hit: { x: 20, y: 0, z: 0 } }));
  const room = buildScannedRoom(convertMarksToCapture(markAll(startOpening('window'), aims)));
  expect(room.openings).toMatchObject([{ kind: 'window', widthM: 1.2, heightM: 1.2, sillHeightM: 0.9 }]);
});

test('a door reaches the floor wherever its first mark is', () => {
  const { openings } = markAll(startOpening('door'), [aimAt(1, 4, 0.4), aimAt(1.8, 4, 2)]);
  expect(openings).toMatchObject([{ sillHeightM: 0, heightM: expect.closeTo(2) }]);
});

test.each([
  ['noSurface', () => addMark(EMPTY_MARKS, null)],
  ['cornerTooClose', () => addMark(fourCorners, aimAt(0, 3.9))],
  ['wallsCross', () => addMark(fourCorners, aimAt(2, -1))],
  ['wallsCross', () => closeOutline(markAll(EMPTY_MARKS, [aimAt(0, 0), aimAt(3, 0), aimAt(0, 4), aimAt(3, 4)]))],
  ['tooFewCorners', () => closeOutline(markAll(EMPTY_MARKS, [aimAt(0, 0), aimAt(3, 0)]))],
  ['noFloor', () => addMark(closedRoom, { ...aimAt(1, 0, 2.6), floorElevationM: undefined })],
  ['noWall', () => addMark(closedRoom, aimAt(ORIGIN.x, ORIGIN.z, 2.6))],
  ['ceilingTooLow', () => addMark(closedRoom, aimAt(1, 0, 1))],
  ['differentWall', () => addMark(markAll(startOpening('window'), [aimAt(1, 0)]), aimAt(3, 1, 2))],
  ['openingTooSmall', () => addMark(markAll(startOpening('window'), [aimAt(1, 0)]), aimAt(2, 0))],
])('an unusable mark is refused with %s', (refusal, mark) => {
  expect(mark()).toEqual({ refusal });
});
