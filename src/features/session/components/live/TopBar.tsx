import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { StyleSheet, View } from 'react-native';

import { SHORT_KICK_NAMES, type KickType } from '@/features/kick';
import { updatePreferences, usePreferences } from '@/features/settings';
import { Button } from '@/shared/ui/Button';
import { Tappable } from '@/shared/ui/Tappable';
import { Typography } from '@/shared/ui/Typography';
import { counted } from '@/shared/utils/wording';
import { SIZE, SPACE, usePalette } from '@/theme';

import { DistantText } from './DistantText';
import { Panel } from './Panel';

const SMALL_TEXT = { variant: 'caption', color: 'secondary', maxFontSizeMultiplier: 1.3 } as const;

interface TopBarProps {
  kickType: KickType;
  kickCount: number;
  hasVoice: boolean;
  onEnd(): void;
}

export function TopBar({ kickType, kickCount, hasVoice, onEnd }: TopBarProps) {
  const palette = usePalette();
  const { speakCues } = usePreferences();
  const VoiceIcon = speakCues && hasVoice ? Volume2 : VolumeX;
  return (
    <Panel style={styles.bar}>
      <View
        accessible
        role="heading"
        aria-level={1}
        aria-label={counted(kickCount, 'kick')}
        style={styles.counter}
      >
        <DistantText variant="score">{kickCount}</DistantText>
        <Typography {...SMALL_TEXT} style={styles.type}>
          {`${SHORT_KICK_NAMES[kickType]}\n${kickCount === 1 ? 'kick' : 'kicks'}`}
        </Typography>
      </View>
      <Tappable
        role="switch"
        aria-label="Speak cues"
        aria-checked={speakCues}
        onPress={() => updatePreferences({ speakCues: !speakCues })}
        style={styles.voice}
      >
        <VoiceIcon size={SIZE.icon} color={palette.text} aria-hidden />
        <Typography {...SMALL_TEXT}>
          {!speakCues ? 'Voice off' : hasVoice ? 'Voice on' : 'No voice'}
        </Typography>
      </Tappable>
      <Button label="End" onPress={onEnd} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingRight: SPACE.sm },
  counter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  type: { flexShrink: 1 },
  voice: { minWidth: SIZE.control, minHeight: SIZE.control, alignItems: 'center', justifyContent: 'center' },
});
