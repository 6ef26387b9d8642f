import type { PoseFrame } from '../domain/pose.types';
import type { Picture, Tracker } from '../domain/tracker/tracker.types';
import { firstStep, nextStep } from '../domain/tracker/trackerSteps';
import type { RunModel } from './loadLiteRtModels';

/** The loop of a host whose models run asynchronously. Wait for one picture before starting the next. */
export async function trackPicture(
  tracker: Tracker,
  picture: Picture,
  tMs: number,
  run: RunModel,
): Promise<PoseFrame> {
  let step = firstStep(tracker, picture, tMs);
  while (step.model !== null) step = nextStep(tracker, step, await run(step.model, step.inputs));
  return step.frame;
}
