import path from 'node:path';
import { importNamedExport, listModuleNames } from '../module-directory';
import { getCorpusDirectory } from '../repository-paths';
import { runCommand } from '../run-command';
import type { CheckContext, ContentCheck } from './content-check';
import { createCheckContext } from './create-check-context';

const CHECKS_DIRECTORY = path.join(import.meta.dirname, 'checks');

async function runCheck(name: string, context: CheckContext): Promise<void> {
  const check = await importNamedExport<ContentCheck>(CHECKS_DIRECTORY, name, 'check');
  const { counts, failures } = await check(context);
  const countLabels = Object.entries({ ...counts, failures: failures.length }).map(
    ([label, count]) => `${count} ${label}`,
  );
  console.log(`${name}: ${countLabels.join(', ')}`);
  if (failures.length > 0) throw new Error(failures.map((failure) => `  ${failure}`).join('\n'));
}

await runCommand(async () => {
  const context = createCheckContext(getCorpusDirectory());
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0
    ? requestedNames
    : listModuleNames(CHECKS_DIRECTORY)) {
    await runCommand(() => runCheck(name, context));
  }
});
