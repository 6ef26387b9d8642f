import { VisionCamera, type PermissionStatus } from 'react-native-vision-camera';

import type { CameraAccess, CameraPermission } from '../domain/camera.types';

const ACCESS: Record<PermissionStatus, CameraAccess> = {
  authorized: 'granted',
  'not-determined': 'unasked',
  denied: 'denied',
  restricted: 'denied',
};

async function check(): Promise<CameraAccess> {
  const access = ACCESS[VisionCamera.cameraPermissionStatus];
  if (access !== 'granted') return access;
  const cameras = await VisionCamera.createDeviceFactory().then(
    (factory) => factory.cameraDevices,
    () => [],
  );
  return cameras.length ? 'granted' : 'unavailable';
}

async function request(): Promise<CameraAccess> {
  // Asking sends an Android app to the background for a moment, even if no prompt shows. A permission that reads
  // as denied is still asked for: Android prompts again after "Ask every time" is chosen in Settings.
  const isAllowed =
    VisionCamera.cameraPermissionStatus === 'authorized' || (await VisionCamera.requestCameraPermission());
  return isAllowed ? check() : 'denied';
}

export const cameraPermission: CameraPermission = { check, request };
