import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

/** One of each kind of file that packing could leave behind. */
const NEEDED = [
  /entry-.*\.js$/,
  /pose-.*\.js$/,
  /landmarks\..*\.tflite$/,
  /\.wasm$/,
  /\.ttf$/,
  /^licences\.txt$/,
];

/** Starts the installed `command`, and fetches a deep link and every file that the service worker will ask for. */
export async function checkServe(command: string, cwd: string): Promise<void> {
  const server = spawn(command, {
    cwd,
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    const { value: greeting } = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
    const origin = /http:\/\/localhost:\d+/.exec(greeting)?.[0];
    assert(origin, 'The command did not say where it serves the app.');

    const get = async (path: string) => {
      const response = await fetch(`${origin}/${path}`);
      assert.equal(response.status, 200, `/${path} is not served.`);
      return response.text();
    };
    assert.match(await get('replay/sample'), /<title>Kick Feedback<\/title>/);
    const files = [...(await get('sw.js')).matchAll(/\burl:"([^"]+)"/g)].map(([, file]) => file);
    for (const kind of NEEDED)
      assert(
        files.some((file) => kind.test(file)),
        `The app lacks ${kind}.`,
      );
    for (const file of files) await get(file);
  } finally {
    server.kill();
  }
}
