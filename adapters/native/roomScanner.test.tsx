import { fireEvent, render, screen } from '@testing-library/react-native';

import { nativeRoomScanner } from './roomScanner';

jest.mock('expo-camera', () => ({}));
jest.mock('@/modules/room-scan', () => ({ RoomScanView: 'RoomScanView' }));

function sendFrameEvent(nativeEvent) {
  const onAim = jest.fn();
  render(<nativeRoomScanner.CaptureView onAim={onAim} onCoaching={jest.fn()} onFailure={jest.fn()} />);
  fireEvent(screen.root, 'frame', { nativeEvent });
  return onAim;
}

test('a tracked frame is reported as an aim relative to the anchor', () => {
  const axes = { xAxis: { x: 1, y: 0, z: 0 }, yAxis: { x: 0, y: 1, z: 0 }, zAxis: { x: 0, y: 0, z: 1 } };
  const frame = {
    anchor: { ...axes, position: { x: 1, y: 1, z: 1 } },
    camera: { ...axes, position: { x: 3, y: 2, z: 5 } },
    depthHits: [],
    planeHits: [],
    upwardPlaneCenters: [],
  };
  expect(sendFrameEvent({ frame })).toHaveBeenCalledWith(expect.objectContaining({ origin: { x: 2, y: 1, z: 4 } }));
});

test('paused tracking is reported as a null aim', () => {
  expect(sendFrameEvent({})).toHaveBeenCalledWith(null);
});
