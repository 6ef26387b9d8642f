/** One body point. The picture is unmirrored, and points may lie outside it. */
export interface PosePoint {
  /** Fraction of the picture's width. */
  x: number;
  /** Fraction of the picture's height, downward. */
  y: number;
  /** World depth in picture widths: zero at the hips, smaller nearer. */
  z: number;
  /** Confidence, 0 to 1. */
  v: number;
}

export interface PoseFrame {
  tMs: number;
  /** 33 points in BlazePose's order, or none when nobody is seen. */
  points: PosePoint[];
}

/** Receives each frame, with the picture's width divided by its height. */
export type PoseListener = (frame: PoseFrame, aspect: number) => void;

export interface PoseSource {
  /** Delivers frames until the returned function is called. */
  subscribe(listener: PoseListener): () => void;
}

export type Side = 'left' | 'right';
