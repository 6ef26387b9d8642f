import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

import { PACKAGE_ROOT } from '../cli/packageRoot';
import { bin } from '../package.json';
import { licenceTexts } from './licences/licenceTexts';

const { metafile } = buildSync({
  absWorkingDir: PACKAGE_ROOT,
  entryPoints: ['cli/main.ts'],
  outfile: bin['kick-feedback'],
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Its script must be of the same version as its wasm, which is read from the installed package.
  external: ['@litertjs/core'],
  banner: { js: '#!/usr/bin/env node' },
  metafile: true,
});
writeFileSync(join(PACKAGE_ROOT, 'dist/licences.txt'), licenceTexts(Object.keys(metafile.inputs)));
