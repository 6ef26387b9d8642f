import { join } from 'node:path';

import { generateSW, type RuntimeCaching } from 'workbox-build';

// Workbox copies the text of these rules' functions into the service worker, so they can name nothing around them.

/**
 * The page comes from the host if that answers within two seconds, and otherwise from the store. Loading it
 * is therefore all that an update takes, and nothing ever reloads or changes a page that is in use.
 */
const NEWEST_PAGE: RuntimeCaching = {
  urlPattern: ({ request }) => request.mode === 'navigate',
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: async ({ request }) =>
          new Request(request.url, {
            cache: 'no-cache',
            redirect: 'manual',
            signal: AbortSignal.timeout(2000),
          }),
        fetchDidSucceed: async ({ response }) => {
          if (response.status >= 400) throw new Error('The host does not know this route.');
          return response;
        },
      },
    ],
  },
};

/** A page may be newer than its service worker. Its files are then in the store of the next one, which is waiting. */
const NEWER_FILES: RuntimeCaching = {
  urlPattern: ({ sameOrigin }) => sameOrigin,
  handler: async ({ request }) => (await caches.match(request.url)) ?? fetch(request),
};

/** Writes a service worker that stores every file now in `folder`. */
export async function writeServiceWorker(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // By default it would skip the fonts, which Expo exports under assets/node_modules.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    // These paths hold a hash or a version, so what lies at one never changes.
    dontCacheBustURLsMatching: /^(_expo|assets|litert)\//,
    // Leaves `/` to NEWEST_PAGE.
    directoryIndex: null,
    runtimeCaching: [NEWEST_PAGE, NEWER_FILES],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
