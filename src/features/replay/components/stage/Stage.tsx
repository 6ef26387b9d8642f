import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { Metric } from '@/features/kick';
import { bodyColors } from '@/shared/figure';
import { usePalette } from '@/theme';

import type { Scene, ShownKick } from '../../domain/replay.types';
import { correctionLabel } from '../../domain/score/correctionLabel';
import { drawMoment } from '../../domain/worklets/drawMoment';
import { CorrectedLeg } from './CorrectedLeg';
import { CorrectionLayer } from './CorrectionLayer';
import { CorrectionMarks } from './CorrectionMarks';
import { KneeNumber } from './KneeNumber';
import { LivePath } from './LivePath';

interface StageProps {
  kick: ShownKick;
  scene: Scene;
  focus: Metric | null;
  timeMs: SharedValue<number>;
  liveFrame: SharedValue<number>;
  /** What a screen reader says. */
  label: string;
}

/** The moving body. It is in layers, so that a corrected leg can lie just behind the real one. */
export function Stage({ kick, scene, focus, timeMs, liveFrame, label }: StageProps) {
  const palette = usePalette();
  const { box, floorY, track } = scene;
  const moment = useDerivedValue(() => drawMoment(scene, timeMs.get()));
  const colors = bodyColors(palette, scene.kicksWithNearLeg);
  const correction = focus && scene.corrections[focus];
  const correctedLeg = correction?.leg && (
    <CorrectionLayer frame={liveFrame} shownAt={correction.frame}>
      <Svg {...box}>
        <CorrectedLeg leg={correction.leg} size={track.bodies[0].size} shinOnly={correction.shinOnly} />
      </Svg>
    </CorrectionLayer>
  );
  return (
    <View style={{ backgroundColor: palette.element }}>
      <View accessible role="img" aria-label={label} style={box}>
        <View
          style={[
            styles.floor,
            { top: floorY, backgroundColor: palette.border, borderColor: palette.outline },
          ]}
        />
        {correction?.behind === 'supportLeg' && correctedLeg}
        <Svg {...box} style={StyleSheet.absoluteFill}>
          <LivePath
            moment={moment}
            part="trail"
            fill="none"
            stroke={palette.brand}
            strokeOpacity={0.35}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {(['farArm', 'supportLeg', 'trunk'] as const).map((part) => (
            <LivePath key={part} moment={moment} part={part} fill={colors[part]} />
          ))}
        </Svg>
        {correction?.behind === 'kickingLeg' && correctedLeg}
        <Svg {...box} style={StyleSheet.absoluteFill}>
          <LivePath
            moment={moment}
            part="arc"
            fill={palette.brand}
            fillOpacity={0.15}
            stroke={palette.brand}
            strokeWidth={1.5}
          />
          {(['kickingLeg', 'nearArm'] as const).map((part) => (
            <LivePath key={part} moment={moment} part={part} fill={colors[part]} />
          ))}
          {scene.ghost && <LivePath moment={moment} part="ghost" fill={palette.compare} fillOpacity={0.4} />}
        </Svg>
        {!correction?.behind && correctedLeg}
        {focus && correction && (
          <CorrectionLayer testID="correction" frame={liveFrame} shownAt={correction.frame}>
            <CorrectionMarks scene={scene} correction={correction} words={correctionLabel(kick, focus)} />
          </CorrectionLayer>
        )}
      </View>
      <KneeNumber kneeDeg={track.kneeDeg} frame={liveFrame} moment={moment} />
    </View>
  );
}

const styles = StyleSheet.create({
  floor: { position: 'absolute', left: 0, right: 0, bottom: 0, borderTopWidth: 1, opacity: 0.7 },
});
