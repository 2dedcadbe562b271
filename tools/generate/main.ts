import { runCommand } from '../run-command';
import { runStep } from './generate-step';
import { STEP_LOADERS } from './step-loaders';

for (const loadStep of STEP_LOADERS) {
  await runCommand(async () => {
    const { step } = await loadStep();
    await runStep(step);
  });
}

if (process.env.STORE_BUILD === '1') {
  await runCommand(async () => {
    // Imported here because the module reads the generated files.
    const { hasPublishedTranslations } = await import('@companion/scripture/quran-editions');
    if (!hasPublishedTranslations()) {
      throw new Error(
        'A store build requires the published translations: run `npm run corpus:download`',
      );
    }
  });
}
