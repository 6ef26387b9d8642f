import { isAvailableAsync, requestReview } from 'expo-store-review';

/** Resolves to false in a browser, and for a copy of the app that did not come from a store. */
export async function openStoreReview(): Promise<boolean> {
  try {
    if (!(await isAvailableAsync())) return false;
    await requestReview();
    return true;
  } catch {
    return false;
  }
}
