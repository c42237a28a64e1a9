import { buildSceneRoom } from '@/test/support/sceneFactories';

import { createItemDragController } from './itemDragController';

const sofa = { id: 'sofa', roomId: 'room', kind: 'sofa', widthM: 2.2, depthM: 0.9, x: 2, y: 0.6, rotationDeg: 0 };

function startDrag(room) {
  const drag = createItemDragController();
  drag.grab(sofa, room, () => ({ x: 2.5, y: 0.6 }));
  drag.start();
  return drag;
}

test('an item keeps its offset from the finger', () => {
  const drag = startDrag(buildSceneRoom());
  drag.moveTo(() => ({ x: 2.5, y: 2 }));
  expect(drag.finish()).toMatchObject({ x: expect.closeTo(2), y: expect.closeTo(2) });
});

test('a twist snaps to 15 degrees and moves the item off the wall', () => {
  const drag = startDrag(buildSceneRoom());
  drag.rotateBy(-86);
  expect(drag.finish()).toMatchObject({ rotationDeg: 270, y: expect.closeTo(1.17) });
});

test('a twist that cannot fit is ignored', () => {
  const drag = startDrag(buildSceneRoom({ lengthM: 1.2 }));
  drag.rotateBy(90);
  expect(drag.finish()).toEqual(sofa);
});
