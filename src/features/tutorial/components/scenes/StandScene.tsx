import { SceneFigure } from './SceneFigure';
import { ScenePhone } from './ScenePhone';

export function StandScene() {
  return (
    <>
      <ScenePhone />
      <SceneFigure outlined x={130} y={76} width={96} height={184} />
    </>
  );
}
