import type { Body, Point } from '@/shared/figure';

/** Where a body at the peak of its kick stands, and which way it kicks: 1 to the right, −1 to the left. */
export function stanceOf({ kickingLeg, supportLeg }: Body): { sole: Point; facing: number } {
  const [hip, , ankle] = kickingLeg;
  const foot = supportLeg.slice(2);
  return {
    sole: { x: foot[0].x, y: Math.max(...foot.map(({ y }) => y)) },
    facing: ankle.x < hip.x ? -1 : 1,
  };
}
