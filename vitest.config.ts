import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': new URL('mobile', import.meta.url).pathname } },
  test: {
    include: ['{core,server,mobile,dev,bench,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/phone/**'],
    globalSetup: 'test/support/check-postgres.ts',
    // Files share no state but loaded modules, and loading those afresh would double the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
