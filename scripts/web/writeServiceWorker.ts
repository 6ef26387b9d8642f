import { join } from 'node:path';

import { generateSW } from 'workbox-build';

/** Writes a service worker that stores every file now in `folder`. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default it would skip the fonts, which Expo exports under assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    // Expo puts a hash in these names, so a copy that the page has already fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    navigateFallback: '/index.html',
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
