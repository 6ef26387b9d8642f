import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-switch';

import { updateProfile, useProfile } from '@/features/settings';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';
import { SPACE, usePalette } from '@/theme';

const KNOB = 22;

/** The whole row is the control, because the library's switch has no role, state or keyboard focus. */
export function CoachModeSwitch() {
  const palette = usePalette();
  const { coachMode } = useProfile();
  return (
    <Row
      role="switch"
      aria-checked={coachMode}
      onPress={() => updateProfile({ coachMode: !coachMode })}
      leading={<Tile icon={ClipboardList} />}
      title="Coach mode"
      meta="Adds the Coach tab"
      trailing={
        <View aria-hidden style={styles.picture}>
          <Switch
            value={coachMode}
            renderActiveText={false}
            renderInActiveText={false}
            circleSize={KNOB}
            barHeight={KNOB + SPACE.sm}
            switchWidthMultiplier={2 + SPACE.sm / KNOB}
            circleBorderWidth={0}
            backgroundActive={palette.brand}
            backgroundInactive={palette.outline}
            circleActiveColor={palette.background}
            circleInActiveColor={palette.background}
            {...{ focusable: false }}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
