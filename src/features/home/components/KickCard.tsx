import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet } from 'react-native';

import type { Kick } from '@/features/journal';
import { KICK_NAMES, type KickType } from '@/features/kick';
import { Row } from '@/shared/ui/Row';
import { Tile } from '@/shared/ui/Tile';

import { BestScore } from './BestScore';

export function KickCard({ kickType, best }: { kickType: KickType; best: Kick | undefined }) {
  return (
    <Row
      leading={<Tile icon={Footprints} />}
      title={KICK_NAMES[kickType]}
      onPress={() => router.push({ pathname: '/setup', params: { kickType } })}
      action={<BestScore kickType={kickType} best={best} />}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: {} });
