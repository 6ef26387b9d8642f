import { cameraPermission } from './cameraPermission.web';

const browserWith = (navigator) =>
  Object.defineProperty(globalThis, 'navigator', { value: navigator, configurable: true });
const devices = (kind) => ({ enumerateDevices: async () => [{ kind }] });

test.each([
  ['granted', 'granted'],
  ['prompt', 'unasked'],
  ['denied', 'denied'],
])('the browser’s "%s" reads as %s', async (state, access) => {
  browserWith({ mediaDevices: devices('videoinput'), permissions: { query: async () => ({ state }) } });
  expect(await cameraPermission.check()).toBe(access);
});

test('a browser that cannot tell about cameras has yet to be asked', async () => {
  for (const permissions of [undefined, { query: () => Promise.reject(new TypeError('No such name')) }]) {
    browserWith({ mediaDevices: devices('videoinput'), permissions });
    expect(await cameraPermission.check()).toBe('unasked');
  }
});

test('a machine with only a microphone has no camera', async () => {
  browserWith({ mediaDevices: devices('audioinput') });
  expect(await cameraPermission.check()).toBe('unavailable');
});

test('an insecure page has no camera', async () => {
  browserWith({});
  expect(await cameraPermission.check()).toBe('unavailable');
  expect(await cameraPermission.request()).toBe('unavailable');
});

test.each([
  ['NotAllowedError', 'denied'],
  ['NotFoundError', 'unavailable'],
  ['NotReadableError', 'unavailable'],
])('a request that ends in %s is %s', async (name, access) => {
  browserWith({ mediaDevices: { getUserMedia: () => Promise.reject({ name }) } });
  expect(await cameraPermission.request()).toBe(access);
});

test('a granted request leaves the camera off', async () => {
  const track = { stop: jest.fn() };
  browserWith({ mediaDevices: { getUserMedia: async () => ({ getTracks: () => [track] }) } });
  expect(await cameraPermission.request()).toBe('granted');
  expect(track.stop).toHaveBeenCalled();
});
