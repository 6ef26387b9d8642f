import { readFileSync } from 'node:fs';

import { dropOutput } from './dropOutput';

const model = readFileSync(require.resolve('@mediapipe/pose/pose_landmark_full.tflite'));

test('the named output is gone, the others remain, and the original is untouched', () => {
  const pruned = dropOutput(model, 'Identity_2');
  expect(() => dropOutput(pruned, 'Identity_2')).toThrow('The model has no output "Identity_2".');
  for (const name of ['Identity', 'Identity_1', 'Identity_3', 'Identity_4']) {
    expect(() => dropOutput(pruned, name)).not.toThrow();
  }
  expect(dropOutput(model, 'Identity_2').equals(pruned)).toBe(true);
});
