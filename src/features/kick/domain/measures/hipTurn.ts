import { inSpace } from '../body/perspective';
import type { Take } from '../body/pose.types';
import { angleDeg, cross, minus, type Vector } from '../body/vector';
import { pathOf } from '../series/curves';
import { MEASURE } from '../thresholds';
import { cameraTilt } from './cameraTilt';
import type { LegInSpace } from './fitLegDepth';

/** The angle at the peak between the hip line and the level line square to the kick: 0° facing the target, 90° side-on. */
export function hipTurn(take: Take, legs: LegInSpace[], peakMs: number, doubt: number): number {
  const { poses, timesMs, side, support, aspect } = take;
  const atPeak = (lines: Vector[], reachMs: number) => pathOf(timesMs, lines, doubt * reachMs)(peakMs);
  const aim = atPeak(
    legs.map(({ hip, ankle }) => minus(ankle, hip)),
    MEASURE.aimMs,
  );
  const hipLine = atPeak(
    legs.map(({ hip }, i) => minus(hip, inSpace(poses[i].points[support.hip], aspect))),
    MEASURE.hipsMs,
  );
  const tilt = cameraTilt(take);
  const down = { x: 0, y: Math.cos(tilt), z: -Math.sin(tilt) };
  return angleDeg(hipLine, side === 'right' ? cross(down, aim) : cross(aim, down));
}
