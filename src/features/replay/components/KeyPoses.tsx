import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { bodyColors, BodyShape, fitBodies, placeBody } from '@/shared/figure';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { RADIUS, SPACE, usePalette } from '@/theme';

import { keyMoments } from '../domain/keyMoments';
import type { Scene, ShownKick } from '../domain/replay.types';

const POSE = { width: 88, height: 68 };

interface KeyPosesProps {
  kick: ShownKick;
  scene: Scene;
  /** The frame that the picture is stopped on, if any. */
  current: number | null;
  onPick(frame: number): void;
}

/** One of the key frames, at the scale that fits all three. */
function SmallPose({ kick, scene, frame }: { kick: ShownKick; scene: Scene; frame: number }) {
  const palette = usePalette();
  const { bodies } = scene.track;
  const placement = fitBodies(
    keyMoments(kick).map((moment) => bodies[moment.frame]),
    POSE,
  );
  return (
    <Svg {...POSE} aria-hidden>
      <BodyShape
        body={placeBody(bodies[frame], placement)}
        colors={bodyColors(palette, scene.kicksWithNearLeg)}
      />
    </Svg>
  );
}

/** Chamber, peak and recoil side by side. */
export function KeyPoses({ kick, scene, current, onPick }: KeyPosesProps) {
  const palette = usePalette();
  return (
    <View role="group" aria-label="Key frames" style={styles.poses}>
      {keyMoments(kick).map(({ name, frame }) => {
        const angle = `${Math.round(scene.track.kneeDeg[frame])}°`;
        const chosen = frame === current;
        return (
          <Tappable
            key={name}
            aria-label={`${name}, frame ${frame + 1}, knee at ${angle}`}
            onPress={() => onPick(frame)}
            style={[
              styles.pose,
              chosen
                ? { borderColor: palette.brand, backgroundColor: palette.selected }
                : { borderColor: palette.border },
            ]}
          >
            <SmallPose kick={kick} scene={scene} frame={frame} />
            <Typography
              variant="caption"
              color={chosen ? 'brand' : 'text'}
              maxFontSizeMultiplier={1.6}
              style={styles.name}
            >
              {name} {angle}
            </Typography>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  poses: { flexDirection: 'row', gap: SPACE.sm },
  pose: {
    flex: 1,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.sm,
    alignItems: 'center',
    gap: SPACE.xs,
  },
  name: { maxWidth: '100%', textAlign: 'center' },
});
