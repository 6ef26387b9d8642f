import { mean } from '@/shared/utils/numbers';

import { createRandom } from './createRandom';
import { planTraining } from './planTraining';

const NOW = new Date('2027-01-06T07:00').getTime();

test('10,000 kicks are about a year of every type and both legs, with the later ones better', () => {
  const sessions = planTraining(10_000, NOW, createRandom(1));
  const kicks = sessions.flatMap((session) => session.kicks);
  const skill = (some) => mean(some.map((kick) => kick.skill));

  expect(kicks).toHaveLength(10_000);
  expect(sessions[0].startedAt).toBeLessThan(NOW);
  expect((NOW - sessions.at(-1).startedAt) / (365 * 86_400_000)).toBeCloseTo(1, 0);
  expect(new Set(sessions.map((session) => session.kickType)).size).toBe(3);
  expect(new Set(kicks.map((kick) => kick.side)).size).toBe(2);
  expect(skill(kicks.slice(0, 500)) - skill(kicks.slice(-500))).toBeGreaterThan(0.3);
});
