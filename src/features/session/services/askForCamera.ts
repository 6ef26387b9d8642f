import { cameraPermission, type CameraAccess } from '@/features/camera';

/** Prompts if it has to. A prompt that fails is a camera that cannot be used. */
export function askForCamera(): Promise<CameraAccess> {
  return cameraPermission.request().catch(() => 'unavailable');
}
