import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,tools}/**/*.test.ts'],
    // No test mocks a module, so each worker loads the server and builds its corpus only once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
