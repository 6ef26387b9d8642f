import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { generateImageAsync } from '@expo/image-utils';

import { PALETTES } from '@/theme/colors';

import config from '../../app.config';
import { PACKAGE_ROOT } from '../../cli/packageRoot';
import { description } from '../../package.json';

const ICON_SIDES_PX = [192, 512];

/** Writes the icons and the manifest that let a browser install the app. */
export async function writeManifest(folder: string): Promise<void> {
  const icons = [];
  for (const side of ICON_SIDES_PX) {
    const name = `icon-${side}.png`;
    const { source } = await generateImageAsync(
      { projectRoot: PACKAGE_ROOT, cacheType: 'manifest' },
      { src: join(PACKAGE_ROOT, config.icon!), name, width: side, height: side, resizeMode: 'cover' },
    );
    writeFileSync(join(folder, name), source);
    const icon = { src: `/${name}`, sizes: `${side}x${side}`, type: 'image/png' };
    icons.push({ ...icon, purpose: 'any' }, { ...icon, purpose: 'maskable' });
  }
  const manifest = {
    id: '/',
    name: config.name,
    short_name: config.name,
    description,
    start_url: '/',
    display: 'standalone',
    orientation: config.orientation,
    background_color: PALETTES.light.brand,
    theme_color: PALETTES.light.background,
    icons,
  };
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest, null, 2));
}
