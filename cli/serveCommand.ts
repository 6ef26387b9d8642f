import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { serve, urlOf } from './serve';
import { UsageError } from './UsageError';
import { WEB_FOLDER } from './webFolder';

const DEFAULT_PORT = '8080';

export async function serveCommand(): Promise<void> {
  const port = process.env.PORT?.trim() || DEFAULT_PORT;
  if (!/^\d+$/.test(port) || Number(port) > 65535)
    throw new UsageError(`PORT must be a port number, not "${port}".`);
  if (!existsSync(join(WEB_FOLDER, 'index.html')))
    throw new Error('The app is not built. Run "npm run build:web".');
  const server = await serve(WEB_FOLDER, Number(port)).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new Error(`Port ${port} is in use. Set PORT to another.`) : error;
  });
  console.log(`Kick Feedback is at ${urlOf(server)}`);
}
