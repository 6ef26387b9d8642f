import type { Pose, Take } from '../body/pose.types';
import { flatDistance, mix } from '../body/vector';
import { leastBy, span } from '../series/indexes';
import { REPAIR } from '../thresholds';

/** Adds to the `known` faults the frames that the kicking foot could not have reached from their neighbours. */
export function findSpikes({ poses, kicking: { ankle }, height }: Take, known: boolean[]): boolean[] {
  const excess = (before: Pose, now: Pose, after: Pose) => {
    const [sinceS, untilS] = [(now.tMs - before.tMs) / 1000, (after.tMs - now.tMs) / 1000];
    const expected = mix(before.points[ankle], after.points[ankle], sinceS / (sinceS + untilS));
    const allowed = REPAIR.spike + (REPAIR.footAcceleration * sinceS * untilS) / 2;
    return flatDistance(now.points[ankle], expected) / height - allowed;
  };
  const sound = poses.filter((_, frame) => !known[frame]);
  // The worst goes first, since a spike makes its neighbours look wrong too.
  while (sound.length > 2) {
    const excessAt = (i: number) => excess(sound[i - 1], sound[i], sound[i + 1]);
    const worst = leastBy(span(1, sound.length - 2), (i) => -excessAt(i));
    if (!(excessAt(worst) > 0)) break;
    sound.splice(worst, 1);
  }
  return poses.map((pose) => !sound.includes(pose));
}
