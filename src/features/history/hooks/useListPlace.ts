import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';

import type { HistoryItem, SessionPoint } from '../domain/history.types';
import { pickPoint } from '../store/history.store';
import { placeStore } from '../store/place.store';

/** Where a row comes to rest, as a share of the view: with room above it for its week or the filters. */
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

/** Keeps the list's place across a remount, and moves it to a session, to the first week or to the top. */
export function useListPlace(items: readonly HistoryItem[]) {
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [start] = useState(() => {
    const place = placeStore.getState();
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

  return {
    listRef,
    start,
    savePlace: () => placeStore.setState(listRef.current && placeIn(listRef.current), true),
    showTop: () => listRef.current?.scrollToTop(),
    showList() {
      const list = listRef.current;
      const offset = list ? list.getFirstItemOffset() - RESTING_SHARE * list.getWindowSize().height : 0;
      list?.scrollToOffset({ offset, animated: true });
    },
    showSession(point: SessionPoint) {
      soughtId.current = point.session.id;
      pickPoint(point);
    },
  };
}
