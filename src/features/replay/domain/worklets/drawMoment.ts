import { bodyPaths, silhouettePath, type BodyPart, type Point } from '@/shared/figure';

import type { Scene } from '../replay.types';
import { bodyAt } from './bodyAt';
import { kneeArcPath } from './kneeArcPath';
import { kneeLabelSpot } from './kneeLabelSpot';
import { trailPath } from './trailPath';

export interface Moment {
  paths: Record<BodyPart | 'arc' | 'trail' | 'ghost', string>;
  kneeLabel: Point;
}

/** Everything on the stage that moves, at one time. */
export function drawMoment({ track, ghost, facing, box }: Scene, tMs: number): Moment {
  'worklet';
  const body = bodyAt(track, tMs);
  return {
    paths: Object.assign(bodyPaths(body), {
      arc: kneeArcPath(body, facing),
      trail: trailPath(track, tMs, body),
      ghost: ghost ? silhouettePath(bodyAt(ghost, tMs)) : 'M0 0',
    }),
    kneeLabel: kneeLabelSpot(body, facing, box),
  };
}
