import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { globSync } from 'tinyglobby';
import {
  assertFilesUnmodified,
  SERVED_ENTRIES,
} from '../../apps/server/src/corpus/corpus-manifest';
import { writeFileAtomically } from '../atomic-file';
import { getCorpusDirectory } from '../repository-paths';
import { listImportedFiles } from './list-imported-files';

/** File contents by path relative to the step's `outputDirectory`. */
export type GeneratedFiles = Record<string, string | Buffer>;

/** Each module in steps/ exports one of these as `step`, and is listed in step-loaders.ts. */
export interface GenerateStep {
  /** `import.meta.filename`. The module and everything that it imports are inputs of the step. */
  modulePath: string;
  /** Absolute path of a git-ignored directory that no other step writes to. */
  outputDirectory: string;
  /** Absolute paths of the files and directories that the step reads. They may be absent. */
  inputPaths: string[];
  createFiles(): GeneratedFiles | Promise<GeneratedFiles>;
}

const FINGERPRINT_FILE_NAME = '.fingerprint';

function describeFiles(filePath: string): string[] {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats) return [];
  if (stats.isFile()) return [`${filePath} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(filePath)
    .filter((name) => !name.startsWith('.'))
    .flatMap((name) => describeFiles(path.join(filePath, name)));
}

function computeFingerprint(filePaths: string[]): string {
  return createHash('sha256').update(filePaths.flatMap(describeFiles).join('\n')).digest('hex');
}

function hasContent(filePath: string, content: string | Buffer): boolean {
  return existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(content));
}

/** Skips an unchanged file, so that a watching bundler does not rebuild. */
function writeChangedFile(filePath: string, content: string | Buffer): void {
  if (!hasContent(filePath, content)) writeFileAtomically(filePath, content);
}

function assertCorpusInputsUnmodified({ inputPaths }: GenerateStep): void {
  const corpusDirectory = getCorpusDirectory();
  const entries = SERVED_ENTRIES.filter((entry) =>
    inputPaths.some((inputPath) => path.join(corpusDirectory, entry.path).startsWith(inputPath)),
  );
  assertFilesUnmodified(entries, corpusDirectory);
}

/** Metro bundles every content asset that exists, including one that an earlier run left. */
function removeStaleAssets(outputDirectory: string, files: GeneratedFiles): void {
  for (const relativePath of globSync('**/*.content', { cwd: outputDirectory })) {
    if (!(relativePath in files)) rmSync(path.join(outputDirectory, relativePath));
  }
}

/** Skips the step when neither its inputs nor its outputs changed since its last run. */
export async function runStep(step: GenerateStep): Promise<void> {
  const fingerprintPath = path.join(step.outputDirectory, FINGERPRINT_FILE_NAME);
  const codePaths = await listImportedFiles(step.modulePath);
  const inputFingerprint = computeFingerprint([...step.inputPaths, ...codePaths]);
  const getFingerprint = (): string =>
    inputFingerprint + computeFingerprint([step.outputDirectory]);
  if (hasContent(fingerprintPath, getFingerprint())) return;

  assertCorpusInputsUnmodified(step);
  const files = await step.createFiles();
  removeStaleAssets(step.outputDirectory, files);
  for (const [relativePath, content] of Object.entries(files)) {
    writeChangedFile(path.join(step.outputDirectory, relativePath), content);
  }
  writeChangedFile(fingerprintPath, getFingerprint());
}
