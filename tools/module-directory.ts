import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** Base names of the TypeScript modules directly in `directory`, without tests. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.ts') && !fileName.endsWith('.test.ts'))
    .map((fileName) => path.basename(fileName, '.ts'))
    .sort();
}

export async function importNamedExport<Export>(
  directory: string,
  moduleName: string,
  exportName: string,
): Promise<Export> {
  const modulePath = path.join(directory, `${moduleName}.ts`);
  const moduleExports = (await import(pathToFileURL(modulePath).href)) as Record<string, Export>;
  const namedExport = moduleExports[exportName];
  if (namedExport === undefined) throw new Error(`${modulePath} must export "${exportName}"`);
  return namedExport;
}
