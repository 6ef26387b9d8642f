import type { PosePoint } from '@/features/pose';

import { film } from './film';
import { keyPostures } from './keyPostures';
import type { KickerOptions } from './kicker.types';
import { placeBody } from './placeBody';
import { postureAt } from './postureAt';
import { withDefaults } from './withDefaults';

/** The pose at the peak of `drawKick`, given the same options, without drawing the rest. */
export function drawPeak(chosen: Partial<KickerOptions> & Pick<KickerOptions, 'kickType'>): PosePoint[] {
  const options = withDefaults(chosen);
  return film(placeBody(postureAt(keyPostures(options), 0), options.side), options);
}
