import { ApiError } from '@/services/apiClient';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { createSyncService } from './createSyncService';

const EMPTY_PAGE = { changes: [], cursor: '1', epoch: '1', hasMore: false, serverTime: '2027-01-10T12:00:00.000Z' };

let api;
let connectivity;
let database;
let sync;

beforeEach(async () => {
  jest.useFakeTimers();
  api = {
    get: jest.fn(async () => ({ data: EMPTY_PAGE })),
    post: jest.fn(async (_path, { changes }) => ({ data: { results: changes.map(() => ({ status: 'applied' })) } })),
  };
  connectivity = { isConnected: jest.fn(() => true), subscribe: jest.fn(() => jest.fn()) };
  database = await createTestDatabase();
  const files = { removeUnusedFiles: jest.fn(), cacheMissingFiles: jest.fn() };
  sync = createSyncService({
    api,
    database,
    files,
    adapters: { connectivity, appState: { subscribe: () => jest.fn() } },
  });
  await sync.syncNow();
  api.get.mockClear();
});

afterEach(async () => {
  await sync.stop();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const addRoom = () => database.repositories.room.create(buildFields('room'));

test('writes in quick succession share one push', async () => {
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  for (let index = 0; index < 3; index++) await addRoom();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(api.post.mock.calls.map(([, { changes }]) => changes.length)).toEqual([3]);
});

test('requests during a run share one further run', async () => {
  const laterRuns = [];
  api.get.mockImplementationOnce(async () => {
    laterRuns.push(sync.syncNow(), sync.syncNow(), sync.syncNow());
    return { data: EMPTY_PAGE };
  });
  await sync.syncNow();
  await Promise.all(laterRuns);
  expect(api.get).toHaveBeenCalledTimes(2);
});

test.each([
  [0, [500, 1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]],
  [1, [1_000, 2_000, 4_000, 8_000, 16_000, 32_000, 60_000, 60_000]],
])('with jitter %i, the delay after 5xx doubles up to its limit', async (jitter, expectedDelaysMs) => {
  jest.spyOn(Math, 'random').mockReturnValue(jitter);
  const attemptTimesMs = [];
  api.get.mockImplementation(async () => {
    attemptTimesMs.push(Date.now());
    throw new ApiError('response', { status: 503 });
  });
  sync.start();
  await jest.advanceTimersByTimeAsync(200_000);
  const delaysMs = attemptTimesMs.slice(1, 9).map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(delaysMs).toEqual(expectedDelaysMs);
});

test('a 401 is not retried', async () => {
  api.get.mockRejectedValue(new ApiError('response', { status: 401 }));
  sync.start();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(api.get).toHaveBeenCalledTimes(1);
});

test('without a network, a write waits for the reconnection', async () => {
  connectivity.isConnected.mockReturnValue(false);
  sync.start();
  await addRoom();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(sync.getStatus()).toMatchObject({ failure: 'offline', pendingCount: 1 });

  connectivity.isConnected.mockReturnValue(true);
  connectivity.subscribe.mock.calls[0][0](true);
  await jest.advanceTimersByTimeAsync(0);
  expect(sync.getStatus()).toMatchObject({ failure: null, pendingCount: 0 });
});

test('nothing is sent after stop', async () => {
  sync.start();
  await jest.advanceTimersByTimeAsync(0);
  await addRoom();
  await sync.stop();
  await jest.advanceTimersByTimeAsync(200_000);
  expect(api.post).not.toHaveBeenCalled();
});
