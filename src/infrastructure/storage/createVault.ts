import { createStore } from 'zustand/vanilla';

import {
  APP_PREFIX,
  decodeRecord,
  encodeRecord,
  LAYOUT_PREFIX,
  type Decoded,
  type RecordFormat,
} from './recordFormat';
import type { Change, StorageHealth, TextStore, UnreadableRecord } from './storage.types';

/** Holds a random id while there is any data, so that a tab can tell when another has erased it all. */
const ACCOUNT_KEY = `${LAYOUT_PREFIX}account`;
const LAST_CHARACTER = '\uffff';
const ATTEMPTS = 2;
/** Keeps each message from the native side to a few megabytes. */
const READ_BATCH = 100;
const HEALTHY: StorageHealth = { failure: null, unreadable: {} };

const isFull = (error: unknown) => /quota|full|space/i.test(String(error));

export type Vault = ReturnType<typeof createVault>;

/**
 * The only way to storage. A change is a function that is applied to the stored record under a lock, so
 * writers never undo each other; it stays in memory until it is stored; an unreadable record is never replaced.
 */
export function createVault(store: TextStore, newId: () => string) {
  const health = createStore<StorageHealth>(() => HEALTHY);
  const unsaved = new Map<string, { format: RecordFormat<unknown>; changes: Change<unknown>[] }>();
  const eraseListeners: (() => void)[] = [];
  let accountId: string | null = null;
  let nextFlush: Promise<void> | undefined;

  function forget() {
    accountId = null;
    unsaved.clear();
    health.setState(HEALTHY);
    eraseListeners.forEach((listener) => listener());
  }

  function locked<T>(task: () => Promise<T>): Promise<T> {
    return store.exclusive(async () => {
      const [storedId] = await store.get([ACCOUNT_KEY]);
      if (accountId !== null && storedId !== accountId) forget();
      accountId = storedId;
      return task();
    });
  }

  function report(key: string, record: UnreadableRecord) {
    health.setState(({ unreadable }) => ({ unreadable: { ...unreadable, [key]: record } }));
  }

  /** What the stored text becomes once the unsaved changes are applied. */
  function resolve<T>(format: RecordFormat<T>, key: string, text: string | null): Decoded<T> {
    const stored = decodeRecord(format, text);
    if (stored.cause) return stored;
    const changes = (unsaved.get(key)?.changes ?? []) as Change<T>[];
    return { value: changes.reduce((value, change) => change(value), stored.value) };
  }

  async function commit(key: string) {
    if (accountId === null) {
      const id = newId();
      await store.set(ACCOUNT_KEY, id);
      accountId = id;
    }
    const [text] = await store.get([key]);
    const entry = unsaved.get(key);
    if (!entry) return;
    const applied = entry.changes.length;
    const next = resolve(entry.format, key, text);
    if (next.cause) {
      report(key, { label: entry.format.label, cause: next.cause });
      throw new Error('The stored record is unreadable.');
    }
    const nextText = next.value === undefined ? null : encodeRecord(entry.format, next.value);
    if (nextText !== text) await (nextText === null ? store.remove([key]) : store.set(key, nextText));
    entry.changes.splice(0, applied);
    if (entry.changes.length === 0) unsaved.delete(key);
  }

  /** Tries every unsaved record, so that a delete still makes room while a save does not fit. */
  async function commitAll() {
    const keys = [...unsaved.keys()];
    const errors = new Map<string, unknown>();
    for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
      for (const key of attempt === 0 ? keys : [...errors.keys()]) {
        errors.delete(key);
        await commit(key).catch((error: unknown) => errors.set(key, error));
      }
    }
    store.announce(keys);
    if (errors.size) throw [...errors.values()][0];
  }

  /** Changes made in the same tick share one flush, and are stored in the order in which they were made. */
  function flush(): Promise<void> {
    return (nextFlush ??= Promise.resolve()
      .then(() => {
        nextFlush = undefined;
        return locked(commitAll);
      })
      .then(
        () => null,
        (error: unknown) => (isFull(error) ? 'full' : 'failed'),
      )
      .then((failure) => {
        if (failure !== health.getState().failure) health.setState({ failure });
      }));
  }

  return {
    health,
    locked,
    flush,
    keys: (prefix: string) => store.keys(prefix, prefix + LAST_CHARACTER),

    /** Calls `receive` for each key with its record, unsaved changes included, or with why it is unreadable. */
    async read<T>(
      format: RecordFormat<T>,
      keys: readonly string[],
      receive: (key: string, record: Decoded<T>) => void,
    ) {
      for (let from = 0; from < keys.length; from += READ_BATCH) {
        const batch = keys.slice(from, from + READ_BATCH);
        const texts = await store.get(batch);
        batch.forEach((key, i) => receive(key, resolve(format, key, texts[i])));
      }
    },

    /** Resolves to whether the change is stored. If not, it is tried again with every later write. */
    async edit<T>(format: RecordFormat<T>, key: string, change: Change<T>): Promise<boolean> {
      const entry = unsaved.get(key) ?? { format, changes: [] };
      entry.changes.push(change as Change<unknown>);
      unsaved.set(key, entry);
      await flush();
      return !unsaved.get(key)?.changes.includes(change as Change<unknown>);
    },

    /** Removes records whether or not they are readable. Call it inside `locked`. */
    discard(keys: readonly string[]): Promise<void> {
      keys.forEach((key) => unsaved.delete(key));
      return store.remove(keys);
    },

    report,

    /** Reports what a later release has stored under a newer key layout. */
    async reportNewerLayouts() {
      const [newer] = await store.keys(LAYOUT_PREFIX + LAST_CHARACTER, APP_PREFIX + LAST_CHARACTER);
      if (newer) report(newer, { label: 'some data', cause: 'newer' });
    },

    /** Removes every key. It rejects, and keeps everything, if the store refuses. */
    erase: () =>
      store.exclusive(async () => {
        await store.clear();
        forget();
        store.announce([]);
      }),

    onErased: (listener: () => void) => void eraseListeners.push(listener),
    onChangedElsewhere: store.onAnnounced,
  };
}
