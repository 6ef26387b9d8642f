import * as fc from 'fast-check';

import { drawStance } from '@/features/kick';

import { nextState } from './nextState';
import { openingState } from './openingState';

const BODY = drawStance();
const kick = (score) => ({ type: 'kick', kick: { score, cue: `Cue for ${score}` } });
const discard = (reason) => ({ type: 'discard', discard: { tMs: 0, reason } });
const frames = (fromMs, toMs, points, isKicking = false) =>
  Array.from({ length: (toMs - fromMs) / 40 }, (_, i) => ({
    type: 'frame',
    frame: { tMs: fromMs + 40 * i, points },
    aspect: 3 / 4,
    isKicking,
  }));
const after = (inputs, best = null) => inputs.flat().reduce(nextState, openingState(best));

test('the guide holds while a kick is under way', () => {
  expect(after([frames(0, 1000, BODY), frames(1000, 3000, [], true)]).guide.shown).toBe('ready');
  expect(after([frames(0, 1000, BODY), frames(1000, 3000, [])]).guide.shown).toBe('nobody');
});

test('a kick counts while the guide is not green', () => {
  expect(after([frames(0, 1000, []), kick(60)]).kickCount).toBe(1);
});

test('a score is compared with the average of the kicks before it', () => {
  expect(after([kick(60)]).call.change).toBeNull();
  expect(after([kick(60), kick(71), kick(62)]).call.change).toBe(-4);
});

test('a new best must beat every earlier score, and the first kick ever beats none', () => {
  const score = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(fc.option(score), fc.array(score), score, (best, earlier, last) => {
      const rivals = best === null ? earlier : [best, ...earlier];
      const { call } = after([...earlier, last].map(kick), best);
      expect(call.isNewBest).toBe(rivals.length > 0 && rivals.every((rival) => last > rival));
    }),
  );
  expect(after([kick(62)], 62).call.isNewBest).toBe(false);
});

test('the cue stays on after its score has gone, and after a refusal', () => {
  const state = after([kick(60), discard('bent'), { type: 'callShown' }]);
  expect(state).toMatchObject({ call: null, lastScore: { cue: 'Cue for 60' } });
});

test('a refusal says why, and a step does not interrupt a score', () => {
  expect(after([discard('lost')]).call).toEqual({ type: 'refusal', message: 'Lost you — stay in frame' });
  expect(after([kick(60), discard('short')]).call.score).toBe(60);
});

test('a pause keeps the kicks and its first cause, and resuming starts the guide afresh', () => {
  const paused = [frames(0, 1000, BODY), kick(60), { type: 'pause', reason: 'away' }];
  expect(after([...paused, { type: 'pause', reason: 'cameraLost' }]).phase).toBe('away');
  expect(after([...paused, { type: 'resume' }])).toMatchObject({
    phase: 'watching',
    kickCount: 1,
    guide: null,
    call: null,
  });
});

test('nothing changes a session that has ended', () => {
  const ended = after([kick(60), { type: 'end' }]);
  const inputs = [kick(70), discard('lost'), ...frames(0, 40, BODY), { type: 'resume' }, { type: 'pause' }];
  inputs.forEach((input) => expect(nextState(ended, input)).toBe(ended));
});
