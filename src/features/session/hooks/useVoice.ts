import { speak, type SpeechOptions } from 'expo-speech';
import { useEffect, useState } from 'react';

import { findVoice, hush } from '../native/voice';

/** Speech that is silent when it is switched off or the device has no voice of its own. */
export function useVoice(isOn: boolean) {
  const [voice, setVoice] = useState<SpeechOptions | null>(null);

  useEffect(() => void findVoice().then(setVoice), []);
  useEffect(() => (isOn && voice ? hush : undefined), [isOn, voice]);

  return {
    hasVoice: voice !== null,
    say(line: string, { interrupt = true } = {}) {
      if (!isOn || !voice) return;
      if (interrupt) hush();
      speak(line, voice);
    },
  };
}
