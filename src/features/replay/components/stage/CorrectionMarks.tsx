import Svg, { Circle, Rect, Text } from 'react-native-svg';

import { FONT, usePalette } from '@/theme';

import type { Correction, Scene } from '../../domain/replay.types';
import { correctionLabelSpot } from '../../domain/scene/correctionLabelSpot';
import { KNEE_LABEL } from '../../domain/worklets/kneeLabelSpot';
import { Arrow } from './Arrow';

const FONT_PX = 13;
const LETTER_PX = 7;
/** In body heights. */
const RING_RADIUS = 0.065;

/** The ring round the joint, the way to move it, and a few words. */
export function CorrectionMarks({
  scene,
  correction,
  words,
}: {
  scene: Scene;
  correction: Correction;
  words: string;
}) {
  const palette = usePalette();
  const { joint, arrow, frame } = correction;
  const label = { width: words.length * LETTER_PX + 16, height: KNEE_LABEL.height };
  const { x, y } = correctionLabelSpot(scene, correction, label);
  const ring = { cx: joint.x, cy: joint.y, r: RING_RADIUS * scene.track.bodies[frame].size };
  return (
    <Svg {...scene.box}>
      <Circle {...ring} fill="none" stroke={palette.text} strokeWidth={2} />
      {arrow && <Arrow points={arrow} color={palette.good} />}
      <Rect
        {...label}
        x={x - label.width / 2}
        y={y - label.height / 2}
        rx={label.height / 2}
        fill={palette.good}
      />
      <Text
        x={x}
        y={y + 4.5}
        textAnchor="middle"
        fontFamily={FONT.semibold}
        fontSize={FONT_PX}
        fill={palette.background}
      >
        {words}
      </Text>
    </Svg>
  );
}
