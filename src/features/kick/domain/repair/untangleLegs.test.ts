import { TWIN } from '@/features/pose';

import { edit, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { untangleLegs } from './untangleLegs';

const kick = record();

test.each([
  [0, 0],
  [-2, 2],
  [-12, -5],
  [4, 14],
])('legs that swap names from frame %i to %i are put back, and the side goes by the majority', (from, to) => {
  const { poses, height, lift } = takeOf(edit(kick, from, to, (_, i, all) => i >= 23 && all[TWIN[i]]));
  expect(untangleLegs(poses, height, lift)).toEqual({ poses: takeOf(kick).poses, side: 'right' });
});
