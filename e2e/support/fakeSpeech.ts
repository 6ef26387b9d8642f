import type { Page } from '@playwright/test';

export const REMOTE_VOICE = { voiceURI: 'Remote', lang: 'en-GB', localService: false, default: true };
const LOCAL_VOICE = { voiceURI: 'Local', lang: 'en-US', localService: true, default: false };

/** Gives the browser these voices. The result reads what it was told: "Local: 71. …" for a line, "stop" to cancel. */
export async function fakeSpeech(page: Page, voices = [REMOTE_VOICE, LOCAL_VOICE]) {
  await page.addInitScript(`{
    window.heard = [];
    window.SpeechSynthesisUtterance = class {};
    speechSynthesis.getVoices = () => ${JSON.stringify(voices)};
    speechSynthesis.speak = ({ voice, text }) => heard.push(voice?.voiceURI + ': ' + text);
    speechSynthesis.cancel = () => heard.push('stop');
  }`);
  return () => page.evaluate<string[]>('heard');
}
