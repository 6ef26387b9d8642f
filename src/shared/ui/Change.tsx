import type { TypeName } from '@/theme';

import { signed } from '../utils/wording';
import { Typography } from './Typography';

/** A rise or a fall, with its sign and its colour. */
export function Change({ change, variant = 'label' }: { change: number; variant?: TypeName }) {
  return (
    <Typography variant={variant} color={change > 0 ? 'good' : change < 0 ? 'error' : 'secondary'}>
      {signed(change)}
    </Typography>
  );
}
