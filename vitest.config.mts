import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    globalSetup: 'test/bundleInjected.mjs',
    // Many tests only wait on a stand-in TV, so no core is held back.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['test/**/*.test.ts'],
          exclude: ['test/interop/**'],
          testTimeout: 60_000,
          // Each test file would load these anew, a few hundred modules in all.
          deps: { optimizer: { ssr: { enabled: true, include: ['date-fns', 'es-toolkit', 'zod'] } } },
        },
      },
      {
        test: {
          name: 'interop',
          include: ['test/interop/**/*.test.ts'],
          fileParallelism: false,
          testTimeout: 300_000,
          hookTimeout: 300_000,
        },
      },
    ],
  },
});
