import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { createShelf } from '@/infrastructure/storage/createShelf';
import { keyOf, type RecordFormat } from '@/infrastructure/storage/recordFormat';
import { vault } from '@/infrastructure/storage/vault';

import {
  PREFERENCES_FORMAT,
  PROFILE_FORMAT,
  type Preferences,
  type Profile,
} from '../domain/settingsFormats';

const ID = 'own';

/** One record that has its defaults until it is first changed, so a fresh or erased install stores nothing. */
function createSetting<T>(format: RecordFormat<T>, createDefaults: () => T) {
  const shelf = createShelf(vault, format);
  let defaults = createDefaults();
  vault.onErased(() => (defaults = createDefaults()));
  return {
    load: shelf.load,
    store: shelf.store,
    valueIn: ({ records }: { records: ReadonlyMap<string, T> }) => records.get(ID) ?? defaults,
    update: (patch: Partial<T>) => void shelf.edit(ID, (current) => ({ ...(current ?? defaults), ...patch })),
  };
}

const profile = createSetting<Profile>(PROFILE_FORMAT, () => ({
  id: randomUUID(),
  displayName: null,
  style: null,
  coachMode: false,
  tutorialDone: false,
  createdAt: Date.now(),
}));

const preferences = createSetting<Preferences>(PREFERENCES_FORMAT, () => ({
  leadSide: 'left',
  cameraSide: 'left',
  cameraFacing: 'front',
  speakCues: true,
}));

export const loadSettings = () => Promise.all([profile.load(), preferences.load()]);
export const useProfile = () => useStore(profile.store, profile.valueIn);
export const updateProfile = profile.update;
export const usePreferences = () => useStore(preferences.store, preferences.valueIn);
export const updatePreferences = preferences.update;

/** A profile that cannot be read is not a first launch. */
export function useIsFirstLaunch(): boolean {
  const unreadable = useStore(vault.health, (health) => keyOf(PROFILE_FORMAT, ID) in health.unreadable);
  return !useProfile().tutorialDone && !unreadable;
}
