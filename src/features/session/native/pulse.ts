import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function pulse(): void {
  impactAsync(ImpactFeedbackStyle.Heavy).catch(() => undefined);
}
