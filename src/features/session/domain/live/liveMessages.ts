import type { PauseReason } from './live.types';

export const TOO_SLOW = {
  title: 'This device is too slow to score',
  advice: 'Add light, close other apps and turn off power saving.',
};

export const PAUSES: Record<PauseReason, { title: string; advice: string; action: string }> = {
  away: {
    title: 'Session paused',
    advice: 'The camera stopped when you left. Prop the phone up again, then resume.',
    action: 'Resume',
  },
  cameraLost: {
    title: 'The camera stopped',
    advice: 'Check that no other app is using it, then try again.',
    action: 'Try again',
  },
  modelFailed: {
    title: 'Body tracking failed',
    advice: 'The pose model could not run. Close other apps, then try again.',
    action: 'Try again',
  },
};
