import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PACKAGE_ROOT } from '../../cli/packageRoot';

/** Bundles the app into `folder`, and returns the source files that went in. */
export function exportApp(folder: string): string[] {
  const args = ['export', '--platform', 'web', '--source-maps', '--output-dir', folder];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PACKAGE_ROOT,
    // Offline, Expo neither asks its servers nor reports to them.
    env: { ...process.env, EXPO_OFFLINE: '1' },
    // Its list of files is long, and `npm pack` keeps standard output for the package's name.
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  rmSync(join(folder, 'metadata.json'));

  const scripts = join(folder, '_expo/static/js/web');
  const maps = readdirSync(scripts).filter((name) => name.endsWith('.map'));
  return maps.flatMap((name) => {
    const map = join(scripts, name);
    const script = map.slice(0, -'.map'.length);
    const { sources } = JSON.parse(readFileSync(map, 'utf8')) as { sources: string[] };
    rmSync(map);
    writeFileSync(script, readFileSync(script, 'utf8').replace(/^\/\/# sourceMappingURL=.*$/m, ''));
    return sources;
  });
}
