import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { readJsonFile } from '../../json-file';
import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';

const APP_MANIFEST_PATH = resolveRepositoryPath('apps/mobile/package.json');
const LICENCE_FILE_PATTERN = /^licen[cs]e/i;

const workspaceManifestSchema = z.object({
  dependencies: z.record(z.string(), z.string()).default({}),
});
const packageManifestSchema = z.object({ license: z.string() });

function readLicence(name: string): { name: string; licence: string; text: string } {
  const directory = resolveRepositoryPath('node_modules', name);
  const { license } = readJsonFile(path.join(directory, 'package.json'), packageManifestSchema);
  const text = readdirSync(directory)
    .filter((fileName) => LICENCE_FILE_PATTERN.test(fileName))
    .flatMap((fileName) =>
      readFileSync(path.join(directory, fileName), 'utf8')
        .trim()
        .split(/\n\s*\n/),
    )
    // The files are wrapped for a terminal, which is wider than a phone.
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
  // A few packages name their licence but ship no copy of it.
  return { name, licence: license, text: text || `https://spdx.org/licenses/${license}.html` };
}

/** Includes the dependencies of the workspaces that `manifestPath` depends on. */
function listDependencyNames(manifestPath: string): string[] {
  const { dependencies } = readJsonFile(manifestPath, workspaceManifestSchema);
  return Object.keys(dependencies).flatMap((name) =>
    name.startsWith('@companion/')
      ? listDependencyNames(resolveRepositoryPath('node_modules', name, 'package.json'))
      : [name],
  );
}

/** The licences of the app's direct dependencies, which include its fonts. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('apps/mobile/src/features/settings/privacy/generated'),
  inputPaths: [APP_MANIFEST_PATH, resolveRepositoryPath('package-lock.json')],
  createFiles() {
    const names = [...new Set(listDependencyNames(APP_MANIFEST_PATH))].sort();
    return { 'software-licences.json': JSON.stringify(names.map(readLicence)) };
  },
};
