import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { updateProfile } from '@/features/settings';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Button } from '@/shared/ui/Button';
import { Screen } from '@/shared/ui/Screen';
import { SPACE } from '@/theme';

import { PageDots } from '../components/PageDots';
import { Pager } from '../components/Pager';
import { TutorialCard } from '../components/TutorialCard';
import { CARDS } from '../domain/cards';

export function TutorialScreen() {
  const [index, setIndex] = useState(0);
  const [finished, setFinished] = useState(false);
  const isLast = index === CARDS.length - 1;
  useAnnouncement(CARDS[index].title);

  // Home is a guarded route, which exists only from the render after the profile changes.
  useEffect(() => {
    if (finished) router.dismissTo('/');
  }, [finished]);

  function finish() {
    updateProfile({ tutorialDone: true });
    setFinished(true);
  }

  const footer = (
    <View style={styles.buttons}>
      {index > 0 && (
        <Button kind="secondary" label="Back" onPress={() => setIndex(index - 1)} style={styles.button} />
      )}
      <Button
        label={isLast ? 'Done' : 'Next'}
        onPress={isLast ? finish : () => setIndex(index + 1)}
        style={styles.button}
      />
    </View>
  );
  return (
    <Screen width="form" footer={footer}>
      <View style={styles.top}>
        <PageDots count={CARDS.length} index={index} />
        <Button kind="quiet" label="Skip" onPress={finish} />
      </View>
      <View style={styles.pager}>
        <Pager
          pages={CARDS.map((card) => (
            <TutorialCard key={card.scene} card={card} />
          ))}
          index={index}
          onChange={setIndex}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACE.md,
    marginRight: -SPACE.md,
  },
  pager: { flexGrow: 1, marginHorizontal: -SPACE.md },
  buttons: { flexDirection: 'row', gap: SPACE.sm },
  button: { flex: 1 },
});
