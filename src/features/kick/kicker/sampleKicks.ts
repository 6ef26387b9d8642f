import type { KickerOptions } from './kicker.types';
import { withDefaults } from './withDefaults';

const FAIR = { chamberDeg: 56, extensionDeg: 168, driftPct: 1.2, snapMs: 220 };

const FAULTS: Partial<KickerOptions>[] = [
  { kickType: 'front_snap', ...FAIR, chamberDeg: 92 },
  { kickType: 'front_snap', ...FAIR, driftPct: 6 },
  { kickType: 'front_snap' },
  { kickType: 'side', ...FAIR, extensionDeg: 142 },
  { kickType: 'side', ...FAIR, hipTurnDeg: 52 },
  { kickType: 'side' },
  { kickType: 'roundhouse', ...FAIR, hipTurnDeg: 32 },
  { kickType: 'roundhouse', ...FAIR, snapMs: 460 },
  { kickType: 'roundhouse' },
];

/** For each type, two kicks with a common fault and then a clean one. */
export const SAMPLE_KICKS: KickerOptions[] = FAULTS.map(withDefaults);
