import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

import type { Moment } from '../../domain/worklets/drawMoment';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface LivePathProps extends PathProps {
  moment: SharedValue<Moment>;
  part: keyof Moment['paths'];
}

export function LivePath({ moment, part, ...look }: LivePathProps) {
  const animatedProps = useAnimatedProps(() => ({ d: moment.get().paths[part] }));
  return <AnimatedPath {...look} testID={`figure-${part}`} animatedProps={animatedProps} />;
}
