import { join } from 'node:path';

/** This file and the bundle that replaces it, dist/cli.js, both lie one folder below the root. */
export const PACKAGE_ROOT = join(__dirname, '..');
