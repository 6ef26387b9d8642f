import type { PoseFrame } from '../pose.types';

/** Each is the file `assets/models/<name>.tflite`. */
export const MODEL_NAMES = ['detectorWarp', 'detector', 'landmarksWarp', 'landmarks'] as const;
export type ModelName = (typeof MODEL_NAMES)[number];

/** An upright, unmirrored picture of any size, four bytes a pixel. */
export interface Picture {
  pixels: Uint8Array;
  width: number;
  height: number;
  /** At least four times the width; more when the rows are padded. */
  bytesPerRow: number;
  channels: 'rgba' | 'bgra';
}

export interface Pixel {
  x: number;
  y: number;
}

/** A square of the picture, in pixels, turned clockwise about its centre so that the body stands upright in it. */
export interface Crop extends Pixel {
  sizePx: number;
  turnRad: number;
}

/** The two points from which both models tell where the next crop belongs. */
export interface BodyAxis {
  hips: Pixel;
  /** On the circle that encloses the body, straight above the hips along the trunk. */
  top: Pixel;
}

/** What a tracker keeps between pictures. It is plain data, which its steps change in place. */
export interface Tracker {
  /** Where the followed person was last seen. */
  lock: BodyAxis | null;
  searchedAtMs: number;
  /** The size of the pictures that the lock refers to. */
  width: number;
  height: number;
  /** The warp graphs' pixel input, reused for every picture. */
  warpPixels: Uint8Array<ArrayBuffer>;
}

/** The host must run `model` on `inputs` and hand the outputs to `nextStep`. */
export interface ModelStep {
  model: ModelName;
  inputs: ArrayBuffer[];
  picture: Picture;
  tMs: number;
  crop: Crop;
  /** Whether the crop is around the lock, rather than part of a search. */
  isFollowing: boolean;
}

export interface FinalStep {
  model: null;
  frame: PoseFrame;
}

export type TrackerStep = ModelStep | FinalStep;
