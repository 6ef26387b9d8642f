import { memoizeByObject } from '@/shared/utils/memoizeByObject';

import type { Session, SessionPage } from './journal.types';
import { regrade } from './regrade';

/** By a session's first page: the pages that it was last built from, and the result. */
const built = new WeakMap<SessionPage, { pages: SessionPage[]; session: Session }>();

function joinPages(pages: SessionPage[]): Session {
  const known = built.get(pages[0]);
  if (known?.pages.length === pages.length && known.pages.every((page, i) => page === pages[i])) {
    return known.session;
  }
  const header = pages[0].session;
  // Pages disagree on the type only if a correction was cut short. The first page is corrected first.
  const kicks = pages.flatMap((page) => page.kicks.map((kick) => regrade(kick, header.kickType)));
  const endedAt = Math.max(
    kicks[kicks.length - 1].recordedAt,
    ...pages.map((page) => page.session.endedAt ?? 0),
  );
  const session = { ...header, endedAt, kicks };
  built.set(pages[0], { pages, session });
  return session;
}

/** The sessions that stored pages hold, newest first. */
export const sessionsOf = memoizeByObject(
  (pagesById: ReadonlyMap<string, SessionPage>): readonly Session[] => {
    const groups = new Map<string, SessionPage[]>();
    for (const id of [...pagesById.keys()].sort()) {
      const page = pagesById.get(id)!;
      groups.set(page.session.id, [...(groups.get(page.session.id) ?? []), page]);
    }
    return [...groups.values()].map(joinPages).sort((a, b) => b.startedAt - a.startedAt);
  },
);
