import { KICK_NAMES } from '@/features/kick';
import { Row } from '@/shared/ui/Row';
import { signed } from '@/shared/utils/wording';

import type { Trend } from '../domain/coach.types';
import { TrendChart } from './TrendChart';

export function TrendRow({ kickType, weeks }: Trend) {
  const latest = weeks[weeks.length - 1].avg;
  const change = weeks.length > 1 ? `, ${signed(latest - weeks[0].avg)} since the first` : '';
  return (
    <Row title={KICK_NAMES[kickType]} meta={`${latest} in the latest week${change}`}>
      <TrendChart weeks={weeks} />
    </Row>
  );
}
