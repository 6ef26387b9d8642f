import { edit, expectNear, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { supportDrift } from './supportDrift';

function driftOf(recording) {
  const take = takeOf(recording);
  return supportDrift(take, take.lift, 1);
}

test('a pivot on the toe is not drift', () => {
  const kick = record({ kickType: 'side' });
  expect(driftOf(kick)).toMatchObject({ point: kick.support.toe, driftPct: expect.closeTo(0) });
});

test('a step just before the kick is not drift', () => {
  expectNear(driftOf(edit(record(), -Infinity, -9, ({ x }) => ({ x: x - 0.1 }))).driftPct, 0, 0.01);
});

test('a slide counts even if the foot comes back before the landing', () => {
  const slid = edit(record(), -3, 9, ({ x }, _, __, n) => ({
    x: x + 0.05 * Math.min(1, (7 - Math.abs(n - 3)) / 3),
  }));
  expectNear(driftOf(slid).driftPct, 6.5, 0.5);
});
