/** An average adult's proportions, in body heights. 1.28 × (shin + thigh + trunk) is 1. */
export const BONES = {
  /** The thigh and the shin each. */
  leg: 0.245,
  trunk: 0.287,
  hips: 0.11,
  shoulders: 0.2,
  neck: 0.115,
  upperArm: 0.165,
  forearm: 0.145,
  ankleHeight: 0.04,
  ankleToToe: 0.1,
  ankleToHeel: 0.03,
};
