import Constants from 'expo-constants';
import { openURL } from 'expo-linking';

/** Where feedback goes, if the app's config names an address. */
export function feedbackAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.feedbackAddress;
  return typeof address === 'string' ? address.trim() : '';
}

/** Resolves to false if there is no mail app. */
export function openFeedbackMail(): Promise<boolean> {
  const subject = encodeURIComponent(`Feedback on Kick Feedback ${Constants.expoConfig?.version}`);
  return openURL(`mailto:${feedbackAddress()}?subject=${subject}`).then(
    () => true,
    () => false,
  );
}
