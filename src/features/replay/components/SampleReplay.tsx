import { useState } from 'react';

import { KICK_NAMES } from '@/features/kick';

import { drawSample } from '../domain/drawSample';
import { Breakdown } from './Breakdown';
import { ReplayFrame } from './ReplayFrame';
import { Verdict } from './Verdict';

export function SampleReplay() {
  const [{ sample, clean }] = useState(drawSample);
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
