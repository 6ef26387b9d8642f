import type { Framing } from './guide.types';

export const FRAMING_MESSAGES: Record<Framing, string> = {
  ready: 'Ready',
  nobody: 'Step into the frame',
  tooNear: 'Step back',
  tooFar: 'Come closer',
  dim: 'Move into the light',
};
