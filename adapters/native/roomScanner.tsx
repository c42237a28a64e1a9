import { Camera } from 'expo-camera';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CaptureViewProps, RoomScanner, ScanReadiness } from '@/adapters/roomScanner';
import { computeAim } from '@/domain/scan/aim';
import { confirmDepthSensor, getSupport, requestInstall, RoomScanView } from '@/modules/room-scan';

function NativeCaptureView({ ref, onSnapshot, onAim, onCoaching, onFailure }: CaptureViewProps): ReactElement | null {
  if (!RoomScanView) return null;
  return (
    <RoomScanView
      ref={ref}
      style={StyleSheet.absoluteFill}
      onSnapshot={onSnapshot && (({ nativeEvent }) => onSnapshot(nativeEvent.json))}
      onFrame={onAim && (({ nativeEvent }) => onAim(nativeEvent.frame ? computeAim(nativeEvent.frame) : null))}
      onCoaching={({ nativeEvent }) => onCoaching(nativeEvent.coaching)}
      onFailure={({ nativeEvent }) => onFailure(nativeEvent.reason)}
    />
  );
}

async function getReadiness(): Promise<ScanReadiness> {
  const support = await getSupport();
  if (support !== 'supported') return support;

  const permission = await Camera.getCameraPermissionsAsync().catch(() => null);
  if (!permission) return 'unknown';
  if (!permission.granted) return permission.canAskAgain ? 'needsPermission' : 'permissionRefused';

  const sensorSupport = await confirmDepthSensor();
  return sensorSupport === 'supported' ? 'ready' : sensorSupport;
}

/** expo-camera provides the permission only: its camera view cannot run beside an AR session. */
export const nativeRoomScanner: RoomScanner = {
  method: Platform.OS === 'android' ? 'guided' : 'automatic',
  isSample: false,
  getReadiness,
  requestPermission: async () => {
    await Camera.requestCameraPermissionsAsync();
  },
  requestInstall,
  CaptureView: NativeCaptureView,
};
