import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import type { HistoryItem, SessionPoint } from '../domain/history.types';
import { pickPoint, savedPlace, savePlace } from '../store/history.store';

/** Where a session comes to rest, as a share of the view: clear of the sticky week, with room to open. */
const RESTING_SHARE = 0.25;

/** Keeps the list's place across a remount, and moves it to a session or back to the top. */
export function useListPlace(items: readonly HistoryItem[]) {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [start] = useState(savedPlace);
  const [farDown, setFarDown] = useState(false);
  const soughtId = useRef<string | null>(null);

  // Picking a point renews the filters and so the items, which only then are sure to hold its session.
  useEffect(() => {
    if (soughtId.current === null) return;
    const index = items.findIndex((item) => item.key === soughtId.current);
    soughtId.current = null;
    void listRef.current?.scrollToIndex({ index, viewPosition: RESTING_SHARE, animated: true });
  }, [items]);

  function onScroll() {
    const list = listRef.current;
    if (!list || items.length === 0) return;
    const intoItemsPx = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
    const index = Math.max(0, list.getFirstVisibleIndex());
    savePlace({ index, offsetPx: intoItemsPx - (list.getLayout(index)?.y ?? 0) });
    setFarDown(intoItemsPx > 0);
  }

  return {
    listRef,
    start,
    onScroll,
    farDown,
    showTop: () => listRef.current?.scrollToTop(),
    showSession(point: SessionPoint) {
      soughtId.current = point.session.id;
      pickPoint(point);
    },
  };
}
