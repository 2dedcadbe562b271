import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Metro's `require.context` for Jest. `directory` is relative to src/. */
export function createRequireContext(directory, pattern) {
  const root = path.join(__dirname, '../src', directory);
  const keys = readdirSync(root, { recursive: true })
    .map((file) => `./${file}`)
    .filter((key) => pattern.test(key));
  return Object.assign((key) => jest.requireActual(path.join(root, key)), { keys: () => keys });
}
