export const SPACE = { hair: 2, xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 64 } as const;

export const RADIUS = { control: 6, card: 8, round: 999 } as const;

export const SIZE = {
  touch: 48,
  control: 54,
  row: 82,
  tile: 48,
  icon: 22,
  content: 800,
  form: 480,
} as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45 } as const;
