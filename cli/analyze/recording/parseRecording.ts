import * as v from 'valibot';

import { POINT_COUNT, type PoseFrame } from '@/features/pose';
import { median } from '@/shared/utils/numbers';

export interface Recording {
  width: number;
  height: number;
  frames: PoseFrame[];
}

/** A body that is mostly further than this from the picture's corner is not measured in picture sizes. */
const MAX_USUAL_COORDINATE = 5;

const NOT_A_NUMBER = 'must be a number';
const NOT_A_LIST = 'must be a list';
const notAnObject = (issue: v.ObjectIssue) =>
  issue.input === undefined ? 'is missing' : 'must be an object';

const finite = v.pipe(v.number(NOT_A_NUMBER), v.finite(NOT_A_NUMBER));
const length = v.pipe(finite, v.gtValue(0, 'must be above 0'));
// JSON has no NaN, so programs write null for a value that they could not measure.
const measured = v.pipe(
  v.nullable(v.number(NOT_A_NUMBER)),
  v.transform((value) => value ?? NaN),
);
const points = v.pipe(
  v.array(v.object({ x: measured, y: measured, z: measured, v: measured }, notAnObject), NOT_A_LIST),
  v.check(
    (list) => list.length === POINT_COUNT || list.length === 0,
    ({ input }) => `must hold ${POINT_COUNT} points, not ${input.length}`,
  ),
);
const RECORDING = v.object(
  {
    width: length,
    height: length,
    frames: v.array(v.object({ tMs: finite, points }, notAnObject), NOT_A_LIST),
  },
  notAnObject,
);

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`This is not complete JSON in UTF-8 (${(error as Error).message}).`);
  }
}

/** Wrong units would otherwise pass, and read as a recording without kicks. */
function checkUnits(frames: PoseFrame[]): void {
  if (
    median(
      frames
        .slice(1)
        .map(({ tMs }, i) => tMs - frames[i].tMs)
        .filter(Boolean),
    ) < 1
  ) {
    throw new Error('The frames must be in order of time, with tMs in milliseconds.');
  }
  const heights = frames.flatMap((frame) => frame.points.slice(-1).map(({ y }) => y)).filter(Number.isFinite);
  if (median(heights) > MAX_USUAL_COORDINATE) {
    throw new Error("The points' x and y must be fractions of the picture's width and height, not pixels.");
  }
}

export function parseRecording(text: string): Recording {
  const result = v.safeParse(RECORDING, parseJson(text), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const where = v.getDotPath(issue)?.replace(/\.(\d+)/g, '[$1]') ?? 'the JSON';
    throw new Error(`This is not a recording: ${where} ${issue.message}.`);
  }
  checkUnits(result.output.frames);
  return result.output;
}
