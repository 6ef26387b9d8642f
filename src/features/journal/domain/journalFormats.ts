import * as v from 'valibot';

import { KICK_TYPES } from '@/features/kick';
import { POINT_COUNT } from '@/features/pose';
import type { RecordFormat } from '@/infrastructure/storage/recordFormat';

import type { SessionPage } from './journal.types';
import type { PackedClip } from './packClip';
import { PACKED_FRAME_LENGTH, PACKED_POSE_LENGTH } from './packPoints';

const side = v.picklist(['left', 'right']);
const kickType = v.picklist(KICK_TYPES);
const number = v.number();
const packed = (length: number) => v.pipe(v.string(), v.length(length));

export const PAGE_FORMAT: RecordFormat<SessionPage> = {
  name: 'session',
  label: 'part of your kick history',
  schema: v.object({
    session: v.object({
      id: v.string(),
      kickType,
      leadSide: side,
      drillId: v.nullable(v.string()),
      startedAt: number,
      endedAt: v.nullable(number),
    }),
    kicks: v.pipe(
      v.array(
        v.object({
          id: v.string(),
          sessionId: v.string(),
          kickType,
          side,
          recordedAt: number,
          score: number,
          subscores: v.object({
            chamber: number,
            extension: number,
            hipTurn: number,
            support: number,
            snap: number,
          }),
          cue: v.string(),
          measures: v.object({
            chamberDeg: number,
            extensionDeg: number,
            hipTurnDeg: number,
            driftPct: number,
            snapMs: v.nullable(number),
          }),
          fullRecoil: v.boolean(),
          chamberFrame: number,
          peakFrame: number,
          recoilFrame: number,
          peakFootSpeed: number,
          chamberToPeakMs: number,
          durationMs: number,
          aspect: number,
          peakPose: packed(PACKED_POSE_LENGTH),
        }),
      ),
      v.nonEmpty(),
    ),
  }),
};

export const CLIP_FORMAT: RecordFormat<PackedClip> = {
  name: 'frames',
  label: "a kick's frames",
  schema: v.pipe(
    v.object({
      frames: v.array(v.object({ tMs: number, kneeDeg: number, points: packed(PACKED_FRAME_LENGTH) })),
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
