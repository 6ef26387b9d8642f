import { clamp, lerp } from '@/shared/utils/numbers';

import type { KeyPosture, Posture } from './kicker.types';

/** Eases from each key to the next, so that no joint passes the value it has at a key. */
export function postureAt(keys: KeyPosture[], tMs: number): Posture {
  const next = clamp(keys.filter((key) => key.tMs <= tMs).length, 1, keys.length - 1);
  const [from, to] = [keys[next - 1], keys[next]];
  const share = (1 - Math.cos(Math.PI * clamp((tMs - from.tMs) / (to.tMs - from.tMs), 0, 1))) / 2;
  const posture = { ...from.posture };
  for (const joint of Object.keys(posture) as (keyof Posture)[]) {
    posture[joint] = lerp(from.posture[joint], to.posture[joint], share);
  }
  return posture;
}
