import { Path } from 'react-native-svg';

import { BODY_PARTS } from './bodyColors';
import { bodyPaths } from './bodyPaths';
import type { Body, BodyPart } from './figure.types';

/** A still body, to go inside an `Svg`. */
export function BodyShape({ body, colors }: { body: Body; colors: Record<BodyPart, string> }) {
  const paths = bodyPaths(body);
  return BODY_PARTS.map((part) => <Path key={part} d={paths[part]} fill={colors[part]} />);
}
