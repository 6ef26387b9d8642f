import { cpSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PACKAGE_ROOT } from '../../cli/packageRoot';
import { ISOLATION_HEADERS } from '../../cli/serve';

/** The routes without a parameter, other than `/`: `(main)/(tabs)/history.tsx` is `history`. */
function fixedRoutes(): string[] {
  return readdirSync(join(PACKAGE_ROOT, 'src/app'), { recursive: true, encoding: 'utf8' })
    .map((file) => file.replace(/\(.+?\)[/\\]/g, ''))
    .filter((file) => file.endsWith('.tsx') && !/[[+]|_layout|^index/.test(file))
    .map((file) => file.replace(/\.tsx$/, ''));
}

/** Lets a static host with no rewrite rules answer deep links, by putting the page wherever one may look for it. */
export function writeHostFiles(folder: string): void {
  for (const copy of ['404.html', ...fixedRoutes().map((route) => `${route}/index.html`)]) {
    cpSync(join(folder, 'index.html'), join(folder, copy));
  }
  // Jekyll would drop _expo and node_modules.
  writeFileSync(join(folder, '.nojekyll'), '');
  const headers = [...ISOLATION_HEADERS].map(([name, value]) => `  ${name}: ${value}\n`);
  writeFileSync(join(folder, '_headers'), ['/*\n', ...headers].join(''));
}
