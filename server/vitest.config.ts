import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    // Each file holds up to 30 database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // Generous, because tests start processes and databases on machines of any speed.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000, interval: 20 } },
  },
});
