import * as fc from 'fast-check';

import { mean, standardDeviation } from '@/shared/utils/numbers';

import { anyHistory, pointsOf } from '../testing/sessions';
import { poolSpreads } from './poolSpreads';

test('pooling sessions gives what all their kicks would give together', () => {
  fc.assert(
    fc.property(anyHistory, (sessions) => {
      const scores = sessions.flatMap((session) => session.kicks.map((kick) => kick.score));
      expect(poolSpreads(pointsOf(sessions))).toEqual({
        count: scores.length,
        mean: mean(scores),
        deviation: expect.closeTo(standardDeviation(scores)),
      });
    }),
  );
});
