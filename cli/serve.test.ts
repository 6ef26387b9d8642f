/** @jest-environment node */
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { serve } from './serve';

const folder = mkdtempSync(join(tmpdir(), 'kick-serve-'));
let server;

const request = (path, headers = {}) =>
  new Promise((resolve, reject) =>
    get({ host: '127.0.0.1', port: server.address().port, path, headers, agent: false }, async (response) =>
      resolve({ status: response.statusCode, headers: response.headers, body: await text(response) }),
    ).on('error', reject),
  );

beforeAll(async () => {
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), 'The page');
  writeFileSync(join(folder, 'beside.txt'), 'Not part of the app');
  server = await serve(join(folder, 'web'), 0);
});
afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

test('only this machine is served', () => {
  expect(server.address().address).toBe('127.0.0.1');
});

test('a deep link gets the page, with the headers that allow threads', async () => {
  expect(await request('/summary/42')).toMatchObject({
    body: 'The page',
    headers: { 'cross-origin-opener-policy': 'same-origin', 'cross-origin-embedder-policy': 'require-corp' },
  });
});

test.each(['/missing.wasm', '/../beside.txt', '/%2e%2e/beside.txt'])('%s is not found', async (path) => {
  expect((await request(path)).status).toBe(404);
});

test('a range that runs backwards does not stop the server', async () => {
  expect((await request('/', { range: 'bytes=5-2' })).body).toBe('The page');
});
