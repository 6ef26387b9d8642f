import { useState } from 'react';

import { KICK_NAMES, SAMPLE_KICKS } from '@/features/kick';

import { drawFootage } from '../domain/drawFootage';
import { Breakdown } from './Breakdown';
import { ReplayFrame } from './ReplayFrame';
import { Verdict } from './Verdict';

const [FAULTY] = SAMPLE_KICKS;

/** A drawn kick with a common fault, and a clean one to compare it with. */
export function SampleReplay() {
  const [sample] = useState(() => drawFootage(FAULTY));
  const [clean] = useState(() => drawFootage({ kickType: FAULTY.kickType, kickHeightDeg: 106 }));
  const [comparing, setComparing] = useState(false);
  const { kick } = sample;
  return (
    <ReplayFrame
      kickId={kick.id}
      eyebrow="Sample, not saved"
      title={`A drawn ${KICK_NAMES[kick.kickType].toLowerCase()}`}
    >
      <Verdict kick={kick} />
      <Breakdown
        {...sample}
        comparison={{ ...clean, name: 'a clean kick' }}
        comparing={comparing}
        onCompare={setComparing}
      />
    </ReplayFrame>
  );
}
