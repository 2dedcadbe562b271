import { buildVocabulary } from '@companion/halal/build-vocabulary';
import { resolveRepositoryPath } from '../../repository-paths';
import type { GenerateStep } from '../generate-step';
import { createLazyJsonFiles } from '../lazy-json';

export const step: GenerateStep = {
  modulePath: import.meta.filename,
  outputDirectory: resolveRepositoryPath('packages/halal/generated'),
  inputPaths: [],
  createFiles: () => createLazyJsonFiles('vocabulary', buildVocabulary()),
};
