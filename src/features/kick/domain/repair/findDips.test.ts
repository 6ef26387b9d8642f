import { edit, record } from '../testing/recordings';
import { flagged, noFaults, takeOf } from '../testing/takeOf';
import { findDips } from './findDips';

test('a kicking foot drawn on the floor for three frames is found, and the snap around it is not', () => {
  const kick = record({ kickHeightDeg: 130 });
  const dropped = edit(kick, 1, 3, (_, i, all) => i === kick.kicking.ankle && all[kick.support.ankle]);
  expect(flagged(kick, findDips(takeOf(dropped), noFaults(kick)))).toEqual([1, 2, 3]);
});
