export { PALETTES, type ColorName, type Palette } from './colors';
export { OPACITY, RADIUS, SIZE, SPACE } from './layout';
export { FONT, TYPE, type TypeName } from './type';
export { FixedPalette, usePalette } from './usePalette';
