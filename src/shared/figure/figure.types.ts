export interface Point {
  x: number;
  y: number;
}

export interface Box {
  width: number;
  height: number;
}

/** The joints that a drawn body needs, by their part in the drawing. */
export interface Body {
  head: Point;
  /** Shoulder, elbow, wrist. */
  nearArm: Point[];
  farArm: Point[];
  /** Hip, knee, ankle, heel, toe. */
  kickingLeg: Point[];
  supportLeg: Point[];
  /** The standing height, which sets the thickness of every limb. */
  size: number;
}

/** Scales about the origin, mirrors left to right if asked, then shifts. */
export interface Placement extends Point {
  scale: number;
  mirrored?: boolean;
}

export type BodyPart = 'farArm' | 'supportLeg' | 'trunk' | 'kickingLeg' | 'nearArm';
