import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { CaptureViewProps, RoomScanner } from '@/adapters/roomScanner';
import {
  getDirectionDegrees,
  getMidpoint,
  normalizeDegrees,
  subtractPoints,
  type Point,
  type Segment,
} from '@/domain/geometry';
import type { RoomCapture } from '@/domain/scan/capture';

import { SAMPLE_KITCHEN, SAMPLE_LIVING_ROOM, type SampleCapture } from './sampleCaptures';
import { SampleRoomPicture } from './SampleRoomPicture';
import { encodeRoomPlan } from './syntheticRoom';

const FRAME_INTERVAL_MS = 50;
const TURN_DURATION_MS = 9000;
const FULL_TURN_DEG = 360;
const START_YAW_DEG = 215;
/** Things are detected a little after they have passed the middle of the picture. */
const LOOK_AHEAD_DEG = 20;
const PITCH_DEG = -12;

/** The parts of the sample that the camera has passed after turning by `turnDeg`. */
function getDetectedCapture({ capture, viewpoint }: SampleCapture, turnDeg: number): RoomCapture {
  const isPointSeen = (point: Point): boolean =>
    normalizeDegrees(getDirectionDegrees(subtractPoints(point, viewpoint)) - START_YAW_DEG) <= turnDeg;
  const isSegmentSeen = ({ start, end }: Segment): boolean => isPointSeen(getMidpoint(start, end));
  const walls = capture.walls.filter(isSegmentSeen);
  return {
    ...capture,
    outline: walls.length === capture.walls.length ? capture.outline : null,
    walls,
    openings: capture.openings.filter(isSegmentSeen),
    objects: capture.objects.filter(isPointSeen),
  };
}

interface SampleCaptureViewProps extends CaptureViewProps {
  /** Less than a full turn leaves the capture incomplete. */
  maxTurnDeg?: number;
}

/** Turns once around a sample room and reports what it passes. Each finished room leads to the other sample. */
export function SampleCaptureView({
  ref,
  onSnapshot,
  maxTurnDeg = FULL_TURN_DEG,
}: SampleCaptureViewProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [playback, setPlayback] = useState({ sample: SAMPLE_LIVING_ROOM, isFinished: false });
  const [turnDeg, setTurnDeg] = useState(0);
  const detected = getDetectedCapture(playback.sample, turnDeg);
  const json = encodeRoomPlan(detected);

  useEffect(() => {
    if (playback.isFinished) return undefined;
    const startTimeMs = performance.now();
    const timer = setInterval(() => {
      const elapsedTurnDeg = ((performance.now() - startTimeMs) / TURN_DURATION_MS) * FULL_TURN_DEG;
      setTurnDeg(Math.min(elapsedTurnDeg, maxTurnDeg));
      if (elapsedTurnDeg >= maxTurnDeg) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [playback, maxTurnDeg]);

  const reportSnapshot = useEffectEvent((snapshot: string) => onSnapshot?.(snapshot));
  useEffect(() => reportSnapshot(json), [json]);

  useImperativeHandle(ref, () => ({
    async startRoom() {
      const otherSample = playback.sample === SAMPLE_LIVING_ROOM ? SAMPLE_KITCHEN : SAMPLE_LIVING_ROOM;
      const sample = playback.isFinished ? otherSample : playback.sample;
      setPlayback({ sample, isFinished: false });
      setTurnDeg(0);
    },
    async finishRoom() {
      setPlayback({ ...playback, isFinished: true });
      return json;
    },
  }));

  const yawDeg = START_YAW_DEG + LOOK_AHEAD_DEG + (isMotionReduced ? 0 : turnDeg);
  return <SampleRoomPicture sample={playback.sample} detected={detected} yawDeg={yawDeg} pitchDeg={PITCH_DEG} />;
}

export const sampleScanner: RoomScanner = {
  method: 'automatic',
  isSample: true,
  getReadiness: async () => 'ready',
  requestPermission: async () => undefined,
  requestInstall: async () => undefined,
  CaptureView: SampleCaptureView,
};
