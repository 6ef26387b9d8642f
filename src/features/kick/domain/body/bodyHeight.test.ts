import { expectNear, record } from '../testing/recordings';
import { bodyHeight } from './bodyHeight';

test.each([
  [480, 640],
  [1280, 720],
])('the standing height holds through a kick in a %i by %i picture', (width, height) => {
  const { frames, aspect, peak } = record({ width, height, bodySize: 0.5 });
  for (const n of [0, peak - 6, peak]) expectNear(bodyHeight(frames[n].points, aspect), 0.5, 0.025);
});
