import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PALETTES } from '@/theme/colors';

import { description } from '../../package.json';

/** Gives the exported page the theme's colours before any script runs, its manifest and its service worker. */
export function finishPage(folder: string): void {
  const head = [
    `<meta name="description" content="${description}">`,
    ...Object.entries(PALETTES).flatMap(([scheme, { background }]) => {
      const media = `media="(prefers-color-scheme: ${scheme})"`;
      return [
        `<meta name="theme-color" ${media} content="${background}">`,
        `<style ${media}>html { background: ${background}; }</style>`,
      ];
    }),
    '<link rel="manifest" href="/manifest.json">',
    '<link rel="apple-touch-icon" href="/icon-192.png">',
    `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`,
    '</head>',
  ];
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', head.join('\n')));
}
