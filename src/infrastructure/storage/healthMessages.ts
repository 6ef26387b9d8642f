import type { UnreadableRecord } from './storage.types';

export const FAILURE_MESSAGES = {
  failed: {
    message: 'Could not save your latest changes',
    detail: 'Keep the app open: they are saved with the next write that works.',
  },
  full: {
    message: 'Storage is full',
    detail: 'What was saved is safe. Delete old sessions or free some space, and the rest is saved too.',
  },
};

export function describeUnreadable(records: readonly UnreadableRecord[]) {
  if (records.length === 0) return null;
  const labels = [...new Set(records.map((record) => record.label))];
  return {
    message: `Could not read ${labels.join(' and ')}`,
    detail: records.some((record) => record.cause === 'newer')
      ? 'A newer version of the app saved it. It is untouched: update the app to see it.'
      : 'The record is damaged and has been left as it is. Everything else is here.',
  };
}
