import type { ComponentType, Ref } from 'react';

import type { Aim } from '@/domain/scan/aim';
import type { CaptureFailure } from '@/domain/scan/scanSession';

export type ScanReadiness =
  'ready' | 'unsupported' | 'outdatedSystem' | 'needsInstall' | 'needsPermission' | 'permissionRefused' | 'unknown';

export type Coaching = 'none' | 'moveCloser' | 'moveAway' | 'slowDown' | 'lowLight' | 'lowTexture';

/** For the "automatic" method only. */
export interface CaptureHandle {
  /** Discards any unfinished room and captures another in the same coordinate frame. */
  startRoom(): Promise<void>;
  /** Resolves to a RoomPlan CapturedRoom as JSON. */
  finishRoom(): Promise<string>;
}

export interface CaptureViewProps {
  ref?: Ref<CaptureHandle>;
  /** "automatic": the room so far, as RoomPlan JSON. */
  onSnapshot?(json: string): void;
  /** "guided": the ray through the centre of the view, or null while tracking is paused. */
  onAim?(aim: Aim | null): void;
  onCoaching(coaching: Coaching): void;
  onFailure(failure: CaptureFailure): void;
}

export interface RoomScanner {
  /** "automatic" recognises the room (RoomPlan); with "guided" the resident marks it (ARCore). */
  method: 'automatic' | 'guided';
  /** True when a recording stands in for the camera. */
  isSample: boolean;
  /** Shows no prompt and never rejects. */
  getReadiness(): Promise<ScanReadiness>;
  requestPermission(): Promise<void>;
  requestInstall(): Promise<void>;
  /** Fills its parent and captures from mount to unmount, in one coordinate frame. */
  CaptureView: ComponentType<CaptureViewProps>;
}
