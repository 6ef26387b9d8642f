import { sum } from '@/shared/utils/numbers';

import type { Period } from '../body/pose.types';
import { missingFrames } from '../series/missingFrames';
import type { Sighting } from './sight';

/** The frames of a period that were doubtful or missing. One skipped frame is a busy phone, not lost tracking. */
export function countLostFrames(sightings: Sighting[], { fromMs, toMs }: Period): number {
  const missing = missingFrames(sightings.map(({ tMs }) => tMs));
  return sum(
    sightings.map(({ tMs, confident, footInPicture }, i) =>
      tMs < fromMs || tMs > toMs
        ? 0
        : (missing[i] > 1 ? missing[i] : 0) + (confident && footInPicture ? 0 : 1),
    ),
  );
}
