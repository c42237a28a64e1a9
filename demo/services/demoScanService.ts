import { sampleScanner } from '@/demo/scan/sampleScanner';
import type { ScanService, ScanServiceDependencies } from '@/services/scan/scanService';

/** The guided scanner is ARCore, which contacts Google even to check support, so the demo never calls it. */
export function createDemoScanService({ adapters: { roomScanner } }: ScanServiceDependencies): ScanService {
  return { scanner: roomScanner.method === 'guided' ? sampleScanner : roomScanner, sampleScanner };
}
