import type { Body, Box, Placement, Point } from './figure.types';

/** How far the drawing reaches beyond a joint, in body heights. */
const REACH = { head: 0.065, arm: 0.055, hip: 0.055, leg: 0.033 };

function extremesOf({ head, nearArm, farArm, kickingLeg, supportLeg, size }: Body): Point[] {
  const around = (joints: Point[], reach: number) =>
    joints.flatMap(({ x, y }) =>
      [-1, 1].map((way) => ({ x: x + way * reach * size, y: y + way * reach * size })),
    );
  return [
    ...around([head], REACH.head),
    ...around([...nearArm, ...farArm], REACH.arm),
    ...around([kickingLeg[0], supportLeg[0]], REACH.hip),
    ...around([...kickingLeg, ...supportLeg], REACH.leg),
  ];
}

/** The one placement, undistorted, that centres all the bodies in the box as large as they fit. */
export function fitBodies(bodies: Body[], { width, height }: Box, margin = 0): Placement {
  const extremes = bodies.flatMap(extremesOf);
  const [across, down] = (['x', 'y'] as const).map((axis) => {
    const values = extremes.map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, length: high - low || 1 };
  });
  const scale = Math.min((width - 2 * margin) / across.length, (height - 2 * margin) / down.length);
  return { scale, x: width / 2 - scale * across.middle, y: height / 2 - scale * down.middle };
}
