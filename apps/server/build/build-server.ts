import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import packageJson from '../package.json';

/**
 * Bundles our own code and content. npm dependencies stay external, so `outputDirectory`, which
 * is relative to apps/server, must lie inside the repository.
 */
export async function buildServer(
  outputDirectory: string,
  mainEntryPoint = 'src/main.ts',
): Promise<void> {
  await build({
    absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
    entryPoints: { main: mainEntryPoint, 'list-reports': 'src/list-reports.ts' },
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    charset: 'utf8',
    external: Object.keys({ ...packageJson.dependencies, ...packageJson.devDependencies }).filter(
      (name) => !name.startsWith('@companion/'),
    ),
    logLevel: 'warning',
  });
}
