import { once } from 'node:events';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sirv from 'sirv';

import { WEB_FOLDER } from '../../cli/webFolder';

/** Serves a copy of the web build, which a test may change, with no special headers and no rewrite rules. */
export async function startPlainHost() {
  const folder = mkdtempSync(join(tmpdir(), 'kick-host-'));
  cpSync(WEB_FOLDER, folder, { recursive: true });
  const server = createServer(sirv(folder, { dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    folder,
    url: `http://localhost:${server.address().port}`,
    stop() {
      server.close().closeAllConnections();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
