import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { BundledContent } from '../src/ports/bundled-content';

/** Reads generated content synchronously. `fixtures` replaces files by path; undefined removes one. */
export function createNodeBundledContent(fixtures: Record<string, unknown> = {}): BundledContent {
  const values = new Map(Object.entries(fixtures));
  const resolveFile = (path: string) => join(__dirname, '../generated/content', `${path}.content`);

  function readJsonSync(path: string) {
    if (!values.has(path)) values.set(path, JSON.parse(readFileSync(resolveFile(path), 'utf8')));
    return values.get(path);
  }

  return {
    hasFile: (path) =>
      values.has(path) ? values.get(path) !== undefined : existsSync(resolveFile(path)),
    readJson: async (path) => readJsonSync(path),
    getCachedJson: readJsonSync,
  };
}
