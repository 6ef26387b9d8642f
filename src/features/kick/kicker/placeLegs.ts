import type { Vector } from '../domain/body/vector';
import { BONES } from './bones';
import { blend, cos, heading, sin, squareTo, turned, UP, walk } from './directions';
import type { Posture } from './kicker.types';

/** Hip, knee, ankle, heel and toe. */
type Leg = Vector[];

const reachOf = (kneeDeg: number) => 2 * BONES.leg * sin(kneeDeg / 2);

function foot(ankle: Vector, forward: Vector, down: Vector): Vector[] {
  const sole = walk(ankle, [down, BONES.ankleHeight]);
  return [ankle, walk(sole, [forward, -BONES.ankleToHeel]), walk(sole, [forward, BONES.ankleToToe])];
}

/** Built from the toe up, so that a pivot leaves the toe where it is. */
function supportLeg({ slide, pivotDeg, hipAhead, supportKneeDeg }: Posture): Leg {
  const forward = heading(pivotDeg);
  const ankle = walk({ x: slide, y: BONES.ankleHeight, z: 0 }, [forward, -BONES.ankleToToe]);
  const reach = reachOf(supportKneeDeg);
  const ahead = slide + hipAhead - ankle.x;
  const rise = blend([heading(0), ahead], [UP, Math.sqrt(reach ** 2 - ahead ** 2)]);
  const knee = walk(ankle, [turned(rise, squareTo(rise, forward), 90 - supportKneeDeg / 2), BONES.leg]);
  return [walk(ankle, [rise, reach]), knee, ...foot(ankle, forward, { x: 0, y: -1, z: 0 })];
}

function kickingLeg(hip: Vector, { kneeDeg, legRaiseDeg, legOutDeg, legRollDeg, toePointDeg }: Posture): Leg {
  const swing = { x: sin(legRaiseDeg), y: -cos(legRaiseDeg), z: 0 };
  const aim = turned(swing, heading(-90), legOutDeg);
  const inward = turned(heading(90), swing, legOutDeg);
  const kneecap = turned({ x: cos(legRaiseDeg), y: sin(legRaiseDeg), z: 0 }, inward, legRollDeg);
  const along = (deg: number) => turned(aim, kneecap, deg);
  const foldDeg = 90 - kneeDeg / 2;
  const knee = walk(hip, [along(foldDeg), BONES.leg]);
  const ankle = walk(knee, [along(-foldDeg), BONES.leg]);
  return [hip, knee, ...foot(ankle, along(90 - foldDeg - toePointDeg), along(-foldDeg - toePointDeg))];
}

export function placeLegs(posture: Posture): { support: Leg; kicking: Leg } {
  const support = supportLeg(posture);
  // The kicking hip rises about the level line square to the kick, which leaves the turn as it is.
  const riseDeg = Math.max(0, posture.leanBackDeg * 0.25);
  const hipLine = turned(heading(-90), turned(heading(0), UP, riseDeg), posture.hipTurnDeg);
  return { support, kicking: kickingLeg(walk(support[0], [hipLine, BONES.hips]), posture) };
}
