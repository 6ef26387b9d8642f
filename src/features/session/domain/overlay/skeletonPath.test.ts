import { drawStance } from '@/features/kick';
import { JOINTS } from '@/features/pose';

import { NO_SKELETON, skeletonPath } from './skeletonPath';

const PREVIEW = { width: 300, height: 600, aspect: 3 / 4, mirrored: false };
const withToe = (place) =>
  drawStance().map((point, i) => (i === JOINTS.left.toe ? { ...point, ...place } : point));

test('a joint is drawn where the preview shows it, mirrored or not', () => {
  const points = withToe({ x: 0.1, y: 0.75 });
  expect(skeletonPath(points, PREVIEW)).toContain('L30.0 400.0');
  expect(skeletonPath(points, { ...PREVIEW, mirrored: true })).toContain('L270.0 400.0');
});

test('nobody, or a point that is not a number, draws nothing', () => {
  expect(skeletonPath([], PREVIEW)).toBe(NO_SKELETON);
  expect(skeletonPath(withToe({ x: NaN }), PREVIEW)).toBe(NO_SKELETON);
});
