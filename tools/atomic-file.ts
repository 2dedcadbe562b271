import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Creates missing directories. A bundler or a concurrent run never reads a partial file. */
export function writeFileAtomically(filePath: string, content: string | Buffer): void {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${process.pid}.tmp`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(temporaryPath, content);
  renameSync(temporaryPath, filePath);
}
