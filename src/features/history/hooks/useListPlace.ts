import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { HistoryItem, SessionPoint } from '../domain/history.types';
import { pickPoint, savedPlace, savePlace } from '../store/history.store';

/** Where a session comes to rest, as a share of the view: clear of the sticky week, with room to open. */
const RESTING_SHARE = 0.25;

function placeIn(list: FlashListRef<HistoryItem>) {
  const scrolledPx = list.getAbsoluteLastScrollOffset();
  if (scrolledPx <= 0) return null;
  const index = Math.max(0, list.getFirstVisibleIndex());
  const item = list.props.data?.[index];
  return item
    ? { key: item.key, offsetPx: scrolledPx - list.getFirstItemOffset() - (list.getLayout(index)?.y ?? 0) }
    : null;
}

/** Keeps the list's place across a remount, and moves it to a session or back to the top. */
export function useListPlace(items: readonly HistoryItem[]) {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [start] = useState(() => {
    const place = savedPlace();
    const index = items.findIndex((item) => item.key === place?.key);
    return place && index >= 0 ? { index, offsetPx: place.offsetPx } : null;
  });
  const soughtId = useRef<string | null>(null);

  // Picking a point renews the filters and so the items, which only then are sure to hold its session.
  useEffect(() => {
    if (soughtId.current === null) return;
    const index = items.findIndex((item) => item.key === soughtId.current);
    soughtId.current = null;
    void listRef.current?.scrollToIndex({ index, viewPosition: RESTING_SHARE, animated: true });
  }, [items]);

  useLayoutEffect(() => {
    const list = listRef.current;
    return () => savePlace(list && placeIn(list));
  }, []);

  return {
    listRef,
    start,
    showTop: () => listRef.current?.scrollToTop(),
    showSession(point: SessionPoint) {
      soughtId.current = point.session.id;
      pickPoint(point);
    },
  };
}
