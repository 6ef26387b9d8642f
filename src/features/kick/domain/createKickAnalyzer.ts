import { JOINTS, OTHER_SIDE, POINT_COUNT, type PoseFrame, type Side } from '@/features/pose';
import { median } from '@/shared/utils/numbers';

import { bodyHeight } from './body/bodyHeight';
import { angleDeg, distance, flatDistance, minus } from './body/vector';
import type { KickAnalyzer, KickEvent, KickType } from './kick.types';
import { gradeKick } from './scoring/gradeKick';

const SETTLE_MS = 300;
const tenth = (value: number) => Math.round(value * 10) / 10;

function judge(all: PoseFrame[], aspect: number, side: Side, fromMs: number, toMs: number, type: KickType) {
  const discard = (reason: 'short' | 'long' | 'bent'): KickEvent => ({
    type: 'discard',
    discard: { tMs: fromMs, reason },
  });
  if (toMs - fromMs < 250) return discard('short');
  if (toMs - fromMs > 3000) return discard('long');
  const frames = all.filter((_, i) => i % Math.ceil(all.length / 90) === 0);
  const at = (i: number, point: number) => {
    const { x, y, z } = frames[i].points[point];
    return { x: x * aspect, y, z: z * aspect };
  };
  const { hip, knee, ankle } = JOINTS[side];
  const support = JOINTS[OTHER_SIDE[side]];
  const height = median(frames.map(({ points }) => bodyHeight(points, aspect)));
  const kneeDeg = frames.map((_, i) =>
    tenth(angleDeg(minus(at(i, hip), at(i, knee)), minus(at(i, ankle), at(i, knee)))),
  );
  const indexes = frames.map((_, i) => i);
  const least = (among: number[], of: (i: number) => number) =>
    among.reduce((a, b) => (of(b) < of(a) ? b : a));
  const raised = indexes.slice(1, -1).filter((i) => at(i, ankle).y < at(i, support.knee).y);
  if (!raised.length) return discard('short');
  const peak = least(raised, (i) => -distance(at(i, hip), at(i, ankle)));
  if (kneeDeg[peak] <= 120) return discard('bent');
  const chamber = least(indexes.slice(0, peak), (i) => kneeDeg[i]);
  const refolded = indexes.slice(peak + 1).find((i) => kneeDeg[i] <= kneeDeg[chamber] + 20);
  const recoil = refolded ?? least(indexes.slice(peak + 1), (i) => kneeDeg[i]);
  const bendShare = (kneeDeg[peak] - kneeDeg[recoil]) / (kneeDeg[peak] - kneeDeg[chamber] - 20);
  const recoilMs = frames[recoil].tMs - frames[peak].tMs;
  const slid = (point: number) => flatDistance(at(chamber, point), at(recoil, point));
  const point = least([support.ankle, support.toe], slid);
  const hipLine = minus(at(peak, hip), at(peak, support.hip));
  const aim = minus(at(peak, ankle), at(peak, hip));
  const measures = {
    chamberDeg: kneeDeg[chamber],
    extensionDeg: kneeDeg[peak],
    hipTurnDeg: tenth(Math.abs(90 - angleDeg(hipLine, { ...aim, y: 0 }))),
    driftPct: tenth((100 * slid(point)) / height),
    snapMs: refolded ? tenth(recoilMs) : bendShare > 0 ? tenth(recoilMs / bendShare) : null,
  };
  const speeds = indexes
    .slice(1)
    .map((i) => (1000 * distance(at(i, ankle), at(i - 1, ankle))) / (frames[i].tMs - frames[i - 1].tMs));
  const kick = {
    ...gradeKick(measures, type),
    side,
    measures,
    fullRecoil: refolded !== undefined,
    chamberFrame: chamber,
    peakFrame: peak,
    recoilFrame: recoil,
    peakFootSpeed: tenth(Math.max(...speeds) / height),
    chamberToPeakMs: Math.round(frames[peak].tMs - frames[chamber].tMs),
    durationMs: Math.round(toMs - fromMs),
    aspect,
    frames,
    kneeDeg,
    slide: { point, fromFrame: chamber, toFrame: recoil },
  };
  return { type: 'kick', kick } satisfies KickEvent;
}

export function createKickAnalyzer(kickType: KickType): KickAnalyzer {
  let frames: PoseFrame[] = [];
  let lastAspect = 1;
  let kick: { side: Side; fromMs: number; landedMs: number | null } | null = null;

  function finish(): KickEvent[] {
    const ended = kick;
    kick = null;
    if (!ended || ended.landedMs === null) return [];
    return [judge(frames, lastAspect, ended.side, ended.fromMs, ended.landedMs, kickType)];
  }

  function push(frame: PoseFrame, aspect: number): KickEvent[] {
    const { tMs, points } = frame;
    if (points.length !== POINT_COUNT) {
      if (!kick || tMs - frames[frames.length - 1].tMs < SETTLE_MS) return [];
      if (kick.landedMs !== null) return finish();
      kick = null;
      return [{ type: 'discard', discard: { tMs, reason: 'lost' } }];
    }
    lastAspect = aspect;
    frames = [...frames.filter((kept) => tMs - kept.tMs <= (kick ? 4000 : SETTLE_MS)), frame];
    if (!kick) {
      const side = (['left', 'right'] as const).find(
        (leg) => points[JOINTS[leg].ankle].y < points[JOINTS[OTHER_SIDE[leg]].knee].y,
      );
      if (side) kick = { side, fromMs: tMs, landedMs: null };
      return [];
    }
    const support = JOINTS[OTHER_SIDE[kick.side]];
    const down = points[JOINTS[kick.side].ankle].y > (points[support.knee].y + points[support.ankle].y) / 2;
    kick.landedMs = down ? (kick.landedMs ?? tMs) : null;
    return kick.landedMs !== null && tMs - kick.landedMs >= SETTLE_MS ? finish() : [];
  }

  return { push, finish, isKicking: () => kick !== null };
}
