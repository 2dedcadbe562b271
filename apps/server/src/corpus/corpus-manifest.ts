import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { StartupError } from '../startup-error';
import manifest from './manifest.json';

export interface ManifestEntry {
  /** Relative to the corpus directory. */
  path: string;
  url: string;
  sha256: string;
  byteCount: number;
}

export const CORPUS_MANIFEST: ManifestEntry[] = manifest;

/** Without the fiqh manuals, which only `npm run verify:content` reads. */
export const SERVED_ENTRIES = CORPUS_MANIFEST.filter((entry) => !entry.path.startsWith('fiqh/'));

export function computeSha256(content: Buffer): string {
  return createHash('sha256').update(content).digest('hex');
}

/** The entries whose file is missing or has another checksum. */
export function listOutdatedEntries(
  entries: ManifestEntry[],
  corpusDirectory: string,
): ManifestEntry[] {
  return entries.filter((entry) => {
    const filePath = path.join(corpusDirectory, entry.path);
    return !existsSync(filePath) || computeSha256(readFileSync(filePath)) !== entry.sha256;
  });
}

/** A missing file passes, because a development clone may have no corpus. */
export function assertFilesUnmodified(entries: ManifestEntry[], corpusDirectory: string): void {
  const modifiedPaths = listOutdatedEntries(entries, corpusDirectory)
    .map((entry) => entry.path)
    .filter((relativePath) => existsSync(path.join(corpusDirectory, relativePath)));
  if (modifiedPaths.length === 0) return;
  throw new StartupError(
    `CORPUS_DIRECTORY (${corpusDirectory}) has files with a wrong SHA-256 checksum: ` +
      `${modifiedPaths.join(', ')}. Run "npm run corpus:download".`,
  );
}
