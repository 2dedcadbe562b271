import { resolveRepositoryPath } from '../repository-paths';
import type { GeneratedFiles } from './generate-step';

/** Android derives a resource name from the path and drops other characters, so names could collide. */
const PATH_PATTERN = /^[a-z0-9_/]+$/;

/** The app bundles every content file below this directory as an asset. */
export function resolveContentPath(...segments: string[]): string {
  return resolveRepositoryPath('apps/mobile/generated/content', ...segments);
}

/** The keys of `valuesByPath` are relative to the step's `outputDirectory` and have no extension. */
export function createContentAssets(valuesByPath: Record<string, unknown>): GeneratedFiles {
  const entries = Object.entries(valuesByPath).map(([path, value]): [string, string] => {
    if (!PATH_PATTERN.test(path))
      throw new RangeError(`path must match ${PATH_PATTERN}, received ${path}`);
    return [`${path}.content`, JSON.stringify(value)];
  });
  return Object.fromEntries(entries);
}
