import { useLocalSearchParams } from 'expo-router';

import { SampleReplay } from '../components/SampleReplay';
import { SavedReplay } from '../components/SavedReplay';

export function ReplayScreen() {
  const { kickId } = useLocalSearchParams<{ kickId: string }>();
  return kickId === 'sample' ? <SampleReplay /> : <SavedReplay kickId={kickId} />;
}
