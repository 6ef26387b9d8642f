import detector from '@/assets/models/detector.tflite';
import detectorWarp from '@/assets/models/detectorWarp.tflite';
import landmarks from '@/assets/models/landmarks.tflite';
import landmarksWarp from '@/assets/models/landmarksWarp.tflite';
import type { ModelName } from '@/features/pose';

/** What the bundler makes of each model file: an asset's number on a phone, and its path on the web. */
export const MODEL_ASSETS: Record<ModelName, number | string> = {
  detector,
  detectorWarp,
  landmarks,
  landmarksWarp,
};
