import { defineConfig } from 'vitest/config';

/** Tests against real third-party servers, which `npm test` does not require. */
export default defineConfig({
  test: { include: ['apps/server/test/*.contract.ts'], testTimeout: 300_000 },
});
