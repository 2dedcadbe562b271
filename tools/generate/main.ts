import path from 'node:path';
import { importNamedExport, listModuleNames } from '../module-directory';
import { resolveRepositoryPath } from '../repository-paths';
import { runCommand } from '../run-command';
import { runStep, type GenerateStep } from './generate-step';

const STEPS_DIRECTORY = path.join(import.meta.dirname, 'steps');

/** Every step also depends on the generator's code and on the installed package versions. */
const COMMON_INPUT_PATHS = [import.meta.dirname, resolveRepositoryPath('package-lock.json')];

/** Later steps may import @companion/scripture, which needs the output of these two. */
const FIRST_STEP_NAMES = ['quran', 'hadith-summaries'];

for (const name of new Set([...FIRST_STEP_NAMES, ...listModuleNames(STEPS_DIRECTORY)])) {
  await runCommand(async () => {
    const step = await importNamedExport<GenerateStep>(STEPS_DIRECTORY, name, 'step');
    await runStep({ ...step, inputPaths: [...step.inputPaths, ...COMMON_INPUT_PATHS] });
  });
}

if (process.env.STORE_BUILD === '1') {
  await runCommand(async () => {
    // Imported here because the module reads the generated files.
    const { hasPublishedTranslations } = await import('@companion/scripture/quran-text');
    if (!hasPublishedTranslations()) {
      throw new Error(
        'A store build requires the published translations: run `npm run corpus:download`',
      );
    }
  });
}
