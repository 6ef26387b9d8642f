import { PALETTES } from './colors';

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

const INKS = ['text', 'secondary', 'brand', 'error', 'good', 'compare'];
const GROUNDS = ['background', 'element', 'selected', 'tint', 'goodTint'];
const PAIRS = [['onBrand', 'brand'], ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground]))];

test.each(Object.entries(PALETTES))(
  'in %s, every text colour has a contrast of 4.5 on every ground',
  (_, palette) => {
    expect(PAIRS.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
  },
);
