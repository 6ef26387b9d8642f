import { StyleSheet, View } from 'react-native';

import { PeakPose } from '@/features/journal';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { formatTime } from '@/shared/utils/dates';
import { openReplay } from '@/shared/utils/openReplay';
import { SIZE, SPACE, usePalette } from '@/theme';

import type { KickItem } from '../../domain/history.types';
import { Column } from '../Column';
import { CARD } from './cardStyles';

const LEG_NAMES = { left: 'Left leg', right: 'Right leg' };
const BEST_NAMES = { personal: 'Personal best', session: 'Session best' };

export function KickRow({ item: { kick, number, best, last } }: { item: KickItem }) {
  const palette = usePalette();
  const details = `${LEG_NAMES[kick.side]} · ${formatTime(kick.recordedAt)}`;
  const mark = best && BEST_NAMES[best];
  return (
    <Column>
      <Tappable
        aria-label={[`Kick ${number}`, `Score ${kick.score}`, mark, kick.cue, details]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => openReplay(kick)}
        style={[CARD.part, last && CARD.last, CARD.row, styles.row, { borderColor: palette.border }]}
      >
        <PeakPose kick={kick} size={SIZE.tile} />
        <View style={styles.text}>
          {mark && (
            <Typography variant="eyebrow" color="good">
              {mark}
            </Typography>
          )}
          <Typography variant="label">{kick.cue}</Typography>
          <Typography variant="meta" color="secondary">
            {`#${number} · ${details}`}
          </Typography>
        </View>
        <Typography variant="figure" color={best ? 'good' : 'text'}>
          {kick.score}
        </Typography>
      </Tappable>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZE.row, paddingRight: SPACE.md },
  text: { flex: 1 },
});
