import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadLiteRtModels, type ModelName, type RunModel } from '@/features/pose';

import { PACKAGE_ROOT } from '../../packageRoot';
import { startLiteRt } from './startLiteRt';

let loading: Promise<RunModel> | undefined;

function readModel(name: ModelName): Uint8Array {
  const file = join(PACKAGE_ROOT, 'assets/models', `${name}.tflite`);
  if (!existsSync(file)) throw new Error('The pose models are missing. Run "npm run prepare".');
  return readFileSync(file);
}

/** Loads the tracker's models once for all files. */
export function loadModels(): Promise<RunModel> {
  return (loading ??= startLiteRt().then((liteRt) => loadLiteRtModels(liteRt, readModel)));
}
