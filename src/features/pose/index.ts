export { JOINTS, NOSE, OTHER_SIDE, POINT_COUNT, TWIN } from './domain/landmarks';
export type { PoseFrame, PoseListener, PosePoint, PoseSource, Side } from './domain/pose.types';
