import type { PosePoint } from '@/features/pose';

import { film } from './film';
import { STANCE } from './keyPostures';
import type { KickerOptions } from './kicker.types';
import { placeBody } from './placeBody';
import { withDefaults } from './withDefaults';

/** The pose in which `drawKick` starts, given the same options. */
export function drawStance(chosen: Partial<KickerOptions> = {}): PosePoint[] {
  const options = withDefaults(chosen);
  return film(placeBody(STANCE, options.side), options);
}
