import { useState } from 'react';

import { PeakPose, type Kick } from '@/features/journal';
import { Button } from '@/shared/ui/Button';
import { Row } from '@/shared/ui/Row';
import { Section } from '@/shared/ui/Section';
import { Typography } from '@/shared/ui/Typography';
import { formatTime } from '@/shared/utils/dates';
import { openReplay } from '@/shared/utils/openReplay';
import { SIZE } from '@/theme';

/** A usual session fits in one batch, and a very long one still opens at once. */
const BATCH = 50;

export function KickList({ kicks, best }: { kicks: readonly Kick[]; best: Kick }) {
  const [shown, setShown] = useState(BATCH);
  return (
    <Section title="Kicks">
      {kicks.slice(0, shown).map((kick, i) => {
        const isBest = kick === best && kicks.length > 1;
        const details = `${kick.side === 'left' ? 'Left' : 'Right'} leg · ${formatTime(kick.recordedAt)}`;
        return (
          <Row
            key={kick.id}
            aria-label={`Kick ${i + 1} · Score ${kick.score}${isBest ? ' · Session best' : ''} · ${kick.cue} · ${details}`}
            onPress={() => openReplay(kick)}
            leading={<PeakPose kick={kick} size={SIZE.tile} />}
            title={kick.cue}
            meta={`#${i + 1} · ${details}${isBest ? ' · Best' : ''}`}
            trailing={
              <Typography variant="figure" color={isBest ? 'good' : 'text'}>
                {kick.score}
              </Typography>
            }
          />
        );
      })}
      {kicks.length > shown && (
        <Button
          kind="secondary"
          label={`Show more (${kicks.length - shown} left)`}
          onPress={() => setShown(shown + BATCH)}
        />
      )}
    </Section>
  );
}
