import { randomUUID } from 'node:crypto';

const KICK = { peakFootSpeed: 4, chamberToPeakMs: 120, subscores: { support: 100 } };

/** A session as the journal lists it, with a kick a second. A number stands for a kick with that score. */
export function sessionOf(kicks, { kickType = 'front_snap', startedAt = 0 } = {}) {
  const id = randomUUID();
  return {
    id,
    kickType,
    startedAt,
    endedAt: startedAt + 1000 * kicks.length,
    kicks: kicks.map((kick, i) => ({
      ...KICK,
      id: `${id}/${i}`,
      sessionId: id,
      kickType,
      recordedAt: startedAt + 1000 * (i + 1),
      ...(typeof kick === 'number' ? { score: kick } : { score: 50, ...kick }),
    })),
  };
}

export const times = (count, kick) => Array(count).fill(kick);
