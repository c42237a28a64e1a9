import { createDemoScanService } from './demoScanService';

test('the demo plays the sample capture in place of ARCore', () => {
  const { scanner } = createDemoScanService({ adapters: { roomScanner: { method: 'guided', isSample: false } } });
  expect(scanner.isSample).toBe(true);
});

test('the demo scans with RoomPlan, which stays on the device', () => {
  const roomScanner = { method: 'automatic', isSample: false };
  expect(createDemoScanService({ adapters: { roomScanner } }).scanner).toBe(roomScanner);
});
