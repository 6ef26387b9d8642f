import { NativeTabs } from 'expo-router/unstable-native-tabs';

import { useProfile } from '@/features/settings';
import { usePalette } from '@/theme';

import { TABS } from './tabs.config';

export function MainTabs() {
  const palette = usePalette();
  const { coachMode } = useProfile();
  return (
    <NativeTabs
      backgroundColor={palette.background}
      indicatorColor={palette.tint}
      tintColor={palette.brand}
      labelVisibilityMode="labeled"
    >
      {TABS.map(({ name, label, sf, md, coachOnly }) => (
        <NativeTabs.Trigger key={name} name={name} hidden={coachOnly && !coachMode}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={sf} md={md} />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
