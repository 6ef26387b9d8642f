import * as liteRt from '@litertjs/core';
import { version } from '@litertjs/core/package.json';

import { MAX_THREADS } from '@/features/pose';

/** Starts LiteRT.js in a worker, on several threads where the page's headers and the browser allow it. */
export async function startLiteRt() {
  // An isolated page starts its workers from blobs, against which no relative URL resolves.
  const folder = `${location.origin}/litert/${version}/`;
  const threads = crossOriginIsolated && (await liteRt.supportsFeature('relaxedSimd'));
  // LiteRT starts a worker, and gives each model a thread, for every core that it sees here.
  Object.defineProperty(navigator, 'hardwareConcurrency', {
    value: Math.min(MAX_THREADS, navigator.hardwareConcurrency),
  });
  Object.assign(self, {
    Module: {
      locateFile: (file: string) => folder + file,
      mainScriptUrlOrBlob: `${folder}litert_wasm_threaded_internal.js`,
      // It reports its progress on the error stream. Failures are thrown.
      printErr: console.debug,
    },
  });
  await liteRt.loadLiteRt(folder, { threads });
  return liteRt;
}
