import { Euler, Vector3 } from 'three';

import { computeAim } from './aim';

const createVector = (x, y, z) => new Vector3(x, y, z);
const matchVector = (x, y, z) => ({ x: expect.closeTo(x), y: expect.closeTo(y), z: expect.closeTo(z) });

function createPose(position, rotation = new Euler()) {
  return {
    position,
    xAxis: createVector(1, 0, 0).applyEuler(rotation),
    yAxis: createVector(0, 1, 0).applyEuler(rotation),
    zAxis: createVector(0, 0, 1).applyEuler(rotation),
  };
}

function createFrame(overrides = {}) {
  const pose = createPose(createVector(0, 0, 0));
  return { anchor: pose, camera: pose, depthHits: [], planeHits: [], upwardPlaneCenters: [], ...overrides };
}

function getFloorElevation(planeElevationsM, cameraElevationM = 0) {
  const camera = createPose(createVector(0, cameraElevationM, 0));
  const upwardPlaneCenters = planeElevationsM.map((elevationM) => createVector(1, elevationM, 1));
  return computeAim(createFrame({ camera, upwardPlaneCenters })).floorElevationM;
}

test('the ray follows the negative z axis of the camera', () => {
  const camera = createPose(createVector(1, 0.2, 3), new Euler(0, Math.PI / 2, 0));
  expect(computeAim(createFrame({ camera }))).toMatchObject({
    origin: matchVector(1, 0.2, 3),
    direction: matchVector(-1, 0, 0),
  });
});

test('a shift and a rotation of the world coordinates do not change the aim', () => {
  const rotation = new Euler(0.1, 0.7, -0.05);
  const convertToWorld = (x, y, z) =>
    createVector(x, y, z)
      .applyEuler(rotation)
      .add(createVector(4, -1, 2));
  const frame = createFrame({
    anchor: createPose(convertToWorld(0, 0, 0), rotation),
    camera: createPose(convertToWorld(1, 0.1, 0), rotation),
    depthHits: [convertToWorld(1, 0.1, -2)],
    upwardPlaneCenters: [convertToWorld(3, -1.4, 3)],
  });
  expect(computeAim(frame)).toEqual({
    origin: matchVector(1, 0.1, 0),
    direction: matchVector(0, 0, -1),
    hit: matchVector(1, 0.1, -2),
    floorElevationM: expect.closeTo(-1.4),
  });
});

test('a depth hit takes precedence over a nearer plane hit', () => {
  const frame = createFrame({ depthHits: [createVector(0, 0, -2.4)], planeHits: [createVector(0, 0, -2)] });
  expect(computeAim(frame).hit).toEqual(matchVector(0, 0, -2.4));
});

test('without a depth hit the nearest plane hit is used', () => {
  const frame = createFrame({ planeHits: [createVector(0, 0, -2), createVector(0, 0, -5)] });
  expect(computeAim(frame).hit).toEqual(matchVector(0, 0, -2));
});

test('a ray that meets no surface has no hit', () => {
  expect(computeAim(createFrame()).hit).toBeUndefined();
});

test('the floor is the plane below the table', () => {
  expect(getFloorElevation([-0.65, -1.4])).toBeCloseTo(-1.4);
});

test('the floor of a lower storey is ignored', () => {
  expect(getFloorElevation([-1.4, 1.3], 2.7)).toBeCloseTo(1.3);
});

test('a plane above the camera is no floor', () => {
  expect(getFloorElevation([1.3])).toBeUndefined();
});
