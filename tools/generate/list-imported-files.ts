import { build, type Plugin } from 'esbuild';
import { resolveRepositoryPath } from '../repository-paths';

/** Matches the package name at the start of a bare import specifier. */
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^./][^/]*/;

/** Replaces the import of an npm package with an external import of its package.json. */
const npmManifestPlugin: Plugin = {
  name: 'npm-manifest',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: PACKAGE_NAME_PATTERN }, ({ path, kind }) => {
      if (kind === 'entry-point' || path.startsWith('@companion/')) return undefined;
      const packageName = PACKAGE_NAME_PATTERN.exec(path)?.[0];
      return { path: `node_modules/${packageName}/package.json`, external: true };
    });
  },
};

/** `modulePath`, the repository files that it imports transitively, and each npm package's manifest. */
export async function listImportedFiles(modulePath: string): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: resolveRepositoryPath(),
    entryPoints: [modulePath],
    bundle: true,
    write: false,
    metafile: true,
    platform: 'node',
    format: 'esm',
    loader: { '.json': 'empty' },
    plugins: [npmManifestPlugin],
    logLevel: 'silent',
  });
  const importedPaths = Object.values(metafile.inputs)
    .flatMap(({ imports }) => imports)
    .map(({ path }) => resolveRepositoryPath(path));
  return [...new Set([modulePath, ...importedPaths])].sort();
}
