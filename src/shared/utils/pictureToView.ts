/** A camera preview: a view that shows the whole picture, centred, with bars where their shapes differ. */
export interface PreviewGeometry {
  width: number;
  height: number;
  /** The picture's width divided by its height. */
  aspect: number;
  mirrored: boolean;
}

interface Position {
  x: number;
  y: number;
}

/** Where a point, given in fractions of the unmirrored picture, lies on the preview. */
export function pictureToView(
  { x, y }: Position,
  { width, height, aspect, mirrored }: PreviewGeometry,
): Position {
  const pictureHeight = Math.min(height, width / aspect);
  return {
    x: width / 2 + (mirrored ? 0.5 - x : x - 0.5) * pictureHeight * aspect,
    y: height / 2 + (y - 0.5) * pictureHeight,
  };
}
