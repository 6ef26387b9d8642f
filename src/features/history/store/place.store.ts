import { createStore } from 'zustand/vanilla';

import { vault } from '@/infrastructure/storage/vault';

/** The top of the view, from the top of an item. Items are measured as they come, so a bare offset would drift. */
interface Place {
  key: string;
  offsetPx: number;
}

/** It changes with every scroll event, so it is kept apart from what the rows subscribe to. */
export const placeStore = createStore<Place | null>(() => null);

vault.onErased(() => placeStore.setState(null));
