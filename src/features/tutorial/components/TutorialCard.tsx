import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/shared/ui/ScreenHeader';
import { SPACE } from '@/theme';

import { CARDS, type Card } from '../domain/cards';

export function TutorialCard({ card }: { card: Card }) {
  return (
    <View style={styles.card}>
      <ScreenHeader
        eyebrow={`Step ${CARDS.indexOf(card) + 1} of ${CARDS.length}`}
        title={card.title}
        subtitle={card.text}
      />
    </View>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingHorizontal: SPACE.md, gap: SPACE.lg } });
