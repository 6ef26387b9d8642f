import { bestOfSession, betterKick, type Kick, type Session } from '@/features/journal';

/** The best other kick of the same type. It reads one remembered best for each session, not every kick. */
export function findRival(sessions: readonly Session[], kick: Kick): Kick | undefined {
  const rivals = sessions
    .filter(({ kickType }) => kickType === kick.kickType)
    .flatMap((session) =>
      session.id === kick.sessionId
        ? session.kicks.filter(({ id }) => id !== kick.id)
        : bestOfSession(session),
    );
  return rivals.length ? rivals.reduce(betterKick) : undefined;
}
