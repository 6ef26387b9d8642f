import { bearingRad, gap, polar, RAD_PER_DEG, type Point } from '@/shared/figure';

/** A straighter leg than this does not show which way it folds. */
const STRAIGHTEST_FOLDABLE_DEG = 150;

/**
 * The leg with its thigh kept and its knee at another angle. The new shin is a blend of the old thigh and
 * shin, which holds in any view, so a leg that folds toward the camera stays foreshortened.
 */
export function bendKnee([hip, knee, ankle, ...foot]: Point[], fromDeg: number, toDeg: number): Point[] {
  const sin = (deg: number) => Math.sin(deg * RAD_PER_DEG);
  const startDeg = toDeg < fromDeg ? Math.min(fromDeg, STRAIGHTEST_FOLDABLE_DEG) : fromDeg;
  const [ofThigh, ofShin] = [sin(startDeg - toDeg) / sin(startDeg), sin(toDeg) / sin(startDeg)];
  const blended = {
    x: knee.x + ofThigh * (hip.x - knee.x) + ofShin * (ankle.x - knee.x),
    y: knee.y + ofThigh * (hip.y - knee.y) + ofShin * (ankle.y - knee.y),
  };
  // Where the picture and the measured angle disagree, the blend would stretch the shin.
  const length = Math.min(gap(knee, blended), Math.max(gap(hip, knee), gap(knee, ankle)));
  const moved = polar(knee, bearingRad(knee, blended), length);
  const turnRad = bearingRad(knee, moved) - bearingRad(knee, ankle);
  return [
    hip,
    knee,
    moved,
    ...foot.map((end) => polar(moved, bearingRad(ankle, end) + turnRad, gap(ankle, end))),
  ];
}
