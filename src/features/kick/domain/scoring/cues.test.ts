import { KICK_TYPES } from '../kick.types';
import { onlyKick, record } from '../testing/recordings';
import { CUES } from './cues';

/** For each fault: its metric, what the kicker does wrong, and the same kick with the cue half obeyed. */
const FAULTS = (idealTurnDeg: number) => ({
  chamber: ['chamber', { chamberDeg: 95 }, { chamberDeg: 70 }],
  extension: ['extension', { extensionDeg: 135 }, { extensionDeg: 155 }],
  underTurn: ['hipTurn', { hipTurnDeg: idealTurnDeg - 50 }, { hipTurnDeg: idealTurnDeg - 30 }],
  overTurn: ['hipTurn', { hipTurnDeg: idealTurnDeg + 50 }, { hipTurnDeg: idealTurnDeg + 30 }],
  support: ['support', { driftPct: 7 }, { driftPct: 3 }],
  snap: ['snap', { snapMs: 480 }, { snapMs: 300 }],
});
const IDEAL_TURN_DEG = { front_snap: 10, side: 90, roundhouse: 75 };
const ALL = KICK_TYPES.flatMap((kickType) =>
  Object.entries(CUES[kickType]).map(([fault, cue]) => ({ kickType, fault, cue })),
);

test.each(ALL)('obeying $cue raises its subscore in a $kickType kick', ({ kickType, fault, cue }) => {
  const [metric, wrong, better] = FAULTS(IDEAL_TURN_DEG[kickType])[fault];
  const [before, after] = [wrong, better].map((options) => onlyKick(record({ kickType, ...options })));
  expect(before.cue).toBe(cue);
  expect(after.subscores[metric]).toBeGreaterThan(before.subscores[metric] + 25);
  expect(after.score).toBeGreaterThan(before.score);
});

test('every cue is its own, is short enough to hear, and spares the knee', () => {
  expect(new Set(ALL.map(({ cue }) => cue)).size).toBe(17);
  expect(ALL.filter(({ cue }) => cue.split(' ').length > 10 || /lock/i.test(cue))).toEqual([]);
  expect(ALL.filter(({ cue }) => /planted/.test(cue)).map(({ kickType }) => kickType)).toEqual([
    'front_snap',
  ]);
});
