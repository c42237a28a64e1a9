import { createObject } from '@/demo/scan/syntheticRoom';

import { listDetectedItems } from './detectedItems';

const cabinet = createObject('storage', [1, 1, 0], [1.2, 0.6, 0.9]);
const listKinds = (...objects) =>
  listDetectedItems({ objects, sectionLabels: [] }).map(({ furniture }) => furniture?.kind);

test('a cabinet with a sink is one sink unit', () => {
  expect(listKinds(cabinet, createObject('sink', [1, 1, 0], [0.5, 0.4, 0.2]))).toEqual(['counter']);
});

test('tall storage is a wardrobe', () => {
  expect(listKinds({ ...cabinet, heightM: 2 })).toEqual(['wardrobe']);
});

test('a wall cabinet is not offered', () => {
  expect(listKinds({ ...cabinet, elevationM: 1.4 })).toEqual([]);
});

test('a category from a later iOS version is not offered', () => {
  expect(listKinds({ ...cabinet, category: 'piano' })).toEqual([]);
});
