import { describeMeasure } from './describeMeasure';

const measures = { chamberDeg: 77.6, extensionDeg: 164.2, hipTurnDeg: 41, driftPct: 3.04, snapMs: 276.4 };
const kick = { kickType: 'roundhouse', measures, subscores: { hipTurn: 99 }, fullRecoil: true };

test.each([
  ['chamber', 'Knee folded to 78°', '45°'],
  ['extension', 'Knee opened to 164°', '175°'],
  ['hipTurn', 'Hips turned 41°', '60–90°'],
  ['support', 'Foot slid 3% of your height', '0%'],
  ['snap', 'Came back in 276 ms', '150 ms'],
])('%s gives its measure and its target', (metric, measured, target) => {
  expect(describeMeasure(kick, metric)).toEqual({ measured, target });
});

test('a near miss does not round to its target', () => {
  const nearly = { ...kick, measures: { ...measures, hipTurnDeg: 90.4 } };
  expect(describeMeasure(nearly, 'hipTurn').measured).toBe('Hips turned 90.4°');
});

test('a kick with no full recoil says so, with or without a time', () => {
  const partial = { ...kick, fullRecoil: false };
  expect(describeMeasure(partial, 'snap').measured).toBe('No full recoil: on pace for 276 ms');
  expect(describeMeasure({ ...partial, measures: { ...measures, snapMs: null } }, 'snap').measured).toBe(
    'No full recoil: the knee never bent back',
  );
});
