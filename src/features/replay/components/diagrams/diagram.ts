/** Every diagram is drawn in this box, kicking to the right. */
export const DIAGRAM = { width: 124, height: 76 };
