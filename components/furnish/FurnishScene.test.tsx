import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createProjection } from '@/domain/scene/camera';
import { buildStructure } from '@/domain/scene/structure';
import { useFurnishEditor } from '@/hooks/furnish/useFurnishEditor';
import { useRecords } from '@/hooks/records';
import { HomeDatabaseContext } from '@/hooks/records/useHomeDatabase';
import { useRecordInvalidation } from '@/hooks/records/useRecordInvalidation';
import { AdaptersContext } from '@/hooks/useAdapters';
import { createCameraController } from '@/stores/cameraController';
import { buildFields } from '@/test/support/recordFactories';
import { createTestDatabase } from '@/test/support/testDatabase';

import { FurnishScene } from './FurnishScene';

// An unfocused screen mounts no canvas, which Jest has no GL context for.
jest.mock('expo-router', () => ({ useIsFocused: () => false }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@/domain/scene/structure', () => ({
  buildStructure: jest.fn(jest.requireActual('@/domain/scene/structure').buildStructure),
}));

const MOVE_COUNT = 60;
const viewport = { width: 393, height: 852 };
const adapters = { haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playError: jest.fn() } };

function Workspace({ database, room, camera }) {
  useRecordInvalidation(database);
  const editor = useFurnishEditor({ room, floorRooms: [room], selectRoom: jest.fn() });
  const { data: furniture } = useRecords('furnitureItem');
  const selectedItem = furniture?.find(({ id }) => id === editor.selectedItemId);
  const content = { room, furniture, selectedItem, camera, editor, insets: { top: 100, bottom: 200 } };
  return furniture && <FurnishScene {...content} accessibilityLabel={`Table at ${furniture[0].x.toFixed(1)}`} />;
}

/** Renders a room with one table at (2, 2), and puts a finger on the table. */
async function startDrag() {
  const database = await createTestDatabase();
  const room = await database.repositories.room.create(buildFields('room', { widthM: 6, lengthM: 4 }));
  await database.repositories.furnitureItem.create({
    roomId: room.id,
    kind: 'table',
    widthM: 1,
    depthM: 1,
    x: 2,
    y: 2,
    rotationDeg: 0,
  });
  const [camera, onRender, onWrite] = [createCameraController(), jest.fn(), jest.fn()];
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity }, mutations: { gcTime: Infinity } },
  });
  database.subscribe(onWrite);
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <AdaptersContext value={adapters}>
          <HomeDatabaseContext value={database}>
            <Profiler id="workspace" onRender={onRender}>
              <Workspace database={database} room={room} camera={camera} />
            </Profiler>
          </HomeDatabaseContext>
        </AdaptersContext>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  fireEvent(await screen.findByLabelText('Table at 2.0', {}, { timeout: 60_000 }), 'layout', {
    nativeEvent: { layout: viewport },
  });

  const sendTouch = (handlerName, x) =>
    act(async () => {
      const point = createProjection(camera.getView().pose, viewport)({ x, y: 2, height: 0.375 });
      getByGestureTestId('furnish-drag').handlers[handlerName]({ ...point, changeX: 1, changeY: 0 });
    });
  await sendTouch('onBegin', 2);
  await sendTouch('onStart', 2);

  return {
    onRender,
    onWrite,
    getSavedItem: async () => (await database.repositories.furnitureItem.list())[0],
    async moveFinger(endX) {
      for (let step = 1; step <= MOVE_COUNT; step += 1)
        await sendTouch('onChange', 2 + ((endX - 2) * step) / MOVE_COUNT);
    },
    async liftFinger(expectedX) {
      await sendTouch('onEnd', 0);
      await waitFor(() => screen.getByLabelText(`Table at ${expectedX}`), { timeout: 60_000 });
    },
  };
}

test('a drag causes no React render per frame', async () => {
  const { onRender, moveFinger } = await startDrag();
  onRender.mockClear();
  await moveFinger(4);
  expect(onRender).not.toHaveBeenCalled();
});

test('a drag writes to the database once, when it ends', async () => {
  const { onWrite, moveFinger, liftFinger } = await startDrag();
  await moveFinger(4);
  expect(onWrite).not.toHaveBeenCalled();
  await liftFinger('4.0');
  expect(onWrite).toHaveBeenCalledTimes(1);
});

test('moving one item rebuilds no walls', async () => {
  buildStructure.mockClear();
  const { moveFinger, liftFinger } = await startDrag();
  await moveFinger(9);
  await liftFinger('5.4');
  expect(buildStructure).toHaveBeenCalledTimes(1);
});

/** Drags the table to a wall, which selects it, and then moves two fingers through each [degrees, scale]. */
async function moveTwoFingers(steps) {
  const scene = await startDrag();
  await scene.moveFinger(9);
  await scene.liftFinger('5.4');
  scene.onRender.mockClear();
  const sendEvent = (testId, handlerName, event) =>
    act(async () => getByGestureTestId(testId).handlers[handlerName](event, true));
  await sendEvent('two-finger-turn', 'onBegin');
  for (const [degrees, scale] of steps) {
    await sendEvent('two-finger-zoom', 'onChange', { scale, scaleChange: 1 });
    await sendEvent('two-finger-turn', 'onUpdate', { rotation: (degrees * Math.PI) / 180 });
  }
  return { ...scene, liftFingers: () => sendEvent('two-finger-turn', 'onEnd') };
}

test('a twist turns the item in steps of 15° and keeps it off the wall', async () => {
  const { getSavedItem, liftFingers } = await moveTwoFingers([
    [20, 1],
    [48, 1.3],
  ]);
  await liftFingers();
  await screen.findByLabelText('Table at 5.2', {}, { timeout: 60_000 });
  expect(await getSavedItem()).toMatchObject({ rotationDeg: 45 });
});

test('a twist causes no React render per frame', async () => {
  const { onRender } = await moveTwoFingers(Array.from({ length: MOVE_COUNT }, (_, degrees) => [degrees, 1]));
  expect(onRender).not.toHaveBeenCalled();
});

test('a pinch that also twists leaves the item as it is', async () => {
  const { getSavedItem, liftFingers } = await moveTwoFingers([
    [9, 1.3],
    [25, 2],
  ]);
  await liftFingers();
  expect(await getSavedItem()).toMatchObject({ rotationDeg: 0 });
});
