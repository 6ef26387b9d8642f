import type { PosePoint } from '../pose.types';
import { WARP_CAPACITY_PX } from '../warp/packPixels';
import { warpInputs } from '../warp/warpInputs';
import { cropAround } from './cropAround';
import { followBody } from './followBody';
import { DETECTOR_SIDE_PX, readDetection } from './readDetection';
import { LANDMARKS_SIDE_PX, readLandmarks } from './readLandmarks';
import type { BodyAxis, ModelStep, Picture, Tracker, TrackerStep } from './tracker.types';

// A worklet can call only what is defined above it.

function search(tracker: Tracker, picture: Picture, tMs: number): TrackerStep {
  'worklet';
  const { width, height } = picture;
  const crop = { x: width / 2, y: height / 2, sizePx: Math.max(width, height), turnRad: 0 };
  const inputs = warpInputs(picture, crop, DETECTOR_SIDE_PX, tracker.warpPixels);
  return { model: 'detectorWarp', inputs, picture, tMs, crop };
}

function lookAt(tracker: Tracker, picture: Picture, tMs: number, body: BodyAxis): TrackerStep {
  'worklet';
  const crop = cropAround(body);
  const inputs = warpInputs(picture, crop, LANDMARKS_SIDE_PX, tracker.warpPixels);
  return { model: 'landmarksWarp', inputs, picture, tMs, crop };
}

function finish(tMs: number, points: PosePoint[]): TrackerStep {
  'worklet';
  return { model: null, frame: { tMs, points } };
}

export function createTracker(): Tracker {
  'worklet';
  return { lock: null, width: 0, height: 0, warpPixels: new Uint8Array(4 * WARP_CAPACITY_PX) };
}

/** Starts on a picture, whose pixels must stay readable until the final step. */
export function firstStep(tracker: Tracker, picture: Picture, tMs: number): TrackerStep {
  'worklet';
  if (picture.width !== tracker.width || picture.height !== tracker.height) tracker.lock = null;
  tracker.width = picture.width;
  tracker.height = picture.height;
  return tracker.lock ? lookAt(tracker, picture, tMs, tracker.lock) : search(tracker, picture, tMs);
}

/** Takes the outputs of the model that `step` asked for. They may be overwritten when that model next runs. */
export function nextStep(tracker: Tracker, step: ModelStep, outputs: ArrayBuffer[]): TrackerStep {
  'worklet';
  const { picture, tMs, crop } = step;
  switch (step.model) {
    case 'detectorWarp':
      return { model: 'detector', inputs: outputs, picture, tMs, crop };
    case 'detector': {
      const body = readDetection(outputs, crop);
      return body ? lookAt(tracker, picture, tMs, body) : finish(tMs, []);
    }
    case 'landmarksWarp':
      return { model: 'landmarks', inputs: outputs, picture, tMs, crop };
    case 'landmarks': {
      const body = readLandmarks(outputs, crop, picture);
      tracker.lock = body && followBody(tracker.lock, body.axis, tMs);
      return finish(tMs, body ? body.points : []);
    }
  }
}
