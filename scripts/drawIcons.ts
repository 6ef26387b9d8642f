import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/theme/colors';

import { chromiumOptions } from '../e2e/support/chromium';
import { kickerMark } from './icons/kickerMark';

const { brand, onBrand } = PALETTES.light;

/** `markShare` is the mark's diameter as a share of the side. Without `groundRadius` the ground is transparent. */
const IMAGES = [
  // Web manifests may mask an icon down to a circle of 80%.
  { name: 'icon', sidePx: 1024, markShare: 0.79, groundRadius: 0 },
  // Android keeps a circle of 66 in 108. A themed icon uses only the outline, so this one serves there too.
  { name: 'adaptive-icon', sidePx: 1024, markShare: 0.56 },
  { name: 'splash', sidePx: 1024, markShare: 1 },
  { name: 'favicon', sidePx: 96, markShare: 0.92, groundRadius: 200 },
];

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const { name, sidePx, markShare, groundRadius } of IMAGES) {
    const ground = `<rect x="-500" y="-500" width="1000" height="1000" rx="${groundRadius}" fill="${brand}"/>`;
    await page.setContent(
      `<svg viewBox="-500 -500 1000 1000" width="${sidePx}" height="${sidePx}">
        ${groundRadius === undefined ? '' : ground}
        <g fill="${onBrand}" transform="scale(${markShare})">${kickerMark()}</g>
      </svg>`,
    );
    const path = join(__dirname, `../assets/images/${name}.png`);
    await page.locator('svg').screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
