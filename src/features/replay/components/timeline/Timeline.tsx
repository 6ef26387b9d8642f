import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { FONT, RADIUS, SPACE, TYPE, usePalette } from '@/theme';

import { frameCaptions } from '../../domain/frameCaptions';
import { keyMoments } from '../../domain/keyMoments';
import type { Scene, ShownKick } from '../../domain/replay.types';
import { spreadLabels } from '../../domain/spreadLabels';
import type { Playback } from '../../hooks/usePlayback';
import { useScrubGesture } from '../../hooks/useScrubGesture';
import { LiveText } from '../LiveText';
import { CURVE_HEIGHT, KneeCurve } from './KneeCurve';

const INSET_PX = 10;
const LABEL_WIDTH = 54;
const KNOB_PX = 14;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimelineProps {
  kick: ShownKick;
  scene: Scene;
  playback: Playback;
  liveFrame: SharedValue<number>;
  showsSnapTarget: boolean;
}

/** The scrubber, lying over the knee's curve. */
export function Timeline({ kick, scene, playback, liveFrame, showsSnapTarget }: TimelineProps) {
  const palette = usePalette();
  const { timeMs, frame } = playback;
  const { timesMs, kneeDeg } = scene.track;
  const { width } = scene.box;
  const pxPerMs = (width - 2 * INSET_PX) / timesMs[timesMs.length - 1];
  const xOf = (tMs: number) => INSET_PX + tMs * pxPerMs;
  const keyFrames = keyMoments(kick).map((moment) => moment.frame);
  const labelXs = spreadLabels(
    keyFrames.map((key) => xOf(timesMs[key])),
    LABEL_WIDTH,
    width,
  );
  const gesture = useScrubGesture(playback, {
    timesMs,
    startX: INSET_PX,
    pxPerMs,
    keyFrames,
    labelXs,
    labelWidth: LABEL_WIDTH,
    labelsY: CURVE_HEIGHT,
  });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: timeMs.get() * pxPerMs }] }));
  const captions = frameCaptions(kick, scene.track);
  const { position, phase } = captions[frame];
  const ink = { backgroundColor: palette.text };
  return (
    <View style={styles.timeline}>
      <View style={styles.captions}>
        <LiveText
          testID="phase"
          texts={captions.map((caption) => `Knee angle · ${caption.phase}`)}
          frame={liveFrame}
          style={[styles.caption, { color: palette.secondary }]}
        />
        <LiveText
          testID="position"
          texts={captions.map((caption) => caption.position)}
          frame={liveFrame}
          style={[styles.caption, styles.position, { color: palette.text }]}
        />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          focusable
          accessibilityRole="adjustable"
          aria-label="Frame"
          aria-valuemin={1}
          aria-valuemax={timesMs.length}
          aria-valuenow={frame + 1}
          aria-valuetext={`${position}, ${phase}, knee at ${Math.round(kneeDeg[frame])}°`}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            playback.step(nativeEvent.actionName === 'increment' ? 1 : -1)
          }
        >
          <KneeCurve
            kick={kick}
            scene={scene}
            width={width}
            xOf={xOf}
            labelXs={labelXs}
            showsSnapTarget={showsSnapTarget}
          />
          <Animated.View style={[styles.playhead, following]}>
            <View style={[styles.knob, ink]} />
            <View style={[styles.needle, ink]} />
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { gap: SPACE.sm },
  captions: { flexDirection: 'row' },
  caption: {
    flex: 1,
    height: TYPE.caption.lineHeight + 2,
    fontFamily: FONT.semibold,
    fontSize: TYPE.caption.fontSize,
  },
  position: { textAlign: 'right' },
  playhead: {
    position: 'absolute',
    top: -KNOB_PX / 2,
    left: INSET_PX - KNOB_PX / 2,
    height: CURVE_HEIGHT + KNOB_PX / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  knob: { width: KNOB_PX, height: KNOB_PX, borderRadius: RADIUS.round },
  needle: { flex: 1, width: 2 },
});
