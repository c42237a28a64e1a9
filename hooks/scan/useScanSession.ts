import { useCallback, useEffect, useReducer, type Dispatch, type RefObject } from 'react';
import { AppState } from 'react-native';

import type { CaptureHandle, RoomScanner } from '@/adapters/roomScanner';
import { assertReadyToFinish, buildScannedRoom } from '@/domain/scan/buildScannedRoom';
import { ScanError } from '@/domain/scan/capture';
import { parseRoomPlan, readRoomPlanCapture } from '@/domain/scan/parseRoomPlan';
import { NEW_SCAN_SESSION, reduceScanSession, type ScanEvent, type ScanSession } from '@/domain/scan/scanSession';

export interface ScanController {
  session: ScanSession;
  dispatch: Dispatch<ScanEvent>;
  receiveSnapshot: (json: string) => void;
  finishRoom: () => void;
  /** Discards the current room, if any, and captures another. */
  restartRoom: () => void;
}

function getErrorEvent(error: unknown): ScanEvent {
  return error instanceof ScanError ? { type: 'refused', code: error.code } : { type: 'failed', failure: 'unknown' };
}

/** Holds a scan in memory only, so an interruption leaves nothing behind. */
export function useScanSession({ method }: RoomScanner, captureRef: RefObject<CaptureHandle | null>): ScanController {
  const [session, dispatch] = useReducer(reduceScanSession, NEW_SCAN_SESSION);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') dispatch({ type: 'failed', failure: 'interrupted' });
    });
    return () => subscription.remove();
  }, []);

  const receiveSnapshot = useCallback((json: string) => {
    try {
      dispatch({ type: 'snapshotReceived', capture: readRoomPlanCapture(json) });
    } catch {
      dispatch({ type: 'failed', failure: 'unknown' });
    }
  }, []);

  async function buildRoom(): Promise<void> {
    if (method !== 'automatic') return dispatch({ type: 'built', scanned: buildScannedRoom(session.capture) });
    // Checking the live capture first lets the resident continue an incomplete one.
    assertReadyToFinish(session.capture);
    dispatch({ type: 'buildStarted' });
    dispatch({ type: 'built', scanned: parseRoomPlan(await captureRef.current?.finishRoom()) });
  }

  return {
    session,
    dispatch,
    receiveSnapshot,
    finishRoom: () => void buildRoom().catch((error) => dispatch(getErrorEvent(error))),
    restartRoom() {
      dispatch({ type: 'restarted' });
      // Without a mounted view there is no handle; a new view starts by itself.
      if (method === 'automatic') captureRef.current?.startRoom().catch((error) => dispatch(getErrorEvent(error)));
    },
  };
}
