import CameraOff from 'lucide-react-native/icons/camera-off';
import Pause from 'lucide-react-native/icons/pause';
import { ScrollView, StyleSheet } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { counted } from '@/shared/utils/wording';
import { SPACE } from '@/theme';

import type { PauseReason } from '../../domain/live/live.types';
import { PAUSES } from '../../domain/live/liveMessages';

interface PausePanelProps {
  reason: PauseReason;
  kickCount: number;
  onResume(): void;
}

export function PausePanel({ reason, kickCount, onResume }: PausePanelProps) {
  const { title, advice, action } = PAUSES[reason];
  const kept = kickCount ? ` Your ${counted(kickCount, 'kick')} ${kickCount === 1 ? 'is' : 'are'} kept.` : '';
  useAnnouncement(title);
  return (
    <ScrollView role="alert" contentContainerStyle={styles.content}>
      <EmptyState icon={reason === 'away' ? Pause : CameraOff} title={title} message={advice + kept}>
        <Button label={action} onPress={onResume} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACE.sm } });
