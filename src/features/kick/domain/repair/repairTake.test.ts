import { flatDistance } from '../body/vector';
import { edit, keep, record } from '../testing/recordings';
import { takeOf } from '../testing/takeOf';
import { repairTake } from './repairTake';

const kick = record({ kickType: 'roundhouse' });
const truth = takeOf(kick);
const repair = (recording) => repairTake(takeOf(recording).poses, truth.lift, kick.aspect);

test('sound poses are left exactly as they are', () => {
  expect(repair(kick)!.poses).toEqual(truth.poses);
});

test.each([
  [
    'a collapsed support leg',
    edit(kick, -1, 1, (_, i, all) => i >= 25 && i % 2 === 1 && all[kick.support.hip]),
  ],
  ['a stretched shin', edit(kick, 3, 3, ({ y }, i) => i === kick.kicking.ankle && { y: y - 0.3 })],
  ['a body thrown aside', edit(kick, -4, -4, ({ x }) => ({ x: x + 0.15 }))],
  ['two missing frames', keep(kick, (n) => n !== 2 && n !== 3)],
])('%s is redrawn close to the truth', (_, recording) => {
  const { poses, height } = repair(recording)!;
  expect(poses).toHaveLength(truth.poses.length);
  const errors = poses.flatMap(({ points }, n) =>
    points.map((point, i) => flatDistance(point, truth.poses[n].points[i])),
  );
  expect(Math.max(...errors) / height).toBeLessThan(0.06);
});

test('a kicking leg that is wrong for 400 ms is past repair', () => {
  expect(repair(edit(kick, -5, 6, ({ y }, i) => i === kick.kicking.ankle && { y: y - 0.4 }))).toBeNull();
});
