import { t } from '@/i18n';
import type { Room } from '@/types/records';

import { EMPTY_CAPTURE, type RoomCapture, type ScanErrorCode, type ScannedRoom } from './capture';
import { convertMarksToCapture, EMPTY_MARKS, type RoomMarks } from './marks';
import { findNewDetection } from './names';
import type { Walk } from './walk';

export type CaptureFailure = 'interrupted' | 'overheated' | 'sceneTooLarge' | 'trackingLost' | 'cameraBusy' | 'unknown';

export type ScanPhase =
  | { name: 'capturing' }
  | { name: 'building' }
  /** RoomPlan cannot add to a room that it has built, so only a refusal before that can continue. */
  | { name: 'refused'; code: ScanErrorCode; canContinue: boolean }
  | { name: 'review'; scanned: ScannedRoom }
  | { name: 'saved'; room: Room }
  | { name: 'failed'; failure: CaptureFailure };

export interface ScanSession {
  phase: ScanPhase;
  /** Whether the AR session runs. It outlives one room, so that the next has the same coordinate frame. */
  isTracking: boolean;
  capture: RoomCapture;
  /** The states before and including the current one, for Undo. */
  markHistory: RoomMarks[];
  /** What was last detected or marked. */
  caption: string | null;
  walk: Walk | null;
  /** The rooms saved from this AR session. */
  walkRooms: ScannedRoom[];
}

export type ScanEvent =
  | { type: 'snapshotReceived'; capture: RoomCapture }
  | { type: 'marked'; marks: RoomMarks }
  | { type: 'markUndone' }
  | { type: 'buildStarted' }
  | { type: 'built'; scanned: ScannedRoom }
  | { type: 'refused'; code: ScanErrorCode }
  | { type: 'continued' }
  | { type: 'restarted' }
  | { type: 'saved'; room: Room; walk: Walk | null }
  | { type: 'failed'; failure: CaptureFailure };

export const NEW_SCAN_SESSION: ScanSession = {
  phase: { name: 'capturing' },
  isTracking: true,
  capture: EMPTY_CAPTURE,
  markHistory: [],
  caption: null,
  walk: null,
  walkRooms: [],
};

export function getCurrentMarks({ markHistory }: ScanSession): RoomMarks {
  return markHistory.at(-1) ?? EMPTY_MARKS;
}

/** True while leaving would lose measurements. */
export function hasUnsavedScan({ phase, capture, markHistory }: ScanSession): boolean {
  if (phase.name === 'saved' || phase.name === 'failed') return false;
  return phase.name === 'review' || capture.walls.length > 0 || markHistory.length > 0;
}

function describeMark(previous: RoomMarks, next: RoomMarks): string | null {
  const opening = next.openings[previous.openings.length];
  if (opening) return t('scan.captions.added', { name: t(`scan.parts.${opening.kind}`) });
  if (next.heightM !== previous.heightM) return t('scan.captions.ceiling');
  return next.corners.length > previous.corners.length
    ? t('scan.captions.corner', { number: next.corners.length })
    : null;
}

function setMarkHistory(session: ScanSession, markHistory: RoomMarks[], caption: string | null): ScanSession {
  return { ...session, markHistory, caption, capture: convertMarksToCapture(markHistory.at(-1) ?? EMPTY_MARKS) };
}

export function reduceScanSession(session: ScanSession, event: ScanEvent): ScanSession {
  const { phase } = session;
  const isMeasuring = phase.name === 'capturing' || phase.name === 'building';
  switch (event.type) {
    case 'snapshotReceived': {
      if (phase.name !== 'capturing' && phase.name !== 'refused') return session;
      const name = findNewDetection(session.capture, event.capture);
      const caption = name ? t('scan.captions.detected', { name }) : session.caption;
      return { ...session, capture: event.capture, caption };
    }
    case 'marked':
      return setMarkHistory(
        session,
        [...session.markHistory, event.marks],
        describeMark(getCurrentMarks(session), event.marks),
      );
    case 'markUndone':
      return setMarkHistory(session, session.markHistory.slice(0, -1), null);
    case 'buildStarted':
      return phase.name === 'capturing' ? { ...session, phase: { name: 'building' } } : session;
    // A result that arrives after an interruption is dropped.
    case 'built':
      return isMeasuring ? { ...session, phase: { name: 'review', scanned: event.scanned } } : session;
    case 'refused':
      if (!isMeasuring) return session;
      return { ...session, phase: { name: 'refused', code: event.code, canContinue: phase.name === 'capturing' } };
    case 'continued':
      return phase.name === 'refused' && phase.canContinue ? { ...session, phase: { name: 'capturing' } } : session;
    case 'restarted':
      // A new AR session has an unrelated origin, so the walk ends with the old one.
      return session.isTracking
        ? { ...NEW_SCAN_SESSION, walk: session.walk, walkRooms: session.walkRooms }
        : NEW_SCAN_SESSION;
    case 'saved':
      return {
        ...session,
        phase: { name: 'saved', room: event.room },
        walk: event.walk,
        walkRooms: phase.name === 'review' ? [...session.walkRooms, phase.scanned] : session.walkRooms,
      };
    case 'failed':
      // A finished room no longer needs the camera, so its review survives.
      if (phase.name === 'review' || phase.name === 'saved' || phase.name === 'failed')
        return { ...session, isTracking: false };
      return { ...NEW_SCAN_SESSION, isTracking: false, phase: { name: 'failed', failure: event.failure } };
  }
}
