import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';
import Svg, { Line, Rect } from 'react-native-svg';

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

/** The moving body. The corrected leg lies between two layers of it, so that it does not hide the real one. */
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
        <Svg {...box}>
          <Rect y={floorY} width={box.width} height={box.height} fill={palette.border} opacity={0.6} />
          <Line x2={box.width} y1={floorY} y2={floorY} stroke={palette.outline} />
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
        {!correction?.inFront && correctedLeg}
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
          {scene.ghost && <LivePath moment={moment} part="ghost" fill={palette.compare} fillOpacity={0.45} />}
        </Svg>
        {correction?.inFront && correctedLeg}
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
