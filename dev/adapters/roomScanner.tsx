import { useEffect, useImperativeHandle, type ReactElement } from 'react';

import type { CaptureViewProps, RoomScanner, ScanReadiness } from '@/adapters/roomScanner';
import { SampleCaptureView, sampleScanner } from '@/demo/scan/sampleScanner';

import { GuidedReplayView } from './GuidedReplayView';

const MODE_STORAGE_KEY = 'lintel.scanner';
const EXPORT_STORAGE_KEY = 'lintel.scannerExport';
const PARTIAL_TURN_DEG = 130;

function readStorage(key: string): string | null {
  return typeof localStorage === 'undefined' ? null : localStorage.getItem(key);
}

function PartialReplayView(props: CaptureViewProps): ReactElement {
  return <SampleCaptureView {...props} maxTurnDeg={PARTIAL_TURN_DEG} />;
}

function ExportReplayView({ ref, onSnapshot }: CaptureViewProps): null {
  const json = readStorage(EXPORT_STORAGE_KEY) ?? '';
  useEffect(() => onSnapshot?.(json), [json, onSnapshot]);
  useImperativeHandle(ref, () => ({ startRoom: async () => onSnapshot?.(json), finishRoom: async () => json }));
  return null;
}

/** Asks for the permission once, as a phone does, and then reports `answer`. */
function createPromptingScanner(answer: ScanReadiness, overrides: Partial<RoomScanner> = {}): RoomScanner {
  let readiness: ScanReadiness = 'needsPermission';
  return {
    ...sampleScanner,
    getReadiness: async () => readiness,
    requestPermission: async () => {
      readiness = answer;
    },
    ...overrides,
  };
}

/** The scanner that EXPO_PUBLIC_SCANNER or localStorage selects, or null. docs/scanning.md lists the modes. */
export function createReplayScanner(): RoomScanner | null {
  const mode = readStorage(MODE_STORAGE_KEY) ?? process.env.EXPO_PUBLIC_SCANNER;
  if (!mode) return null;
  switch (mode) {
    case 'replay':
      return createPromptingScanner('ready');
    case 'partial':
      return createPromptingScanner('ready', { CaptureView: PartialReplayView });
    case 'guided':
      return createPromptingScanner('ready', { CaptureView: GuidedReplayView, method: 'guided' });
    case 'export':
      return createPromptingScanner('ready', { CaptureView: ExportReplayView });
    case 'refused':
      return createPromptingScanner('permissionRefused');
    default:
      throw new Error(`The scanner mode "${mode}" is not one of replay, partial, guided, export and refused.`);
  }
}

/** The preview has no depth sensor. */
export const unsupportedScanner: RoomScanner = {
  ...sampleScanner,
  isSample: false,
  getReadiness: async () => 'unsupported',
};
