import { isAvailableAsync, requestReview } from 'expo-store-review';

/** Resolves to whether there was a store to ask. The store may still show nothing, and never says so. */
export async function openStoreReview(): Promise<boolean> {
  try {
    if (!(await isAvailableAsync())) return false;
    await requestReview();
    return true;
  } catch {
    return false;
  }
}
