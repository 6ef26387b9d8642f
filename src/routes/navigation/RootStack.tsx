import { Stack } from 'expo-router';

import { useIsFirstLaunch } from '@/features/settings';

export function RootStack() {
  const isFirstLaunch = useIsFirstLaunch();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isFirstLaunch}>
        <Stack.Screen name="(main)" />
      </Stack.Protected>
      <Stack.Screen name="tutorial" />
    </Stack>
  );
}
