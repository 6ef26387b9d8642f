import type { Side } from '@/features/pose';

import { mix, type Vector } from '../domain/body/vector';
import type { Posture } from './kicker.types';
import { placeLegs } from './placeLegs';
import { placeUpperBody } from './placeUpperBody';

/** The 33 points in BlazePose's order, in the kicker's own space. */
export function placeBody(posture: Posture, side: Side): Vector[] {
  const legs = placeLegs(posture);
  const upper = placeUpperBody(mix(legs.support[0], legs.kicking[0], 0.5), posture);
  const roles = side === 'left' ? (['kicking', 'support'] as const) : (['support', 'kicking'] as const);
  const eyes = roles.flatMap((role) => upper[role].face.slice(0, 3));
  const [left, right] = roles.map((role) => [
    ...upper[role].face.slice(3),
    ...upper[role].arm,
    ...legs[role],
  ]);
  return [upper.nose, ...eyes, ...left.flatMap((point, i) => [point, right[i]])];
}
