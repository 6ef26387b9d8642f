import { openingState } from './openingState';
import { spokenLine } from './spokenLine';

const QUIET = openingState(null);
const SCORE = { type: 'score', score: 71, cue: 'Drive your hips through', isNewBest: false, change: null };
const lineFor = (change, { from = QUIET, isScreenHidden = false } = {}) =>
  spokenLine(from, { ...from, ...change }, isScreenHidden);

test('a kick is spoken as its score and its cue', () => {
  expect(lineFor({ call: SCORE })).toBe('71. Drive your hips through');
  expect(lineFor({ call: { ...SCORE, isNewBest: true } })).toBe('71, new best. Drive your hips through');
});

test('each call is spoken once, even when it equals the last', () => {
  const from = { ...QUIET, call: SCORE };
  expect(lineFor({}, { from })).toBeNull();
  expect(lineFor({ call: { ...SCORE } }, { from })).toBe('71. Drive your hips through');
});

test('a failure is spoken, since the kicker would otherwise carry on for nothing', () => {
  expect(lineFor({ phase: 'cameraLost' })).toBe('The camera stopped');
  expect(lineFor({ pace: { tooSlow: true } })).toBe('This device is too slow to score');
  expect(lineFor({ phase: 'away' })).toBeNull();
});

test('the guide is spoken only when the screen faces away, and never over a score', () => {
  const guide = { shown: 'tooNear' };
  expect(lineFor({ guide })).toBeNull();
  expect(lineFor({ guide }, { isScreenHidden: true })).toBe('Step back');
  expect(lineFor({ guide }, { isScreenHidden: true, from: { ...QUIET, call: SCORE } })).toBeNull();
});
