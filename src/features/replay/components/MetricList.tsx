import { METRICS, type Metric } from '@/features/kick';
import { Section } from '@/shared/ui/Section';
import { Typography } from '@/shared/ui/Typography';

import type { Comparison, ShownKick } from '../domain/replay.types';
import { pointsLost } from '../domain/score/pointsLost';
import { MetricRow } from './MetricRow';

interface MetricListProps {
  kick: ShownKick;
  comparison?: Comparison | null;
  focus?: Metric | null;
  /** Left out when there is no picture to show. */
  onPick?(metric: Metric): void;
}

export function MetricList({ kick, comparison = null, focus, onPick }: MetricListProps) {
  const lost = pointsLost(kick);
  const total = `This kick lost ${100 - kick.score} of 100 points.`;
  return (
    <Section title="The score, explained">
      <Typography variant="meta" color="secondary">
        {onPick ? `${total} Tap a row to see it.` : total}
      </Typography>
      {METRICS.map((metric) => (
        <MetricRow
          key={metric}
          kick={kick}
          metric={metric}
          lost={lost[metric]}
          comparison={comparison}
          selected={metric === focus}
          onPress={onPick && (() => onPick(metric))}
        />
      ))}
    </Section>
  );
}
