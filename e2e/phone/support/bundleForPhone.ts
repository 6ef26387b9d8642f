import { build } from 'esbuild';

import { compileForPhone } from './compileForPhone';
import { PROJECT_ROOT } from './projectRoot';

/** One script that defines `app` as a module's exports, compiled as for a phone. React Native cannot be in it. */
export async function bundleForPhone(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entry],
    absWorkingDir: PROJECT_ROOT,
    bundle: true,
    write: false,
    globalName: 'app',
    resolveExtensions: ['.native.ts', '.ts', '.js'],
    alias: { 'react-native-worklets': './e2e/phone/support/standInWorklets.ts' },
    plugins: [
      {
        name: 'babel',
        setup: (bundler) =>
          bundler.onLoad({ filter: /\.ts$/ }, ({ path }) => ({ contents: compileForPhone(path) })),
      },
    ],
  });
  return outputFiles[0].text;
}
