import { SceneFigure } from './SceneFigure';
import { ScenePhone } from './ScenePhone';
import { SceneText } from './SceneText';

export function CueScene() {
  return (
    <>
      <ScenePhone />
      <SceneText y={116} size={80} color="brand">
        76
      </SceneText>
      <SceneText y={146}>Drive your</SceneText>
      <SceneText y={166}>hips through</SceneText>
      <SceneFigure kickType="roundhouse" x={100} y={184} width={120} height={100} />
    </>
  );
}
