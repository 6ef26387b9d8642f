import * as fc from 'fast-check';

import { KICK_TYPES } from '@/features/kick';
import { JOINTS, NOSE, OTHER_SIDE } from '@/features/pose';
import { mean } from '@/shared/utils/numbers';

import { readFraming } from './guide/readFraming';
import { stanceFor } from './stanceFor';

const side = fc.constantFrom('left', 'right');
const forAnySetup = (check) =>
  fc.assert(
    fc.property(
      fc.constantFrom(...KICK_TYPES),
      fc.record({ leadSide: side, cameraSide: side }),
      fc.double({ min: 9 / 20, max: 21 / 9, noNaN: true }),
      (kickType, choices, aspect) => check(stanceFor(kickType, choices, aspect), choices, aspect),
    ),
  );

test('someone who stands exactly in the outline turns it green', () => {
  forAnySetup((points, _, aspect) => expect(readFraming(points, aspect)).toBe('ready'));
});

test('the chosen side is nearer the camera, and the lead foot is nearer the target', () => {
  forAnySetup((points, { leadSide, cameraSide }) => {
    const joint = (side, name) => points[JOINTS[side][name]];
    const way = Math.sign(points[NOSE].x - joint(cameraSide, 'ear').x);
    expect(joint(cameraSide, 'hip').z).toBeLessThan(joint(OTHER_SIDE[cameraSide], 'hip').z);
    expect(Math.sign(joint(leadSide, 'ankle').x - joint(OTHER_SIDE[leadSide], 'ankle').x)).toBe(way);
  });
});

test("the room in a phone's picture is on the target's side", () => {
  const centre = (cameraSide) =>
    mean(stanceFor('side', { leadSide: 'left', cameraSide }, 3 / 4).map(({ x }) => x));
  expect(centre('left')).toBeGreaterThan(0.6);
  expect(centre('right')).toBeLessThan(0.4);
});
