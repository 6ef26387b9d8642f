export { JOINTS, NOSE, OTHER_SIDE, POINT_COUNT, TWIN } from './domain/landmarks';
export type { PoseFrame, PoseListener, PosePoint, PoseSource, Side } from './domain/pose.types';
export { MODEL_NAMES } from './domain/tracker/tracker.types';
export type { ModelName, Picture, Tracker } from './domain/tracker/tracker.types';
export { createTracker, firstStep, nextStep } from './domain/tracker/trackerSteps';
export { WARP_CAPACITY_PX } from './domain/warp/packPixels';
export { loadLiteRtModels, type RunModel } from './services/loadLiteRtModels';
export { MAX_THREADS } from './services/maxThreads';
export { trackPicture } from './services/trackPicture';
