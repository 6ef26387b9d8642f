export { STYLES, type Preferences, type Style } from './domain/settingsFormats';
export {
  loadSettings,
  updatePreferences,
  updateProfile,
  useIsFirstLaunch,
  usePreferences,
  useProfile,
} from './store/settings.store';
