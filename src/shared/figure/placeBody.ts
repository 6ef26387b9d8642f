import type { Body, Placement, Point } from './figure.types';
import { placePoint } from './points';

export function placeBody(body: Body, placement: Placement): Body {
  const place = (point: Point) => placePoint(point, placement);
  return {
    head: place(body.head),
    nearArm: body.nearArm.map(place),
    farArm: body.farArm.map(place),
    kickingLeg: body.kickingLeg.map(place),
    supportLeg: body.supportLeg.map(place),
    size: body.size * placement.scale,
  };
}
