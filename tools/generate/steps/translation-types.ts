import { globSync } from 'tinyglobby';
import { getNamespace } from '../../../apps/mobile/src/i18n/namespace';
import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';

const SOURCE_DIRECTORY = resolveRepositoryPath('apps/mobile/src');
const localePaths = globSync('**/locales/en.json', { cwd: SOURCE_DIRECTORY }).sort();

function declareNamespace(localePath: string): string {
  return `      '${getNamespace(localePath)}': typeof import('../../${localePath}');`;
}

/** Declares the English locale files to i18next, so that `tsc` checks every translation key. */
export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: `${SOURCE_DIRECTORY}/i18n/generated`,
  inputPaths: localePaths.map((localePath) => `${SOURCE_DIRECTORY}/${localePath}`),
  createFiles: () => ({
    'resources.d.ts': `import 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
${localePaths.map(declareNamespace).join('\n')}
    };
  }
}
`,
  }),
};
