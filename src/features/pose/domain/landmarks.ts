export const POINT_COUNT = 33;

export const NOSE = 0;

/** Each side's indexes into a frame's points. */
export const JOINTS = {
  left: { ear: 7, shoulder: 11, elbow: 13, wrist: 15, hip: 23, knee: 25, ankle: 27, heel: 29, toe: 31 },
  right: { ear: 8, shoulder: 12, elbow: 14, wrist: 16, hip: 24, knee: 26, ankle: 28, heel: 30, toe: 32 },
} as const;

/** For each point, the index of the same point on the body's other side. */
export const TWIN: readonly number[] = [
  0, 4, 5, 6, 1, 2, 3, 8, 7, 10, 9, 12, 11, 14, 13, 16, 15, 18, 17, 20, 19, 22, 21, 24, 23, 26, 25, 28, 27,
  30, 29, 32, 31,
];

export const OTHER_SIDE = { left: 'right', right: 'left' } as const;
