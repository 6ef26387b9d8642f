import { Stack } from 'expo-router';

import { useProfile } from '@/features/settings';

export function RootStack() {
  const { tutorialDone } = useProfile();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={tutorialDone}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Screen name="tutorial" />
    </Stack>
  );
}
