/** Fails unless Expo's autolinking finds the room-scan module on both platforms. It compiles nothing. */
import { execFileSync } from 'node:child_process';

const EXPECTED_CLASSES = { apple: 'RoomScanModule', android: 'expo.modules.roomscan.RoomScanModule' };

for (const [platform, className] of Object.entries(EXPECTED_CLASSES)) {
  const output = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'], {
    encoding: 'utf8',
  });
  const { modules }: { modules: { packageName: string }[] } = JSON.parse(output);
  const roomScan = modules.find(({ packageName }) => packageName === 'room-scan');
  if (!roomScan || !JSON.stringify(roomScan).includes(`"${className}"`)) {
    throw new Error(`Autolinking for ${platform} does not resolve ${className} in modules/room-scan.`);
  }
  console.log(`${platform}: ${className} is linked`);
}
