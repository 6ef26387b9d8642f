import * as v from 'valibot';

import { KICK_TYPES } from '@/features/kick';
import { POINT_COUNT } from '@/features/pose';
import type { RecordFormat } from '@/infrastructure/storage/recordFormat';

import { isKick } from './isKick';
import type { Kick, SessionPage } from './journal.types';
import type { PackedClip } from './packClip';
import { PACKED_FRAME_LENGTH } from './packPoints';

const number = v.number();

export const PAGE_FORMAT: RecordFormat<SessionPage> = {
  name: 'session',
  label: 'part of your kick history',
  schema: v.object({
    session: v.object({
      id: v.string(),
      kickType: v.picklist(KICK_TYPES),
      leadSide: v.picklist(['left', 'right']),
      drillId: v.nullable(v.string()),
      startedAt: number,
      endedAt: v.nullable(number),
    }),
    kicks: v.pipe(v.array(v.custom<Kick>(isKick)), v.nonEmpty()),
  }),
};

export const CLIP_FORMAT: RecordFormat<PackedClip> = {
  name: 'frames',
  label: "a kick's frames",
  schema: v.pipe(
    v.object({
      frames: v.array(
        v.object({ tMs: number, kneeDeg: number, points: v.pipe(v.string(), v.length(PACKED_FRAME_LENGTH)) }),
      ),
      slide: v.object({ point: v.pipe(number, v.ltValue(POINT_COUNT)), fromFrame: number, toFrame: number }),
    }),
    v.check(({ frames, slide }) => slide.fromFrame in frames && slide.toFrame in frames),
  ),
};

/** Marks a session whose frames may not match its kicks, should the app have stopped in the middle of a change. */
export const TOUCHED_FORMAT: RecordFormat<true> = {
  name: 'touched',
  label: 'a note of unfinished work',
  schema: v.literal(true),
};
