import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/shared/ui/Typography';
import { SIZE, SPACE, usePalette, type ColorName } from '@/theme';

interface StageNoteProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  detail: string;
}

/** Stands under the picture when no metric is shown. */
export function StageNote({ icon: Icon, color, title, detail }: StageNoteProps) {
  const palette = usePalette();
  return (
    <View accessible style={styles.note}>
      <Icon size={SIZE.icon} color={palette[color]} aria-hidden />
      <View style={styles.words}>
        <Typography variant="label" color={color}>
          {title}
        </Typography>
        <Typography variant="meta" color="secondary">
          {detail}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACE.sm, gap: SPACE.md },
  words: { flex: 1 },
});
