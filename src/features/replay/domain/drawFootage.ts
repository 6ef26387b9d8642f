import { analyzeFrames, drawKick } from '@/features/kick';

import type { Footage } from './replay.types';

/** A drawn kick, scored like any other. */
export function drawFootage(options: Parameters<typeof drawKick>[0]): Footage {
  const { frames, width, height } = drawKick(options);
  const [kick] = analyzeFrames(frames, width / height, options.kickType).kicks;
  return { kick: { ...kick, id: 'drawn', kickType: options.kickType }, clip: kick };
}
