import CircleCheck from 'lucide-react-native/icons/circle-check';
import Target from 'lucide-react-native/icons/target';
import type { ComponentProps } from 'react';

import { ProgressBar } from '@/shared/ui/ProgressBar';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';
import { Typography } from '@/shared/ui/Typography';

import { describeDrill } from '../domain/describeDrill';
import type { DrillProgress } from '../domain/drill.types';

interface DrillRowProps extends Omit<ComponentProps<typeof Row>, 'leading' | 'title' | 'meta' | 'children'> {
  drill: DrillProgress;
}

export function DrillRow({ drill, ...row }: DrillRowProps) {
  const done = drill.status === 'done';
  const count = `${drill.completedCount} of ${drill.targetCount}`;
  return (
    <Row
      {...row}
      leading={<Tile icon={done ? CircleCheck : Target} />}
      title={drill.name}
      meta={describeDrill(drill)}
    >
      <ProgressBar share={drill.completedCount / drill.targetCount} color={done ? 'good' : 'brand'} />
      <Typography variant="label" color={done ? 'good' : 'text'}>
        {done ? `Done · ${count}` : count}
      </Typography>
    </Row>
  );
}
