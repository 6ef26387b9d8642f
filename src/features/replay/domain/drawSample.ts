import { analyzeFrames, drawKick, SAMPLE_KICKS } from '@/features/kick';

import type { Footage } from './replay.types';

function scored(id: string, options: Parameters<typeof drawKick>[0]): Footage {
  const { frames, width, height } = drawKick(options);
  const [kick] = analyzeFrames(frames, width / height, options.kickType).kicks;
  return { kick: { ...kick, id, kickType: options.kickType }, clip: kick };
}

/** A drawn kick with a common fault, and a clean one to compare it with, both scored like any other. */
export function drawSample(): { sample: Footage; clean: Footage } {
  const [faulty] = SAMPLE_KICKS;
  return { sample: scored('sample', faulty), clean: scored('clean', { kickType: faulty.kickType }) };
}
