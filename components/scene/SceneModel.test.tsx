import { act, createRoot, extend } from '@react-three/fiber';

import { createProjection, DEFAULT_ANGLES, FIELD_OF_VIEW_DEG } from '@/domain/scene/camera';
import { buildContents } from '@/domain/scene/contents';
import { buildStructure } from '@/domain/scene/structure';
import { createCameraController } from '@/stores/cameraController';
import { buildFurnishedFloor } from '@/test/support/sceneFactories';

import { SceneModel } from './SceneModel';

const viewport = { width: 393, height: 852 };
const roots = [];

/** Mounts the model in a real fiber root whose renderer records the meshes of each frame. Each mesh is one draw call. */
async function renderModel({ rooms, furniture }) {
  const frames = [];
  const renderer = {
    render: (scene, threeCamera) => {
      let drawCallCount = 0;
      scene.traverseVisible((object) => (drawCallCount += object.isMesh ? 1 : 0));
      frames.push({ drawCallCount, threeCamera });
    },
    setSize: jest.fn(),
    setPixelRatio: jest.fn(),
  };
  const camera = createCameraController();
  const request = {
    rooms,
    sceneRooms: rooms,
    viewport,
    insets: { top: 100, bottom: 300 },
    margin: 10,
    angles: DEFAULT_ANGLES,
    isAnimated: true,
  };
  camera.frameRooms(request);
  const root = createRoot({});
  roots.push(root);
  await act(async () => {
    await root.configure({
      gl: renderer,
      frameloop: 'demand',
      dpr: 1,
      size: { ...viewport, top: 0, left: 0 },
      camera: { fov: FIELD_OF_VIEW_DEG, manual: true },
    });
    root.render(
      <SceneModel camera={camera} structure={buildStructure(rooms)} contents={buildContents(rooms, furniture, [])} />,
    );
  });
  jest.advanceTimersByTime(100);
  return { frames, camera, request, root };
}

function countFramesDuring(frames, durationMs) {
  const frameCount = frames.length;
  jest.advanceTimersByTime(durationMs);
  return frames.length - frameCount;
}

beforeAll(() => {
  extend(jest.requireActual('three'));
  jest.useFakeTimers();
  // fiber constructs a THREE.Clock for each root, which three reports as deprecated.
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

afterEach(async () => {
  await act(async () => roots.pop().unmount());
  jest.advanceTimersByTime(1000);
});

test.each([5, 50])('a furnished floor of %d rooms takes at most 40 draw calls', async (roomCount) => {
  const { frames } = await renderModel(buildFurnishedFloor(roomCount));
  expect(frames.at(-1).drawCallCount).toBe(8);
});

test('50 rooms at 50 different rotations take at most 40 draw calls', async () => {
  const { rooms, furniture } = buildFurnishedFloor(50);
  const { frames } = await renderModel({
    rooms: rooms.map((room, index) => ({ ...room, x: index * 15, rotationDeg: index * 7 })),
    furniture: furniture.slice(0, 10),
  });
  expect(frames.at(-1).drawCallCount).toBeLessThanOrEqual(40);
});

test('an idle scene draws no frames', async () => {
  const { frames } = await renderModel(buildFurnishedFloor(2));
  expect(countFramesDuring(frames, 5000)).toBe(0);
});

test('drawing stops after an orbit has changed the cutaway', async () => {
  const { frames, camera } = await renderModel(buildFurnishedFloor(2));
  camera.orbit({ x: 400, y: 0 });
  expect(countFramesDuring(frames, 20_000)).toBeGreaterThan(0);
  expect(countFramesDuring(frames, 5000)).toBe(0);
});

test('a flight draws frames until it arrives, and none afterwards', async () => {
  const { frames, camera, request } = await renderModel(buildFurnishedFloor(2));
  camera.frameRooms({ ...request, rooms: request.rooms.slice(0, 1) });
  expect(countFramesDuring(frames, 1000)).toBeGreaterThan(20);
  expect(countFramesDuring(frames, 5000)).toBe(0);
});

test('a flight without animation arrives in one frame', async () => {
  const { frames, camera, request } = await renderModel(buildFurnishedFloor(2));
  camera.frameRooms({ ...request, rooms: request.rooms.slice(0, 1), isAnimated: false });
  expect(countFramesDuring(frames, 1000)).toBe(1);
});

test('removing the last item draws a frame without it', async () => {
  const floor = buildFurnishedFloor(1);
  const { frames, camera, root } = await renderModel(floor);
  const structure = buildStructure(floor.rooms);
  for (const furniture of [floor.furniture, []]) {
    await act(async () =>
      root.render(
        <SceneModel camera={camera} structure={structure} contents={buildContents(floor.rooms, furniture, [])} />,
      ),
    );
    jest.advanceTimersByTime(100);
  }
  expect(frames.at(-1).drawCallCount).toBe(6);
});

test('labels and touches use the projection that three.js draws with', async () => {
  const { frames, camera } = await renderModel(buildFurnishedFloor(2));
  const { threeCamera } = frames.at(-1);
  threeCamera.updateMatrixWorld();
  const drawn = threeCamera.position.clone().set(1, 2, 6).project(threeCamera);
  expect(createProjection(camera.getView().pose, viewport)({ x: 1, y: 6, height: 2 })).toMatchObject({
    x: expect.closeTo(((drawn.x + 1) / 2) * viewport.width),
    y: expect.closeTo(((1 - drawn.y) / 2) * viewport.height),
  });
});
