import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

/** What a link to a coach's screen shows while its tab is hidden. */
export function CoachModeOff() {
  return (
    <Screen>
      <EmptyState
        icon={ClipboardList}
        title="Coach mode is off"
        message="Switch it on in Profile to create drills and follow students."
      >
        <Button label="Open Profile" onPress={() => router.replace('/profile')} />
      </EmptyState>
    </Screen>
  );
}
