import { METRICS, SAMPLE_KICKS } from '@/features/kick';
import { gap } from '@/shared/figure';

import { drawFootage } from '../drawFootage';
import { drawMoment } from '../worklets/drawMoment';
import { buildScene } from './buildScene';
import { correctionLabelSpot } from './correctionLabelSpot';

const BOX = { width: 326, height: 262 };
const LABEL = { width: 100, height: 24 };

test.each(SAMPLE_KICKS.filter(({ driftPct }) => driftPct > 0))(
  'a $kickType, its corrections and their labels fit the stage',
  (sample) => {
    const scene = buildScene(drawFootage(sample), null, BOX);
    const joints = [
      ...scene.track.bodies.flatMap((body) => [body.head, ...body.kickingLeg, ...body.supportLeg]),
      ...METRICS.flatMap((metric) => scene.corrections[metric].leg ?? []),
    ];
    expect(joints.filter(({ x, y }) => !(x > 0 && x < BOX.width && y > 0 && y < BOX.height))).toEqual([]);
    for (const correction of Object.values(scene.corrections)) {
      const spot = correctionLabelSpot(scene, correction, LABEL);
      const { kneeLabel } = drawMoment(scene, scene.track.timesMs[correction.frame]);
      const apart = Math.abs(spot.x - kneeLabel.x) > 73 || Math.abs(spot.y - kneeLabel.y) > 24;
      expect(apart).toBe(true);
      expect(Math.min(spot.x, BOX.width - spot.x)).toBeGreaterThan(LABEL.width / 2);
    }
  },
);

test('a ghost filmed smaller, later, slower and the other way round lies on the kick at the peak', () => {
  const footage = drawFootage({ kickType: 'side' });
  const rival = drawFootage({
    kickType: 'side',
    side: 'left',
    direction: 'right',
    width: 1280,
    height: 720,
    bodySize: 0.5,
    startMs: 5000,
    strikeMs: 400,
  });
  const { track, ghost } = buildScene(footage, rival, BOX);
  const [body, ghostBody] = [track.bodies[footage.kick.peakFrame], ghost.bodies[rival.kick.peakFrame]];
  expect(ghost.timesMs[rival.kick.peakFrame]).toBeCloseTo(track.timesMs[footage.kick.peakFrame]);
  expect(ghostBody.size).toBeCloseTo(body.size);
  expect(gap(ghostBody.kickingLeg[2], body.kickingLeg[2]) / body.size).toBeLessThan(0.06);
});

test('the corrected standing foot is back where it started', () => {
  const footage = drawFootage({ kickType: 'front_snap', driftPct: 8 });
  const { track, corrections, slideDirection } = buildScene(footage, null, BOX);
  const start = track.bodies[0];
  expect(gap(track.bodies[corrections.support.frame].supportLeg[4], start.supportLeg[4])).toBeGreaterThan(
    0.06 * start.size,
  );
  expect(gap(corrections.support.leg[4], start.supportLeg[4])).toBeLessThan(0.02 * start.size);
  expect(slideDirection).toBe(1);
});

test('on the key frames the knee reads the saved measures', () => {
  const { kick, clip } = drawFootage({ kickType: 'front_snap' });
  const measures = { ...kick.measures, chamberDeg: 50.45, extensionDeg: 170.45 };
  const { kneeDeg } = buildScene({ kick: { ...kick, measures }, clip }, null, BOX).track;
  expect([kneeDeg[kick.chamberFrame], kneeDeg[kick.peakFrame]]).toEqual([50.45, 170.45]);
});
