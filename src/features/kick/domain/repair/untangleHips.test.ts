import { TWIN } from '@/features/pose';

import { edit, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { untangleHips } from './untangleHips';

test.each([60, 140])('hips that swap at the top of a %i° turn are followed from the stance', (hipTurnDeg) => {
  const kick = record({ kickType: 'side', hipTurnDeg });
  const swapped = edit(kick, -3, 4, (_, i, all) => (i === 23 || i === 24) && all[TWIN[i]]);
  expect(untangleHips(takeOf(swapped)).poses).toEqual(takeOf(kick).poses);
});
