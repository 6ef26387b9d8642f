import { cpSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { version } from '@litertjs/core/package.json';

const SOURCE = join(dirname(require.resolve('@litertjs/core')), '../wasm');
const TARGET = join(__dirname, '../public/litert');

// Served from public/, which no phone bundle includes. The JSPI build is for accelerators only.
rmSync(TARGET, { recursive: true, force: true });
cpSync(SOURCE, join(TARGET, version), { recursive: true, filter: (file) => !file.includes('_jspi_') });
