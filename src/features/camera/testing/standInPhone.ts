// Importing this file replaces the phone's camera, assets and model runtime. Import it before the code under test.
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { Picture } from '@/features/pose';

import { phoneFrame } from './phoneFrame';

const mockPhone = {
  /** The latest props of `<Camera>`. */
  camera: null,
  /** The latest options of `useFrameOutput`. */
  output: null,
  /** Answers `loadTensorflowModel` for a model's name. */
  loadModel: null,
};
export const phone = mockPhone;

jest.mock('react-native-vision-camera', () => {
  const output = {};
  return {
    CommonResolutions: jest.requireActual('react-native-vision-camera/src/utils/CommonResolutions')
      .CommonResolutions,
    VisionCamera: {
      cameraPermissionStatus: 'authorized',
      createDeviceFactory: async () => ({ cameraDevices: [{}] }),
    },
    useFrameOutput(options) {
      mockPhone.output = options;
      return output;
    },
    Camera(props) {
      mockPhone.camera = props;
      const { createElement } = jest.requireActual('react');
      return createElement('Camera', { testID: 'camera' });
    },
  };
});
jest.mock('../services/modelAssets', () => ({ MODEL_ASSETS: new Proxy({}, { get: (_, name) => name }) }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('react-native-fast-tflite', () => ({
  loadTensorflowModel: async ({ url }) => mockPhone.loadModel(url.replace('file:///', '')),
}));

/** What `mirrorMode` does. Under `auto`, iOS promises nothing about the frames, so the worse is assumed. */
export function mirroring() {
  const { mirrorMode = 'auto', device } = phone.camera;
  const preview = mirrorMode === 'on' || (mirrorMode === 'auto' && device === 'front');
  return { preview, frames: preview && Platform.OS === 'ios' };
}

/** Shows the camera an RGBA picture of the world, and returns the frame that the app was handed. */
export async function film(picture: Picture, tMs: number) {
  const { pixelFormat, enablePhysicalBufferRotation, onFrame } = phone.output;
  if (pixelFormat !== 'rgb' || !enablePhysicalBufferRotation)
    throw new Error('Frames would be YUV or sideways.');
  const frame = phoneFrame(picture, tMs, Platform.OS, mirroring().frames);
  await act(async () => onFrame(frame));
  return frame;
}
