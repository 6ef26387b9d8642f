import { DEG_PER_RAD } from '../body/vector';
import { editAll, expectNear, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { cameraTilt } from './cameraTilt';

test('a phone that looks up at the kicker is told from one that looks down', () => {
  const kick = record({ kickType: 'side' });
  const tiltDeg = (deg: number) => {
    const leaning = editAll(kick, ({ y, z }) => ({
      z: z + ((0.5 - y) * Math.tan(deg / DEG_PER_RAD)) / kick.aspect,
    }));
    return DEG_PER_RAD * cameraTilt(takeOf(leaning));
  };
  expect(tiltDeg(18)).toBeGreaterThan(10);
  expectNear(tiltDeg(0), 0, 4);
  expect(tiltDeg(-18)).toBeLessThan(-8);
});
