import { JOINTS, POINT_COUNT, type PosePoint } from '@/features/pose';
import { pictureToView, type PreviewGeometry } from '@/shared/utils/pictureToView';

const { left, right } = JOINTS;
const LINES = [
  [left.shoulder, right.shoulder, right.hip, left.hip, left.shoulder],
  ...[left, right].flatMap(({ shoulder, elbow, wrist, hip, knee, ankle, heel, toe }) => [
    [shoulder, elbow, wrist],
    [hip, knee, ankle, heel, toe, ankle],
  ]),
];

/** A path that draws nothing. An empty one is not sent to a phone's view, which would keep its last drawing. */
export const NO_SKELETON = 'M0 0';

/** The body's bones as an SVG path on the preview. */
export function skeletonPath(points: PosePoint[], preview: PreviewGeometry): string {
  if (points.length !== POINT_COUNT) return NO_SKELETON;
  const at = (index: number) => {
    const { x, y } = pictureToView(points[index], preview);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const path = LINES.map((line) => `M${line.map(at).join('L')}`).join('');
  // A phone's path parser throws on these.
  return /NaN|Infinity/.test(path) ? NO_SKELETON : path;
}
