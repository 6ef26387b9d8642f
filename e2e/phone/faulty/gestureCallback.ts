import { Gesture } from 'react-native-gesture-handler';

function report(x: number) {
  console.log(x);
}

export function useGestures(offset: number) {
  const sound = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => report(x + offset));
  const faulty = Gesture.Tap().onEnd(({ x }) => report(x - offset));
  return Gesture.Race(sound, faulty);
}
