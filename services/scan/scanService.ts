import type { RoomScanner } from '@/adapters/roomScanner';

export interface ScanService {
  scanner: RoomScanner;
  /** Offered when `scanner` cannot run. Only the demo has one, so a sample room never enters a real home. */
  sampleScanner: RoomScanner | null;
}

export interface ScanServiceDependencies {
  adapters: { roomScanner: RoomScanner };
}

export function createScanService({ adapters }: ScanServiceDependencies): ScanService {
  return { scanner: adapters.roomScanner, sampleScanner: null };
}
