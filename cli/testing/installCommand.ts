import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PACKAGE_ROOT } from '../packageRoot';

/** For one test file: the command, bundled as it ships, in a temporary folder that is also where it runs. */
export function installCommand() {
  const folder = mkdtempSync(join(tmpdir(), 'kick-command-'));
  const bundle = join(folder, 'dist/cli.js');
  beforeAll(() => {
    for (const name of ['assets', 'node_modules'])
      symlinkSync(join(PACKAGE_ROOT, name), join(folder, name), 'junction');
    const options = {
      entryPoints: ['cli/main.ts'],
      bundle: true,
      platform: 'node',
      external: ['@litertjs/core'],
      outfile: bundle,
    };
    // esbuild's API refuses Jest's sandbox.
    execFileSync(process.execPath, ['-e', `require('esbuild').buildSync(${JSON.stringify(options)})`], {
      cwd: PACKAGE_ROOT,
    });
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  const run = (args, env = {}) => {
    const options = { cwd: folder, env: { ...process.env, ...env }, encoding: 'utf8', maxBuffer: 2 ** 26 };
    return spawnSync(process.execPath, [bundle, ...args], options);
  };
  const analyzeJson = (args, env = {}) => {
    const { status, stdout, stderr } = run(['analyze', '--json', ...args], env);
    return {
      status,
      stderr,
      results: stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
    };
  };
  return { path: (name) => join(folder, name), run, analyzeJson };
}
