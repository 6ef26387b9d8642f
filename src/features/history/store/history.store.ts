import { create } from 'zustand';

import { vault } from '@/infrastructure/storage/vault';

import type { Filters, SessionPoint, TrendView } from '../domain/history.types';

interface HistoryState {
  filters: Filters;
  openIds: ReadonlySet<string>;
  /** What the user has chosen. The rest follows the history. */
  trend: Partial<TrendView>;
  /** The chart's point that was last tapped. */
  picked: SessionPoint | null;
}

/** Outlives the screen, which a phone remounts whenever a tab is shown or hidden. */
export const useHistoryStore = create<HistoryState>(() => ({
  filters: { kickType: null, side: null },
  openIds: new Set(),
  trend: {},
  picked: null,
}));

const update = useHistoryStore.setState;

vault.onErased(() => update(useHistoryStore.getInitialState()));

export function changeTrend(change: Partial<TrendView>): void {
  update(({ trend }) => ({ trend: { ...trend, ...change }, picked: null }));
}

/** The chart follows the list's kick type, and goes back to its usual one when the list shows them all. */
export function changeFilters(change: Partial<Filters>): void {
  update(({ filters }) => ({ filters: { ...filters, ...change }, picked: null }));
  if (change.kickType !== undefined) changeTrend({ kickType: change.kickType ?? undefined });
}

export function toggleSession(sessionId: string): void {
  const openIds = new Set(useHistoryStore.getState().openIds);
  if (!openIds.delete(sessionId)) openIds.add(sessionId);
  update({ openIds });
}

/** Drops any filter that would hide the point's kicks from the list. */
export function pickPoint(point: SessionPoint): void {
  update(({ filters }) => ({
    picked: point,
    filters: {
      kickType: filters.kickType === point.session.kickType ? filters.kickType : null,
      side: filters.side === point.side ? filters.side : null,
    },
  }));
}
