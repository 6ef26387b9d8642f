import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { weakestMetric, type Metric } from '@/features/kick';
import { SPACE } from '@/theme';

import type { Comparison, Footage } from '../domain/replay.types';
import { usePlayback } from '../hooks/usePlayback';
import { useScene } from '../hooks/useScene';
import { useReplayKeys } from '../native/useReplayKeys';
import { changePlaybackSettings, usePlaybackSettings } from '../store/playback.store';
import { CompareSwitch } from './CompareSwitch';
import { KeyPoses } from './KeyPoses';
import { MetricList } from './MetricList';
import { Player } from './Player';
import { useScrollToTop } from './ReplayFrame';
import { Transport } from './Transport';

interface BreakdownProps extends Footage {
  comparison: Comparison | null;
  comparing: boolean;
  onCompare(comparing: boolean): void;
}

/** One kick, frame by frame. It opens paused on the fault, or on the peak of a clean kick. */
export function Breakdown({ kick, clip, comparison, comparing, onCompare }: BreakdownProps) {
  const scrollToTop = useScrollToTop();
  const settings = usePlaybackSettings();
  const [picked, setPicked] = useState<Metric | null>(null);

  const compared = comparing ? comparison : null;
  const ghost = compared?.clip ? { ...compared, clip: compared.clip } : null;
  const scene = useScene({ kick, clip }, ghost);

  const weakest = weakestMetric(kick.subscores);

  const focus = picked ?? (ghost ? null : weakest);
  const frameOf = (metric: Metric | null) => (metric ? scene.corrections[metric].frame : kick.peakFrame);
  const playback = usePlayback(scene.track.timesMs, frameOf(weakest), settings);
  const { glideTo } = playback;
  useReplayKeys(playback);

  function show(metric: Metric) {
    setPicked(metric);
    glideTo(frameOf(metric));
    scrollToTop();
  }

  function toggleCompare() {
    onCompare(!comparing);
    if (!comparison?.clip) return;
    setPicked(null);
    glideTo(frameOf(weakest));
    scrollToTop();
  }

  return (
    <>
      <Player kick={kick} scene={scene} playback={playback} focus={focus} ghost={ghost} />
      <Transport playback={playback} settings={settings} onChange={changePlaybackSettings} />
      <KeyPoses
        kick={kick}
        scene={scene}
        current={playback.playing ? null : playback.frame}
        onPick={glideTo}
      />
      <CompareSwitch
        kickType={kick.kickType}
        comparison={comparison}
        comparing={comparing}
        onToggle={toggleCompare}
      />
      <View style={styles.metrics}>
        <MetricList kick={kick} comparison={compared} focus={focus} onPick={show} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ metrics: { marginVertical: SPACE.md } });
