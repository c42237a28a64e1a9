import { SAMPLE_LIVING_ROOM } from '@/demo/scan/sampleCaptures';

import { buildScannedRoom } from './buildScannedRoom';
import { EMPTY_CAPTURE } from './capture';
import { NEW_SCAN_SESSION, reduceScanSession } from './scanSession';

const { capture } = SAMPLE_LIVING_ROOM;
const snapshotReceived = { type: 'snapshotReceived', capture };
const built = { type: 'built', scanned: buildScannedRoom(capture) };
const interrupted = { type: 'failed', failure: 'interrupted' };
const saved = {
  type: 'saved',
  room: { id: 'room' },
  walk: { origin: { x: 0, y: 0, rotationDeg: 0 }, roomIds: ['room'] },
};
const reduceEvents = (...events) => events.reduce(reduceScanSession, NEW_SCAN_SESSION);

test('the caption names what the last snapshot added', () => {
  const withoutDoor = { ...capture, openings: capture.openings.filter(({ kind }) => kind !== 'door') };
  expect(reduceEvents({ ...snapshotReceived, capture: withoutDoor }, snapshotReceived).caption).toBe('Door detected');
});

test('an interruption discards the capture', () => {
  expect(reduceEvents(snapshotReceived, interrupted).capture).toBe(EMPTY_CAPTURE);
});

test('a room that is built after an interruption is dropped', () => {
  expect(reduceEvents(snapshotReceived, { type: 'buildStarted' }, interrupted, built).phase.name).toBe('failed');
});

test('an interruption during the review keeps the finished room', () => {
  expect(reduceEvents(built, interrupted).phase.name).toBe('review');
});

test('a room refused after RoomPlan built it cannot be continued', () => {
  expect(reduceEvents({ type: 'buildStarted' }, { type: 'refused', code: 'incomplete' }).phase.canContinue).toBe(false);
});

test('the next room continues the walk', () => {
  expect(reduceEvents(built, saved, { type: 'restarted' }).walk).toBe(saved.walk);
});

test('the next room starts a new walk after an interruption', () => {
  expect(reduceEvents(built, interrupted, saved, { type: 'restarted' }).walk).toBeNull();
});
