import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers-2';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { CLEAN_SUBSCORE, type Metric } from '@/features/kick';
import { RADIUS, SPACE, usePalette } from '@/theme';

import type { Comparison, Scene, ShownKick } from '../domain/replay.types';
import { describeStage } from '../domain/score/describeStage';
import { nearestFrame } from '../domain/worklets/frameAt';
import type { Playback } from '../hooks/usePlayback';
import { DIAGRAM } from './diagrams/diagram';
import { MetricCard } from './MetricCard';
import { Stage } from './stage/Stage';
import { StageNote } from './StageNote';
import { Timeline } from './timeline/Timeline';

interface PlayerProps {
  kick: ShownKick;
  scene: Scene;
  playback: Playback;
  focus: Metric | null;
  /** The kick that the scene's ghost is. */
  ghost: Comparison | null;
}

/** The picture, what it shows in words, and the scrubber. */
export function Player({ kick, scene, playback, focus, ghost }: PlayerProps) {
  const palette = usePalette();
  const { timeMs } = playback;
  const { timesMs } = scene.track;
  const liveFrame = useDerivedValue(() => nearestFrame(timesMs, timeMs.get()));
  return (
    <>
      <View style={[styles.card, { borderColor: palette.border }]}>
        <Stage
          kick={kick}
          scene={scene}
          focus={focus}
          timeMs={timeMs}
          liveFrame={liveFrame}
          label={describeStage(kick, focus, ghost)}
        />

        <View style={styles.caption}>
          {focus ? (
            <MetricCard
              kick={kick}
              metric={focus}
              scene={scene}
              onPress={() => playback.glideTo(scene.corrections[focus].frame)}
            />
          ) : ghost ? (
            <StageNote
              icon={Layers}
              color="compare"
              title={`The blue ghost is ${ghost.name}: ${ghost.kick.score}`}
              detail="Both kicks peak at the same moment."
            />
          ) : (
            <StageNote
              icon={CircleCheck}
              color="good"
              title="Nothing to correct"
              detail={`All five subscores are ${CLEAN_SUBSCORE} or more.`}
            />
          )}
        </View>
      </View>
      <Timeline
        kick={kick}
        scene={scene}
        playback={playback}
        liveFrame={liveFrame}
        showsSnapTarget={focus === 'snap'}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  caption: { minHeight: DIAGRAM.height + SPACE.sm, paddingHorizontal: SPACE.sm, justifyContent: 'center' },
});
