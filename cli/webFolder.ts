import { join } from 'node:path';

import { PACKAGE_ROOT } from './packageRoot';

/** Where `npm run build:web` writes the app. */
export const WEB_FOLDER = join(PACKAGE_ROOT, 'dist/web');
