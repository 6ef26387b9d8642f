import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { PosePoint, PoseSource } from '@/features/pose';
import type { PreviewGeometry } from '@/shared/utils/pictureToView';
import { usePalette } from '@/theme';

import { NO_SKELETON, skeletonPath } from '../../domain/overlay/skeletonPath';
import { smoothPose } from '../../domain/overlay/smoothPose';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const BONE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** The tracked body. Each frame goes to the view through a shared value, so React renders nothing for it. */
export function Skeleton({ source, preview }: { source: PoseSource; preview: PreviewGeometry }) {
  const palette = usePalette();
  const path = useSharedValue(NO_SKELETON);
  const bones = useAnimatedProps(() => ({ d: path.get() }));

  useEffect(() => {
    let shown: PosePoint[] = [];
    return source.subscribe(({ points }) => {
      shown = smoothPose(shown, points);
      path.set(skeletonPath(shown, preview));
    });
  }, [source, preview, path]);

  return (
    <Svg width={preview.width} height={preview.height} style={StyleSheet.absoluteFill} aria-hidden>
      <AnimatedPath {...BONE} animatedProps={bones} stroke={palette.scrim} strokeWidth={8} />
      <AnimatedPath
        {...BONE}
        animatedProps={bones}
        stroke={palette.brand}
        strokeWidth={5}
        testID="skeleton"
      />
    </Svg>
  );
}
