/** Repeatable random numbers, so that a count of kicks always gives the same history. */
export function createRandom(seed: number) {
  let state = seed;
  const share = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  return {
    /** From 0 up to 1. */
    share,
    /** Both ends included. */
    whole: (low: number, high: number) => low + Math.floor(share() * (high - low + 1)),
    /** Bell-shaped about 0, with a standard deviation of 1. */
    noise: () => 2 * (share() + share() + share()) - 3,
  };
}

export type Random = ReturnType<typeof createRandom>;
