import { analyzeFrames, drawKick, type KickType } from '@/features/kick';
import { lerp } from '@/shared/utils/numbers';

const STEPS = 512;

/** Draws a kick that the real rules give exactly `score`, by making a clean kick sloppier until they do. */
export function drawKickScoring(score: number, kickType: KickType) {
  const draw = (step: number) =>
    drawKick({
      kickType,
      chamberDeg: lerp(45, 100, step / STEPS),
      extensionDeg: lerp(175, 145, step / STEPS),
      driftPct: lerp(0, 9, step / STEPS),
      snapMs: lerp(150, 450, step / STEPS),
    });
  const scoreAt = (step: number) => {
    const { frames, width, height } = draw(step);
    return analyzeFrames(frames, width / height, kickType).kicks[0].score;
  };
  const firstStepUnder = (limit: number) => {
    let [better, worse] = [0, STEPS];
    while (worse - better > 1) {
      const middle = Math.floor((better + worse) / 2);
      if (scoreAt(middle) < limit) worse = middle;
      else better = middle;
    }
    return worse;
  };
  // The middle of the kicks that share the score, where the frames before the kick cannot tip the rounding.
  const step = (firstStepUnder(score + 1) + firstStepUnder(score) - 1) / 2;
  if (scoreAt(step) !== score) throw new Error(`No drawn ${kickType} kick scores ${score}.`);
  return draw(step);
}
