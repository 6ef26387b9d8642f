import * as fc from 'fast-check';

import { drawKick, SAMPLE_KICKS } from '@/features/kick';

import { silhouettePath } from './bodyPaths';
import { fitBodies } from './fitBodies';
import { placeBody } from './placeBody';
import { gap } from './points';
import { toBody } from './toBody';

function bodiesOf(options: Parameters<typeof drawKick>[0]) {
  const { frames, width, height } = drawKick({ ...options, fps: 10 });
  return frames.map(({ points }) => toBody(points, width / height, 'right'));
}

test('every outline of a kick lies inside the box that it was fitted to', () => {
  const side = fc.integer({ min: 32, max: 600 });
  fc.assert(
    fc.property(fc.constantFrom(...SAMPLE_KICKS), side, side, (sample, width, height) => {
      const bodies = bodiesOf(sample);
      const placement = fitBodies(bodies, { width, height });
      const path = bodies.map((body) => silhouettePath(placeBody(body, placement))).join('');
      const ends = [...path.matchAll(/(\S+) (-?[\d.]+)[AZL]/g)].map(([, x, y]) => [
        Number(x.replace(/.*[ML]/, '')),
        Number(y),
      ]);
      expect(ends.length).toBeGreaterThan(100);
      expect(ends.filter(([x, y]) => !(x > -1 && x < width + 1 && y > -1 && y < height + 1))).toEqual([]);
    }),
    { numRuns: 10 },
  );
});

test('a body has the same proportions in a portrait and a landscape picture', () => {
  const [portrait, landscape] = [
    { width: 720, height: 1280, bodySize: 0.3 },
    { width: 1280, height: 720, bodySize: 0.53 },
  ].map((picture) => {
    const { kickingLeg, supportLeg } = bodiesOf({ kickType: 'front_snap', ...picture })[11];
    return gap(kickingLeg[0], kickingLeg[2]) / gap(supportLeg[0], supportLeg[2]);
  });
  expect(portrait).toBeCloseTo(landscape, 1);
});
