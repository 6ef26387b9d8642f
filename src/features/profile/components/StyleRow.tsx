import Check from 'lucide-react-native/icons/check';
import HandFist from 'lucide-react-native/icons/hand-fist';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { STYLES, updateProfile, useProfile, type Style } from '@/features/settings';
import { Button } from '@/shared/ui/Button';
import { Chevron } from '@/shared/ui/Chevron';
import { Dialog } from '@/shared/ui/Dialog';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';
import { SPACE } from '@/theme';

const STYLE_NAMES: Record<Style, string> = {
  karate: 'Karate',
  taekwondo: 'Taekwondo',
  kickboxing: 'Kickboxing',
  muay_thai: 'Muay Thai',
  mma: 'MMA',
};

const nameOf = (style: Style | null) => (style ? STYLE_NAMES[style] : 'None');

export function StyleRow() {
  const { style } = useProfile();
  const [open, setOpen] = useState(false);

  function choose(chosen: Style | null) {
    updateProfile({ style: chosen });
    setOpen(false);
  }

  return (
    <>
      <Row
        leading={<Tile icon={HandFist} />}
        title="Style"
        meta={style ? nameOf(style) : 'Optional'}
        trailing={<Chevron />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title="Your style" onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label="Style" style={styles.options}>
            {[...STYLES, null].map((option) => (
              <Button
                key={nameOf(option)}
                role="radio"
                aria-checked={option === style}
                kind={option === style ? 'primary' : 'secondary'}
                icon={option === style ? Check : undefined}
                label={nameOf(option)}
                onPress={() => choose(option)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.sm, marginBottom: SPACE.md } });
