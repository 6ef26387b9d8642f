import type { Kick, Session } from '@/features/journal';
import type { Side } from '@/features/pose';
import { memoizeByObject } from '@/shared/utils/memoizeByObject';

const byLeg = memoizeByObject(({ kicks }: Session) => ({
  left: kicks.filter((kick) => kick.side === 'left'),
  right: kicks.filter((kick) => kick.side === 'right'),
}));

/** The same array for as long as the session is unchanged. A null `side` gives both legs. */
export function kicksOfLeg(session: Session, side: Side | null): readonly Kick[] {
  return side ? byLeg(session)[side] : session.kicks;
}
