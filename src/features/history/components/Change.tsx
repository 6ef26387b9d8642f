import { Typography } from '@/shared/ui/Typography';
import { signed } from '@/shared/utils/wording';
import type { TypeName } from '@/theme';

export function Change({ change, variant = 'label' }: { change: number; variant?: TypeName }) {
  return (
    <Typography variant={variant} color={change > 0 ? 'good' : change < 0 ? 'error' : 'secondary'}>
      {signed(change)}
    </Typography>
  );
}
