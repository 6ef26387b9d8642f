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

/** Chamber, peak and recoil side by side, at one scale. */
export function KeyPoses({ kick, scene: { track, kicksWithNearLeg }, current, onPick }: KeyPosesProps) {
  const palette = usePalette();
  const moments = keyMoments(kick);
  const placement = fitBodies(
    moments.map(({ frame }) => track.bodies[frame]),
    POSE,
  );
  return (
    <View role="group" aria-label="Key frames" style={styles.poses}>
      {moments.map(({ name, frame }) => {
        const angle = `${Math.round(track.kneeDeg[frame])}°`;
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
            <Svg {...POSE} aria-hidden>
              <BodyShape
                body={placeBody(track.bodies[frame], placement)}
                colors={bodyColors(palette, kicksWithNearLeg)}
              />
            </Svg>
            <Typography variant="caption" color={chosen ? 'brand' : 'text'} style={styles.name}>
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
  name: { textAlign: 'center' },
});
