import { getAvailableVoicesAsync } from 'expo-speech';
import { Platform } from 'react-native';

import { findVoice } from './voice';

jest.mock('expo-speech', () => ({ getAvailableVoicesAsync: jest.fn() }));
afterEach(() => jest.restoreAllMocks());

test('iOS is given a language, so that it never picks a joke voice', async () => {
  getAvailableVoicesAsync.mockResolvedValue([
    { identifier: 'com.apple.speech.synthesis.voice.Bubbles', language: 'en-US' },
  ]);
  expect(await findVoice()).toEqual({ language: 'en-US', useApplicationAudioSession: false });
});

test('Android is given a voice by name, since its default may use the network', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getAvailableVoicesAsync.mockResolvedValue([{ identifier: 'en-us-x-tpf-local', language: 'en-US' }]);
  expect(await findVoice()).toEqual({ voice: 'en-us-x-tpf-local' });
});

test('a speech engine that fails means no voice', async () => {
  getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));
  expect(await findVoice()).toBeNull();
});
