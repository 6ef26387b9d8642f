import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { pickVoice } from '../domain/pickVoice';

/** Options that hold speech to an on-device voice, or null if there is none. A browser may never answer. */
export async function findVoice(): Promise<Speech.SpeechOptions | null> {
  const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
  const voice = pickVoice(voices, Intl.DateTimeFormat().resolvedOptions().locale);
  if (!voice) return null;
  // Every iOS voice is on the device, and the list includes joke voices, so iOS chooses. With an audio session
  // of its own, speech lowers the user's music instead of stopping it.
  return Platform.OS === 'ios'
    ? { language: voice.language, useApplicationAudioSession: false }
    : { voice: voice.identifier };
}

/** Safari on an iPhone stays silent until a page has spoken once during a tap. */
export function unlockVoice(): void {
  if (Platform.OS === 'web' && 'GestureEvent' in window) Speech.speak('');
}

/** Every platform queues a new line behind the last one, so interrupting takes this first. */
export function hush(): void {
  Speech.stop().catch(() => undefined);
}
