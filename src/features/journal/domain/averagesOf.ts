import { METRICS, type Grade, type Metric } from '@/features/kick';
import { mean } from '@/shared/utils/numbers';

type Averages = Record<'score' | Metric, number>;

/** Unrounded, and NaN for no kicks. */
export function averagesOf(kicks: readonly Grade[]): Averages {
  const averages = { score: mean(kicks.map((kick) => kick.score)) } as Averages;
  for (const metric of METRICS) averages[metric] = mean(kicks.map((kick) => kick.subscores[metric]));
  return averages;
}
