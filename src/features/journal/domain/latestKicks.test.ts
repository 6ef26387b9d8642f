import { array, assert, integer, nat, property } from 'fast-check';

import { latestKicks } from './latestKicks';

test('the latest kicks are the end of the whole history, oldest first', () => {
  assert(
    property(array(integer({ min: 1, max: 30 })), nat(80), (sizes, count) => {
      let next = 0;
      const oldestFirst = sizes.map((size) => ({ kicks: Array.from({ length: size }, () => next++) }));
      const all = oldestFirst.flatMap((session) => session.kicks);
      expect(latestKicks(oldestFirst.reverse(), count)).toEqual(all.slice(Math.max(0, all.length - count)));
    }),
  );
});
