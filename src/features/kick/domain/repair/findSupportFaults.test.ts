import { edit, record } from '../testing/recordings';
import { flagged, takeOf } from '../testing/takeOf';
import { findSupportFaults } from './findSupportFaults';

const kick = record({ kickType: 'side', driftPct: 9 });
const { ankle, toe } = kick.support;
const faultsIn = (recording) => flagged(kick, findSupportFaults(takeOf(recording)));

test('a pivot, a slide and a hop of the whole body are real', () => {
  expect(faultsIn(kick)).toEqual([]);
  const hop = edit(record(), -6, 6, ({ y }, _, __, n) => ({ y: y - 0.055 * (1 - (n / 7) ** 2) }));
  expect(faultsIn(hop)).toEqual([]);
});

test('a foot that leaves the floor on its own is a fault, even for a quarter of a second', () => {
  expect(faultsIn(edit(kick, -3, 4, ({ y }, i) => i === ankle && { y: y - 0.15 }))).toEqual([
    -3, -2, -1, 0, 1, 2, 3, 4,
  ]);
});

test('a foot that darts sideways and back is a fault', () => {
  expect(faultsIn(edit(kick, 4, 5, ({ x }, i) => (i === ankle || i === toe) && { x: x + 0.1 }))).toEqual([
    4, 5,
  ]);
});
