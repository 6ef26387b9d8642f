import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { drawPeak, type KickType } from '@/features/kick';
import { PoseFigure } from '@/shared/figure';
import { clamp } from '@/shared/utils/numbers';
import { RADIUS, SPACE, usePalette } from '@/theme';

/** The picture takes what the screen has left after the kick's name and its best, within these sizes. */
const SIZE = { others: 296, least: 64, most: 112 };
/** From here on, the name needs the picture's room. */
const LARGE_TEXT_SCALE = 1.4;
/** Heights at which each kick is easiest to tell from the others. */
const KICK_HEIGHT_DEG: Record<KickType, number> = { front_snap: 96, side: 90, roundhouse: 120 };

export function KickPicture({ kickType }: { kickType: KickType }) {
  const palette = usePalette();
  const { width, fontScale } = useWindowDimensions();
  if (fontScale >= LARGE_TEXT_SCALE) return null;
  const size = clamp(width - SIZE.others, SIZE.least, SIZE.most);
  // The turning kicks show best with the far leg, which turns the chest to the viewer.
  const side = kickType === 'front_snap' ? 'right' : 'left';
  const points = drawPeak({
    kickType,
    side,
    direction: 'right',
    kickHeightDeg: KICK_HEIGHT_DEG[kickType],
    width: 1,
    height: 1,
  });
  return (
    <View style={[styles.picture, { backgroundColor: palette.tint }]}>
      <PoseFigure points={points} aspect={1} side={side} width={size} height={size} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { margin: -SPACE.sm, marginRight: 0, padding: SPACE.sm, borderRadius: RADIUS.control },
});
