import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/server,packages,tools}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 180_000,
  },
});
