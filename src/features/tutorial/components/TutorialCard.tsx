import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ScreenHeader } from '@/shared/ui/ScreenHeader';
import { RADIUS, SIZE, SPACE, usePalette } from '@/theme';

import { CARDS, type Card } from '../domain/cards';
import { CueScene } from './scenes/CueScene';
import { KickScene } from './scenes/KickScene';
import { PropScene } from './scenes/PropScene';
import { StandScene } from './scenes/StandScene';

/** Each is drawn in a square of 320. */
const SCENES = { prop: PropScene, stand: StandScene, kick: KickScene, cue: CueScene };

export function TutorialCard({ card }: { card: Card }) {
  const palette = usePalette();
  const Scene = SCENES[card.scene];
  return (
    <View style={styles.card}>
      <View aria-hidden style={[styles.picture, { backgroundColor: palette.tint }]}>
        <Svg width="100%" height="100%" viewBox="0 0 320 320" style={StyleSheet.absoluteFill}>
          <Scene />
        </Svg>
      </View>
      <View style={styles.text}>
        <ScreenHeader
          eyebrow={`Step ${CARDS.indexOf(card) + 1} of ${CARDS.length}`}
          title={card.title}
          subtitle={card.text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    gap: SPACE.lg,
    userSelect: 'none',
  },
  picture: { flexGrow: 1, minHeight: 200, maxHeight: SIZE.form, borderRadius: RADIUS.card },
  // Room for the longest text, so that the pictures of all four cards are the same height.
  text: { minHeight: 150 },
});
