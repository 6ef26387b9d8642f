import { TabList, Tabs, TabSlot, TabTrigger } from 'expo-router/ui';
import { StyleSheet } from 'react-native';

import { useProfile } from '@/features/settings';
import { usePalette } from '@/theme';

import { TabButton } from './TabButton';
import { TABS } from './tabs.config';

export function MainTabs() {
  const palette = usePalette();
  const { coachMode } = useProfile();
  const bar = { ...styles.bar, backgroundColor: palette.background, borderColor: palette.border };
  return (
    <Tabs>
      <TabSlot style={styles.slot} />
      <TabList role="tablist" style={bar}>
        {TABS.map(({ name, href, label, icon, coachOnly }) => (
          <TabTrigger key={name} name={name} href={href} asChild>
            <TabButton label={label} icon={icon} hidden={coachOnly && !coachMode} />
          </TabTrigger>
        ))}
      </TabList>
    </Tabs>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, flexShrink: 1 },
  bar: { justifyContent: 'center', borderTopWidth: 1 },
});
