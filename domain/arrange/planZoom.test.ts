import { convertToPlanPoint } from './planShape';
import { getMaxScale, panViewport, zoomViewport } from './planZoom';

const viewport = { scale: 10, offset: { x: 0, y: 0 } };
const screenCenter = { x: 200, y: 200 };
const limits = { minScale: 10, maxScale: 100, bounds: { minX: 0, minY: 0, maxX: 40, maxY: 40 }, screenCenter };

test('a zoom keeps the point between the fingers in place', () => {
  const focalPoint = { x: 100, y: 300 };
  expect(convertToPlanPoint(zoomViewport(viewport, 2, focalPoint, limits), focalPoint)).toEqual({ x: 10, y: 30 });
});

test.each([
  [0.1, 10],
  [50, 100],
])('a zoom by %d stops at the scale %d', (factor, expectedScale) => {
  expect(zoomViewport(viewport, factor, screenCenter, limits).scale).toBe(expectedScale);
});

test('a pan stops when the edge of the floor reaches the middle of the screen', () => {
  const panned = panViewport(viewport, { x: 900, y: -50 }, limits);
  expect(convertToPlanPoint(panned, screenCenter)).toEqual({ x: 0, y: 25 });
});

test('the largest room limits the scale', () => {
  expect(getMaxScale([{ widthM: 4, lengthM: 40 }])).toBe(30);
});
