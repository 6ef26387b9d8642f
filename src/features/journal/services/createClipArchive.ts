import type { KickClip } from '@/features/kick';
import type { Vault } from '@/infrastructure/storage/createVault';
import { keyOf } from '@/infrastructure/storage/recordFormat';

import type { Kick } from '../domain/journal.types';
import { CLIP_FORMAT, PAGE_FORMAT } from '../domain/journalFormats';
import { packClip, unpackClip } from '../domain/packClip';

const CLIP_PREFIX = keyOf(CLIP_FORMAT, '');
const clipKey = (kick: Kick) => `${CLIP_PREFIX}${kick.sessionId}/${kick.id}`;
const sessionIdOf = (key: string) => key.slice(CLIP_PREFIX.length).split('/')[0];

/** Each kick's frames, under their own key. They are never held in memory once they are stored. */
export function createClipArchive(vault: Vault) {
  /** Removes those of `keys` that no kick owns. A session with an unreadable page keeps all its frames. */
  async function removeUnowned(sessionId: string, keys: readonly string[]) {
    const unowned = new Set(keys);
    await vault.read(PAGE_FORMAT, await vault.keys(keyOf(PAGE_FORMAT, `${sessionId}/`)), (_, page) => {
      if (page.cause) unowned.clear();
      else page.value?.kicks.forEach((kick) => unowned.delete(clipKey(kick)));
    });
    if (unowned.size) await vault.discard([...unowned]);
  }

  return {
    save(kick: Kick, clip: KickClip) {
      const packed = packClip(clip);
      void vault.edit(CLIP_FORMAT, clipKey(kick), () => packed);
    },

    /** Null when the frames are missing or cannot be read. */
    async read(kick: Kick): Promise<KickClip | null> {
      let clip: KickClip | null = null;
      await vault
        .locked(() =>
          vault.read(CLIP_FORMAT, [clipKey(kick)], (_, record) => {
            if (!record.cause && record.value?.frames[kick.recoilFrame]) clip = unpackClip(record.value);
          }),
        )
        .catch(() => undefined);
      return clip;
    },

    /** If this fails, the next launch's `sweep` removes them. */
    remove: (kicks: readonly Kick[]) =>
      vault.locked(() => vault.discard(kicks.map(clipKey))).catch(() => undefined),

    /** Removes the frames that a crash left without their kick. */
    async sweep(knownKicks: () => readonly Kick[]) {
      const suspects = new Set(await vault.keys(CLIP_PREFIX));
      knownKicks().forEach((kick) => suspects.delete(clipKey(kick)));
      for (const sessionId of new Set([...suspects].map(sessionIdOf))) {
        const keys = [...suspects].filter((key) => sessionIdOf(key) === sessionId);
        await vault.locked(() => removeUnowned(sessionId, keys));
      }
    },
  };
}
