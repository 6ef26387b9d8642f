import { smoothPose } from './smoothPose';

const at = (x) => [{ x, y: 0.5, z: 0, v: 1 }];

test('jitter is damped', () => {
  expect(smoothPose(at(0.5), at(0.504))[0].x).toBeCloseTo(0.5012, 4);
});

test('a fast foot is followed without lag', () => {
  expect(smoothPose(at(0.5), at(0.55))).toEqual(at(0.55));
});

test('a body that arrives or leaves, or follows a broken frame, is shown as it is', () => {
  expect(smoothPose([], at(0.3))).toEqual(at(0.3));
  expect(smoothPose(at(0.3), [])).toEqual([]);
  expect(smoothPose(at(NaN), at(0.3))).toEqual(at(0.3));
});
