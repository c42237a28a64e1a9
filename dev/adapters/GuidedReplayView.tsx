import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { CaptureViewProps } from '@/adapters/roomScanner';
import { SAMPLE_LIVING_ROOM } from '@/demo/scan/sampleCaptures';
import { EYE_HEIGHT_M, SampleRoomPicture } from '@/demo/scan/SampleRoomPicture';
import { getDirectionDegrees, getDistance, getMidpoint, subtractPoints, type Point } from '@/domain/geometry';
import { EMPTY_CAPTURE } from '@/domain/scan/capture';

const { capture, viewpoint } = SAMPLE_LIVING_ROOM;

/** The corners, one point on the ceiling's edge, then two opposite corners of each opening. */
const TARGETS: (Point & { heightM: number })[] = [
  ...capture.walls.map(({ start }) => ({ ...start, heightM: 1.2 })),
  ...capture.walls.slice(0, 1).map(({ start, end }) => ({ ...getMidpoint(start, end), heightM: capture.heightM ?? 0 })),
  ...capture.openings.flatMap(({ start, end, sillHeightM, heightM }) => [
    { ...start, heightM: sillHeightM },
    { ...end, heightM: sillHeightM + heightM },
  ]),
];

/** Stands in for ARCore. A press on the picture turns the camera to the next point that a resident would mark. */
export function GuidedReplayView({ onAim }: CaptureViewProps): ReactElement {
  const [pressCount, setPressCount] = useState(0);
  const target = TARGETS[pressCount % TARGETS.length] ?? { ...viewpoint, heightM: 0 };
  const offset = subtractPoints(target, viewpoint);
  const riseM = target.heightM - EYE_HEIGHT_M;

  const reportAim = useEffectEvent(() =>
    onAim?.({
      origin: { x: viewpoint.x, y: EYE_HEIGHT_M, z: viewpoint.y },
      direction: { x: offset.x, y: riseM, z: offset.y },
      hit: { x: target.x, y: target.heightM, z: target.y },
      floorElevationM: 0,
    }),
  );
  useEffect(() => reportAim(), [pressCount]);

  return (
    <Pressable
      role="button"
      aria-label="Aim at the next point"
      style={StyleSheet.absoluteFill}
      onPress={() => setPressCount(pressCount + 1)}
    >
      <SampleRoomPicture
        sample={SAMPLE_LIVING_ROOM}
        detected={EMPTY_CAPTURE}
        yawDeg={getDirectionDegrees(offset)}
        pitchDeg={getDirectionDegrees({ x: getDistance(target, viewpoint), y: riseM })}
      />
    </Pressable>
  );
}
