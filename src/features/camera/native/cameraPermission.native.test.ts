import { VisionCamera } from 'react-native-vision-camera';

import { cameraPermission } from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({ VisionCamera: {} }));

function givenPhone({ status, answer = status, cameras = async () => ({ cameraDevices: [{}] }) }) {
  const requestCameraPermission = jest.fn(async () => {
    Object.assign(VisionCamera, { cameraPermissionStatus: answer });
    return answer === 'authorized';
  });
  Object.assign(VisionCamera, {
    cameraPermissionStatus: status,
    requestCameraPermission,
    createDeviceFactory: cameras,
  });
  return requestCameraPermission;
}

test.each([
  ['not-determined', 'unasked'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('checking a permission that is %s gives %s, without a prompt', async (status, access) => {
  const prompt = givenPhone({ status });
  expect(await cameraPermission.check()).toBe(access);
  expect(prompt).not.toHaveBeenCalled();
});

test('allowing the prompt grants the camera', async () => {
  givenPhone({ status: 'not-determined', answer: 'authorized' });
  expect(await cameraPermission.request()).toBe('granted');
});

test('a camera that is already allowed is not asked for again', async () => {
  const prompt = givenPhone({ status: 'authorized' });
  expect(await cameraPermission.request()).toBe('granted');
  expect(prompt).not.toHaveBeenCalled();
});

test('a first refusal is denied, although Android still calls it undetermined', async () => {
  givenPhone({ status: 'not-determined' });
  expect(await cameraPermission.request()).toBe('denied');
});

test('a phone with no camera, or whose camera service fails, is unavailable', async () => {
  givenPhone({ status: 'authorized', cameras: async () => ({ cameraDevices: [] }) });
  expect(await cameraPermission.request()).toBe('unavailable');
  givenPhone({ status: 'authorized', cameras: () => Promise.reject(new Error('no service')) });
  expect(await cameraPermission.check()).toBe('unavailable');
});
