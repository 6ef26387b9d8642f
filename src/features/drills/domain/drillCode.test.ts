import * as fc from 'fast-check';

import { KICK_TYPES } from '@/features/kick';
import { readCode } from '@/shared/codes/readCode';
import { codeOf, mangles, names } from '@/shared/codes/testing/arbitraries';
import { writeCode } from '@/shared/codes/writeCode';

import { DRILL_CODE } from './drillCode';

const PLAN = { name: 'Três chutes 🥋', kickType: 'roundhouse', targetCount: 3, minScore: 60 };
const VERSION_1 =
  'eyJ2ZXJzaW9uIjoxLCJraW5kIjoiZHJpbGwiLCJuYW1lIjoiVHLDqnMgY2h1dGVzIPCfpYsiLCJraWNrVHlwZSI6InJvdW5kaG91c2UiLCJ0YXJnZXRDb3VudCI6MywibWluU2NvcmUiOjYwfQ==';

const plans = fc.record({
  name: names(40),
  kickType: fc.constantFrom(...KICK_TYPES),
  targetCount: fc.integer({ min: 1, max: 100 }),
  minScore: fc.integer({ min: 0, max: 100 }),
});
const readWith = (change) =>
  readCode(DRILL_CODE, codeOf({ version: 1, kind: 'drill', ...PLAN, ...change })).value;

test('a version 1 code keeps opening', () => {
  expect(readCode(DRILL_CODE, VERSION_1).value).toEqual(PLAN);
});

test('a code holds the plan and nothing else of a stored drill', () => {
  expect(writeCode(DRILL_CODE, { ...PLAN, id: 'mine', source: 'own', addedAt: 5 })).toBe(VERSION_1);
});

test('any drill survives the round trip, however its code is pasted', () => {
  fc.assert(
    fc.property(plans, mangles, (plan, mangle) => {
      expect(readCode(DRILL_CODE, mangle(writeCode(DRILL_CODE, plan))).value).toEqual(plan);
    }),
    { numRuns: 500 },
  );
});

test('a code that is cut off anywhere is refused', () => {
  const code = VERSION_1.replaceAll('=', '');
  for (let at = 1; at < code.length; at++) {
    expect(readCode(DRILL_CODE, code.slice(0, at)).value).toBeUndefined();
    expect(readCode(DRILL_CODE, code.slice(at)).value).toBeUndefined();
  }
});

test.each([
  { targetCount: 1 },
  { targetCount: 100 },
  { minScore: 0 },
  { minScore: 100 },
  { name: '👍🏽'.repeat(40) },
])('the limit %j is allowed', (change) => {
  expect(readWith(change)).toMatchObject(change);
});

test.each([
  { targetCount: 0 },
  { targetCount: 101 },
  { targetCount: 2.5 },
  { targetCount: '3' },
  { minScore: -1 },
  { minScore: 101 },
  { minScore: null },
  { minScore: undefined },
  { name: ' ' },
  { name: 'x'.repeat(41) },
  { name: ['Three'] },
  { kickType: 'axe' },
  { kickType: 'constructor' },
])('%j is refused', (change) => {
  expect(readWith(change)).toBeUndefined();
});
