/**
 * Every threshold of the analysis, with its reason. Lengths are in body heights unless their name says
 * otherwise. The numbers of the scoring formulas are in `scoring/targets.ts`.
 */

export const FRAME = {
  /** Closer frames are repeats. This still passes 240 fps slow motion, and it bounds the memory. */
  minIntervalMs: 4,
  /** A clock that falls back farther than this has restarted. A smaller step back is one late frame. */
  restartMs: 1000,
  /** Points may lie outside the picture, but not by this many pictures. */
  maxCoordinate: 10,
  /** Along the longer side of a phone's picture. */
  fieldOfViewDeg: 65,
};

export const KICK = {
  /** The specification's five numbers. */
  settleMs: 300,
  minMs: 250,
  maxMs: 3000,
  maxFrames: 90,
  recoilSlackDeg: 20,
  /** A quarter of chambers come before the ankle passes the support knee. */
  leadInMs: 300,
  /** The lead-in, and enough before it for the repairs to know the stance. */
  historyMs: 700,
  /** A straight leg needs 60° to bring its ankle to knee height, while a stride or a stance stays near 30°. */
  minThighDeg: 45,
  /** Up the support shin, once perspective is undone. A high phone's tilt lifts a far foot to about 0.7. */
  minFootHeightInSpace: 0.9,
  /** A foot on the floor is about 0.5 below the hips, and still 0.3 in a deep stance. */
  minFootBelowHips: 0.2,
  /** Twice the model's jitter on a foot at rest. */
  stillRadius: 0.04,
  /** Longer than the model's glitches, and shorter than the fastest change of legs. */
  changeLegMs: 150,
  /** From the shoulders, across the picture. Measured: at most 0.21 head-on, and at least 0.33 side-on or oblique. */
  minSidewaysReach: 0.26,
};

export const LOST = {
  /** The specification's two numbers. */
  minConfidence: 0.5,
  maxFrames: 5,
  /** The model draws a foot that has left the picture just inside its side, so an ankle needs most of a foot's room. */
  ankleRoom: 0.08,
  /** Six frames at 10 fps: a kicker unseen for this long is lost at any usable frame rate. */
  unseenMs: 600,
  /** A whole strike and recoil fit in a longer hole, so nothing true can be drawn across it. */
  maxHoleMs: 350,
  /** Hips move under 0.15 between frames even at 12 fps. A bystander stands at least a body's width away. */
  jump: 0.35,
  /** One collapsed leg changes the apparent height by up to 1.3 times. */
  sizeRatio: 1.5,
};

/** A kicking swing that stays below the knee. */
export const LOW = {
  /** Walking swings the whole leg less than this. */
  minLegDeg: 35,
  /** A kick opens the knee at least this far, and a knee lift does not. */
  minKneeDeg: 135,
  /** A third of the shin: the foot is clearly off the floor. */
  minFootRise: 0.07,
  /** The support foot is under the hips, which rules out lunges and wide stances. */
  maxSupportOffset: 0.13,
  /** A runner's leg is out for less, and one that stays out for longer is stretching. */
  minMs: 80,
  maxMs: 1000,
  /** One could be a stumble. Two close together are someone trying to kick. */
  swings: 2,
  withinMs: 20_000,
};

export const REPAIR = {
  /** The travel that a change of labels must save. Legs that overlap keep the model's names. */
  swapCost: 0.08,
  /** The support leg is planted, so its travel tells more. */
  supportWeight: 2,
  /** What disagreeing with the model about the hips costs each frame, in degrees of turn. */
  hipSwapCostDeg: 5,
  /** No foot goes somewhere and comes back within this. */
  glitchMs: 200,
  /** The model's jitter on a planted foot is under half of this. */
  supportStray: 0.05,
  /** Higher than rising onto the toes. */
  offFloor: 0.08,
  /** Hips carry the body's weight, and cannot dart this far and back. */
  hipStray: 0.08,
  /** A kicking foot that falls this far and rises again was drawn onto the other leg. */
  dip: 0.1,
  /** The picture can shorten a bone but never stretch it. Perspective adds at most a third. */
  boneRatio: 1.5,
  /** In a frame with a broken support leg the model is confused, and the other leg gets less benefit of the doubt. */
  suspectBoneRatio: 1.25,
  /** How far an ankle may be from the line between its neighbours: jitter, plus the hardest real snap, in heights/s². */
  spike: 0.1,
  footAcceleration: 150,
};

export const DEPTH = {
  /** The error of the model's depth, about 6 cm, and of a bone's length in the picture. */
  noise: 0.035,
  boneNoise: 0.01,
  /** Bone lengths that vary this much within a kick earn full doubt. The model's vary by several times more. */
  fullDoubt: 0.004,
  /** About one frame each way. Only depth is smoothed: smoothing the picture's coordinates blunts the peak. */
  smoothMs: 40,
  /** The knee's hinge is read from this far either side, which takes in the chamber and the recoil. */
  hingeMs: 300,
  /** The error of a bend seen in the picture, over that of one seen in depth. */
  errorRatio: 0.15,
  /** Depth noise alone bends a straight leg by up to this. */
  phantomBendDeg: 30,
  /** Toward a right angle that noise stops mattering, and the bend is taken as it is read. */
  certainBendDeg: 100,
  /** The heel meets the seat. */
  tightestKneeDeg: 25,
  /** Two straight legs can look this much unlike in length. */
  legLengthSlack: 0.03,
};

export const MEASURE = {
  /** Knee angles this close to the top cannot be told apart in the model's output. */
  plateauDeg: 10,
  /** In choosing the peak, 0.04 less reach counts as 10° of bend: each is about the model's jitter. */
  degPerReach: 250,
  /** A foot that gets this far sideways of its hip has kicked across the picture: seven tenths of a leg. */
  acrossReach: 0.35,
  /** The peak frame trades nearness in time against straightness at this rate. */
  peakMsPerDeg: 2,
  /** The most that reading between frames may add to the best frame: a fast snap at 20 fps needs this much. */
  maxBetweenFramesDeg: 8,
  /** Less refolding than this is jitter. */
  minBendDeg: 5,
  /** The spans over which jitter is averaged. The hips are close together, so their line is the noisiest. */
  hipsMs: 130,
  aimMs: 150,
  driftMs: 120,
  /** A propped phone that shows a whole body tilts less than this. */
  maxTiltDeg: 25,
  /** A body leans this much by itself, and the model adds a lean of its own. */
  leanDeg: 3,
  /** Foot speed is taken over two frames at 30 fps, which is one at 15, so that both agree. */
  speedMs: 67,
};
