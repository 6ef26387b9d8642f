import { analyzeFrames, createKickAnalyzer, drawKick } from '@/features/kick';

import { createLiveSession } from './createLiveSession';

const ASPECT = 3 / 4;
const drawn = (options = {}) => drawKick({ kickType: 'front_snap', ...options }).frames;
const FRAMES = drawn();
const analyzer = createKickAnalyzer('front_snap');
const SCORED_AT = FRAMES.findIndex((frame) => analyzer.push(frame, ASPECT).length > 0);
const [KICK] = analyzeFrames(FRAMES, ASPECT, 'front_snap').kicks;
const IN_THE_AIR = FRAMES.findIndex(({ tMs }) => tMs > KICK.frames[KICK.peakFrame].tMs);

function start() {
  const open = { id: 'session', record: jest.fn((kick) => kick), end: jest.fn() };
  const session = createLiveSession('front_snap', null, open);
  const play = (frames) => frames.forEach((frame) => session.see(frame, ASPECT));
  return { open, session, play, state: session.store.getState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a kick is saved, counted and shown large for three seconds', () => {
  const { open, play, state } = start();
  play(FRAMES);
  expect(open.record.mock.calls).toEqual([[KICK]]);
  jest.advanceTimersByTime(2999);
  expect(state()).toMatchObject({ kickCount: 1, call: { score: KICK.score, cue: KICK.cue } });
  jest.advanceTimersByTime(1);
  expect(state().call).toBeNull();
});

test('a second kick gets its own three seconds', () => {
  const { play, state } = start();
  play(FRAMES);
  jest.advanceTimersByTime(2000);
  play(drawn({ startMs: FRAMES.at(-1).tMs + 33 }));
  jest.advanceTimersByTime(2999);
  expect(state()).toMatchObject({ kickCount: 2, call: { type: 'score' } });
});

describe.each([
  ['End', (session) => session.end()],
  ['a pause', (session) => session.pause('away')],
])('%s', (_, stop) => {
  test('does not score a kick that is in the air, even when its frames carry on', () => {
    const { open, session, play } = start();
    play(FRAMES.slice(0, IN_THE_AIR));
    stop(session);
    play(FRAMES.slice(IN_THE_AIR));
    session.end();
    expect(open.record).not.toHaveBeenCalled();
  });

  test('keeps a kick that has landed but not yet settled, once', () => {
    const { open, session, play, state } = start();
    play(FRAMES.slice(0, SCORED_AT));
    expect(state().kickCount).toBe(0);
    stop(session);
    session.end();
    expect(open.record).toHaveBeenCalledTimes(1);
    expect(state().kickCount).toBe(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});

test('after a pause, a camera whose clock starts again is scored as usual', () => {
  const { open, session, play } = start();
  play(drawn({ startMs: 90_000 }).slice(0, IN_THE_AIR));
  session.pause('cameraLost');
  session.resume();
  play(FRAMES);
  expect(open.record.mock.calls).toEqual([[KICK]]);
});

test('a kick that the journal does not take is not counted', () => {
  const { open, play, state } = start();
  open.record.mockReturnValue(null);
  play(FRAMES);
  expect(state()).toMatchObject({ kickCount: 0, call: null });
});

test.each([
  [12, { kickCount: 1, pace: { tooSlow: false } }],
  [4, { kickCount: 0, call: null, pace: { tooSlow: true } }],
])('at %d frames a second, a kick leaves %j', (fps, expected) => {
  const { play, state } = start();
  play(drawn({ fps, standBeforeMs: 3000, standAfterMs: 1500 }));
  expect(state()).toMatchObject(expected);
});
