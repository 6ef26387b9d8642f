import { KICK_TYPES } from '../kick.types';
import { CUES } from '../scoring/cues';
import { gradeKick } from '../scoring/gradeKick';
import { coachingFor } from './coachingFor';
import { LESSONS, MUAY_THAI_NOTE } from './lessons';

function coach(kickType, fault, options?) {
  const measures = { chamberDeg: 45, extensionDeg: 175, hipTurnDeg: 85, driftPct: 0, snapMs: 150, ...fault };
  return coachingFor({ measures, ...gradeKick(measures, kickType) }, kickType, options);
}

test('a clean kick has nothing to explain', () => {
  expect(coach('side', {})).toBeNull();
});

test('too little turn and too much get different lessons', () => {
  expect(coach('side', { hipTurnDeg: 50 })).toBe(LESSONS.side.underTurn);
  expect(coach('side', { hipTurnDeg: 130 })).toBe(LESSONS.side.overTurn);
});

test.each(KICK_TYPES)('every %s cue has a lesson, and none says to lock the knee', (kickType) => {
  expect(Object.keys(LESSONS[kickType])).toEqual(Object.keys(CUES[kickType]));
  expect(JSON.stringify(LESSONS[kickType])).not.toMatch(/lock/i);
});

test('only the chamber and snap of a muay thai roundhouse get the note', () => {
  const hasNote = (kickType, fault, muayThai) =>
    coach(kickType, fault, { muayThai })!.explanation.includes(MUAY_THAI_NOTE);
  expect(hasNote('roundhouse', { chamberDeg: 110 }, true)).toBe(true);
  expect(hasNote('roundhouse', { snapMs: null }, true)).toBe(true);
  expect(hasNote('roundhouse', { driftPct: 6 }, true)).toBe(false);
  expect(hasNote('roundhouse', { chamberDeg: 110 }, false)).toBe(false);
  expect(hasNote('side', { chamberDeg: 110 }, true)).toBe(false);
});
