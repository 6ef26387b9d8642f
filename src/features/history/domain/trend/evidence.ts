/**
 * What it takes to claim a change. The kicks of one session share a camera position and a day's form, so they
 * are not independent: the session is the unit, and a hundred kicks on one good day prove nothing.
 */

/** A shorter session's average is mostly luck. */
export const MIN_SESSION_KICKS = 5;

/** Each side of a comparison needs two sessions to have any spread. */
export const MIN_RUN = 2;

/** Keeps "now" recent in a history of years. */
export const MAX_RUN = 12;

/** A smaller change is within the measuring error, however steady. */
export const MIN_CHANGE = 3;

/**
 * Student's two-sided critical values, by the sessions on each side, from `MIN_RUN` to `MAX_RUN`. The score is
 * tested at 5%. The five subscores are five chances to be wrong, so each is tested at 1%.
 */
export const CRITICAL_T = {
  score: [4.3, 2.78, 2.45, 2.31, 2.23, 2.18, 2.14, 2.12, 2.1, 2.09, 2.07],
  subscore: [9.92, 4.6, 3.71, 3.36, 3.17, 3.05, 2.98, 2.92, 2.88, 2.85, 2.82],
};
