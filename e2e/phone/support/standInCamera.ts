// Runs on Hermes as well as in Node.
import type { Frame } from 'react-native-vision-camera';

import { phoneFrame, type PhoneOs } from '@/features/camera/testing/phoneFrame';
import { scriptedOutputs } from '@/features/camera/testing/scriptedOutputs';
import { MODEL_NAMES, type ModelName } from '@/features/pose';

const OUTPUTS = scriptedOutputs();

/** Each model that ran, with the numbers that steered it. */
export const modelRuns: { name: ModelName; geometry: number[] }[] = [];

const scriptedModel = (name: ModelName) => ({
  runSync(inputs: ArrayBuffer[]) {
    modelRuns.push({ name, geometry: inputs[1] ? Array.from(new Float32Array(inputs[1])) : [] });
    return OUTPUTS[name];
  },
});

export const models = Object.fromEntries(MODEL_NAMES.map((name) => [name, scriptedModel(name)])) as Record<
  ModelName,
  ReturnType<typeof scriptedModel>
>;

/** Makes frames a thirtieth of a second apart. They share their pixels, so that making one costs nothing. */
export function createCamera(os: PhoneOs, width: number, height: number): () => Frame {
  const pixels = new Uint8Array(4 * width * height);
  const first = phoneFrame({ pixels, width, height, bytesPerRow: 4 * width, channels: 'rgba' }, 0, os);
  const step = (os === 'ios' ? 1 : 1e9) / 30;
  let count = 0;
  return () => ({ ...first, timestamp: first.timestamp + step * count++, dispose() {} }) as unknown as Frame;
}
