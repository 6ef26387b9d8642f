import * as fc from 'fast-check';

import { STEADY_MS, steadyGuide } from './steadyGuide';

const anyFraming = fc.constantFrom('ready', 'nobody', 'tooNear', 'tooFar', 'dim');
const anyFrameMs = fc.integer({ min: 16, max: 250 });

/** The changes of status, starting from green. */
function changes(framings, frameMs = 33) {
  let guide = { shown: 'ready', readings: [] };
  return framings.flatMap((framing, i) => {
    const before = guide.shown;
    guide = steadyGuide(guide, { tMs: i * frameMs, framing });
    return guide.shown === before ? [] : [{ tMs: i * frameMs, shown: guide.shown }];
  });
}
const repeat = (count, ...framings) => Array(count).fill(framings).flat();

test('a few stray frames change nothing', () => {
  expect(changes([...repeat(30, 'ready'), ...repeat(6, 'nobody'), ...repeat(30, 'ready')])).toEqual([]);
});

test('standing right on a limit changes nothing', () => {
  expect(changes(repeat(100, 'ready', 'tooFar', 'tooFar'))).toEqual([]);
});

test('two faults that take turns still end the green', () => {
  expect(changes(repeat(100, 'dim', 'tooNear'))).toHaveLength(1);
});

test('whatever the frames read, no status is shown for less than the steady time', () => {
  const runs = fc.array(fc.tuple(fc.integer({ min: 1, max: 25 }), anyFraming), {
    minLength: 10,
    maxLength: 30,
  });
  fc.assert(
    fc.property(runs, anyFrameMs, (runs, frameMs) => {
      const times = changes(
        runs.flatMap(([count, framing]) => repeat(count, framing)),
        frameMs,
      ).map(({ tMs }) => tMs);
      times.slice(1).forEach((tMs, i) => expect(tMs - times[i]).toBeGreaterThanOrEqual(STEADY_MS));
    }),
  );
});

test('a lasting change is shown in about a second, whatever came before', () => {
  fc.assert(
    fc.property(
      fc.array(anyFraming, { maxLength: 60 }),
      anyFraming,
      anyFrameMs,
      (before, framing, frameMs) => {
        const lasting = repeat(2 * Math.ceil(STEADY_MS / frameMs) + 1, framing);
        expect(changes([...before, ...lasting], frameMs).pop()?.shown ?? 'ready').toBe(framing);
      },
    ),
  );
});

test('a clock that stops or runs backward piles nothing up', () => {
  let guide = { shown: 'ready', readings: [] };
  for (let i = 0; i < 500; i++) guide = steadyGuide(guide, { tMs: -Math.floor(i / 2), framing: 'dim' });
  expect(guide.readings).toHaveLength(1);
});
