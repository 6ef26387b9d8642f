import { create } from 'zustand';

import { vault } from '@/infrastructure/storage/vault';

/**
 * A store for what has been typed and not saved. It outlives its screen, which remounts whenever the Coach tab
 * is shown or hidden, and Delete account empties it.
 */
export function createDraft<T extends object>(empty: T) {
  const useDraft = create<T>(() => empty);
  vault.onErased(() => useDraft.setState(empty));
  return useDraft;
}
