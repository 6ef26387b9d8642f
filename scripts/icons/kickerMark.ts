/** A joint: where it lies, and half the limb's thickness there. The mark fits a circle of radius 500 about 0, 0. */
type Joint = [x: number, y: number, radius: number];

const HEAD: Joint = [-318, -236, 76];
const SHOULDERS: Joint = [-212, -92, 72];
const HIPS: Joint = [-36, 30, 72];

/** A high side kick, with the guard up. */
const LIMBS: Joint[][] = [
  [SHOULDERS, HIPS],
  [HIPS, [160, -112, 54], [372, -268, 38], [330, -338, 26]],
  [HIPS, [-52, 228, 54], [-58, 424, 38], [-138, 436, 26]],
  [
    [-196, -116, 46],
    [-58, -150, 36],
    [-92, -284, 38],
  ],
  [
    [-230, -84, 46],
    [-342, 46, 38],
    [-208, 120, 40],
  ],
];

const disc = ([x, y, radius]: Joint) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`;

/** The band between the outer tangents of two joints. */
function band(from: Joint, to: Joint): string {
  const heading = Math.atan2(to[1] - from[1], to[0] - from[0]);
  const spread = Math.acos((from[2] - to[2]) / Math.hypot(to[0] - from[0], to[1] - from[1]));
  const edge = ([x, y, radius]: Joint, side: number) =>
    `${x + radius * Math.cos(heading + side * spread)},${y + radius * Math.sin(heading + side * spread)}`;
  return `<polygon points="${edge(from, 1)} ${edge(to, 1)} ${edge(to, -1)} ${edge(from, -1)}"/>`;
}

/** The app's mark, as SVG shapes that take the surrounding fill. */
export function kickerMark(): string {
  const bands = LIMBS.flatMap((limb) => limb.slice(1).map((joint, i) => band(limb[i], joint)));
  return [...[HEAD, ...LIMBS.flat()].map(disc), ...bands].join('');
}
