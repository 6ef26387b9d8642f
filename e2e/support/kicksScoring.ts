import type { ScoredKick } from '@/features/kick';
import { scoredKick } from '@/features/journal/testing/launch';

/** Kicks to seed where only the scores matter. Each has 100 power, 97 speed and 100 balance. */
export const kicksScoring = (...scores: number[]) =>
  scores.map((score) => ({ ...scoredKick(), score }) as ScoredKick);
