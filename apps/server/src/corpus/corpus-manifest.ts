import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import manifest from './manifest.json';

export interface ManifestEntry {
  /** Relative to the corpus directory. */
  path: string;
  url: string;
  sha256: string;
  byteCount: number;
}

export const CORPUS_MANIFEST: ManifestEntry[] = manifest;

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
