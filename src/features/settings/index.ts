export { STYLES, type Preferences, type Profile, type Style } from './domain/settingsFormats';
export {
  loadSettings,
  updatePreferences,
  updateProfile,
  usePreferences,
  useProfile,
} from './store/settings.store';
