import path from 'node:path';

export function resolveRepositoryPath(...segments: string[]): string {
  return path.resolve(import.meta.dirname, '..', ...segments);
}

/** CORPUS_DIRECTORY, or the git-ignored default when that variable is unset or empty. */
export function getCorpusDirectory(): string {
  return resolveRepositoryPath(process.env.CORPUS_DIRECTORY || '.corpus');
}
