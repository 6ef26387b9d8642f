import { between, type Body } from '@/shared/figure';

import type { Track } from '../replay.types';
import { frameAt } from './frameAt';

/** Moves between frames, so that slow motion is smooth. On a frame's own time it is that frame. */
export function bodyAt({ timesMs, bodies }: Track, tMs: number): Body {
  'worklet';
  const frame = frameAt(timesMs, tMs);
  const from = bodies[Math.floor(frame)];
  const to = bodies[Math.ceil(frame)];
  const limb = (name: 'nearArm' | 'farArm' | 'kickingLeg' | 'supportLeg') =>
    from[name].map((joint, i) => between(joint, to[name][i], frame % 1));
  return {
    head: between(from.head, to.head, frame % 1),
    nearArm: limb('nearArm'),
    farArm: limb('farArm'),
    kickingLeg: limb('kickingLeg'),
    supportLeg: limb('supportLeg'),
    size: from.size,
  };
}
