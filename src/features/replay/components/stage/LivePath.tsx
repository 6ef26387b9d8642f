import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { G, Path, type GProps } from 'react-native-svg';

import type { Moment } from '../../domain/worklets/drawMoment';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps extends GProps {
  moment: SharedValue<Moment>;
  part: keyof Moment['paths'];
}

/** The look is on a group, because the browser sets all of an animated element's attributes on every frame. */
export function LivePath({ moment, part, ...look }: LivePathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: moment.get().paths[part] }));
  return (
    <G {...look}>
      <AnimatedPath testID={`figure-${part}`} animatedProps={animatedProps} />
    </G>
  );
}
