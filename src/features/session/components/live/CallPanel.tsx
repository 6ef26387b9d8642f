import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACE } from '@/theme';

import { callInWords } from '../../domain/live/callInWords';
import type { Call, ScoreCall } from '../../domain/live/live.types';
import { DistantText } from './DistantText';
import { LargeScore } from './LargeScore';
import { Panel } from './Panel';

/** The latest score or refusal, large; once that has been shown, the last cue alone. */
export function CallPanel({ call, lastScore }: { call: Call | null; lastScore: ScoreCall | null }) {
  // By the call and not by its words, so that two equal kicks are both announced.
  useEffect(() => {
    if (call) AccessibilityInfo.announceForAccessibility(callInWords(call));
  }, [call]);
  const cue = call?.type === 'refusal' ? call.message : lastScore?.cue;
  return (
    <View role="status" aria-label="Last kick" style={styles.bottom}>
      {cue ? (
        <Panel ground={call?.type === 'refusal' ? 'brand' : 'element'} style={styles.panel}>
          {call?.type === 'score' && <LargeScore call={call} />}
          <DistantText color={call?.type === 'refusal' ? 'onBrand' : 'text'}>{cue}</DistantText>
        </Panel>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { flex: 1, justifyContent: 'flex-end' },
  panel: { paddingVertical: SPACE.md, gap: SPACE.sm },
});
