import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,app}/**/*.test.ts'],
    // Starting a database takes seconds on a small, busy machine.
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
