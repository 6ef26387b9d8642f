import type { KickResult, KickType } from '../kick.types';
import { entryFor } from '../scoring/cues';
import { weakestMetric } from '../scoring/weakestMetric';
import { LESSONS, MUAY_THAI_NOTE, type Lesson } from './lessons';

/** The explanation and practice drill behind a kick's cue, or null for a clean kick. */
export function coachingFor(
  { subscores, measures }: Pick<KickResult, 'subscores' | 'measures'>,
  kickType: KickType,
  { muayThai = false }: { muayThai?: boolean } = {},
): Lesson | null {
  const metric = weakestMetric(subscores);
  if (!metric) return null;
  const lesson = entryFor(LESSONS, kickType, metric, measures);
  const byDesign = muayThai && kickType === 'roundhouse' && (metric === 'chamber' || metric === 'snap');
  return byDesign ? { ...lesson, explanation: `${lesson.explanation} ${MUAY_THAI_NOTE}` } : lesson;
}
