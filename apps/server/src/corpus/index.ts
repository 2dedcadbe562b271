// SKELETON (owner: corpus).
import type { Database } from '../database/database';

export type Corpus = object;

/** Imports what is in `corpusDirectory`, which may not exist. Idempotent and safe across replicas. */
export function prepareCorpus(_database: Database, _corpusDirectory: string): Promise<Corpus> {
  return Promise.resolve({});
}

/** Relative paths of the files that the production server needs and `corpusDirectory` lacks. */
export function listMissingCorpusFiles(_corpusDirectory: string): string[] {
  return [];
}
