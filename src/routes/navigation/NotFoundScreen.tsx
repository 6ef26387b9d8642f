import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';

import { Button } from '@/shared/ui/Button';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState icon={SearchX} title="There is no such page">
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
