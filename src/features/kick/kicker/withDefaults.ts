import type { KickType } from '../domain/kick.types';
import type { KickerOptions } from './kicker.types';

const CLEAN_HIP_TURN_DEG: Record<KickType, number> = { front_snap: 10, side: 90, roundhouse: 75 };

/** Whatever is left out is that of a clean kick, filmed the way Setup asks. */
export function withDefaults(options: Partial<KickerOptions>): KickerOptions {
  const { kickType = 'front_snap' } = options;
  return {
    kickType,
    side: 'right',
    // The turning kicks use the leg farther from the camera, so that the chest turns toward it.
    direction: kickType === 'front_snap' ? 'right' : 'left',
    chamberDeg: 45,
    extensionDeg: 175,
    hipTurnDeg: CLEAN_HIP_TURN_DEG[kickType],
    driftPct: 0,
    snapMs: 150,
    refoldGapDeg: 6,
    strikeMs: 200,
    kickHeightDeg: 96,
    facingDeg: 0,
    fps: 30,
    width: 480,
    height: 640,
    bodySize: 0.58,
    centreX: 0.5,
    floorY: 0.82,
    standBeforeMs: 600,
    standAfterMs: 700,
    startMs: 0,
    ...options,
  };
}
