import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/shared/ui/Choice';
import { IconButton } from '@/shared/ui/IconButton';
import { SPACE, usePalette } from '@/theme';

import type { PlaybackSettings } from '../domain/replay.types';
import type { Playback } from '../hooks/usePlayback';

const SPEEDS = [0.25, 0.5, 1].map((value) => ({ value, label: `${value}×` }));

interface TransportProps {
  playback: Playback;
  settings: PlaybackSettings;
  onChange(settings: Partial<PlaybackSettings>): void;
}

export function Transport({
  playback: { playing, toggle, step },
  settings: { speed, loop },
  onChange,
}: TransportProps) {
  const palette = usePalette();
  return (
    <View style={styles.transport}>
      <View style={styles.group}>
        <IconButton icon={StepBack} label="Previous frame" onPress={() => step(-1)} />
        <IconButton
          icon={playing ? Pause : Play}
          label={playing ? 'Pause' : 'Play'}
          color="onBrand"
          onPress={toggle}
          style={{ backgroundColor: palette.brand }}
        />
        <IconButton icon={StepForward} label="Next frame" onPress={() => step(1)} />
      </View>
      <Choice
        label="Speed"
        hideLabel
        options={SPEEDS}
        value={speed}
        onChange={(to) => onChange({ speed: to })}
      />
      <IconButton
        icon={Repeat}
        label="Loop"
        role="switch"
        aria-checked={loop}
        color={loop ? 'brand' : 'secondary'}
        onPress={() => onChange({ loop: !loop })}
        style={loop && [styles.on, { backgroundColor: palette.selected, borderColor: palette.brand }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven thumb-sized controls need a little more than a small phone's column.
  transport: {
    marginHorizontal: -SPACE.md + SPACE.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
  group: { flexDirection: 'row' },
  on: { borderWidth: 1 },
});
