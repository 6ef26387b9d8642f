import { copyFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import type { ModelName } from '@/features/pose';

import { dropOutput } from './models/dropOutput';

const MODELS_FOLDER = join(__dirname, '../assets/models');
const SEGMENTATION_OUTPUT = 'Identity_2';

const target = (name: ModelName) => join(MODELS_FOLDER, `${name}.tflite`);
const blazePose = (file: string) => readFileSync(require.resolve(`@mediapipe/pose/${file}`));

mkdirSync(MODELS_FOLDER, { recursive: true });
writeFileSync(target('detector'), blazePose('pose_solution_packed_assets.data'));
writeFileSync(target('landmarks'), dropOutput(blazePose('pose_landmark_full.tflite'), SEGMENTATION_OUTPUT));
for (const name of ['detectorWarp', 'landmarksWarp'] as const) {
  copyFileSync(join(__dirname, 'warp', `${name}.tflite`), target(name));
}
