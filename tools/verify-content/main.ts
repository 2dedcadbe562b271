import { getCorpusDirectory } from '../repository-paths';
import { runCommand } from '../run-command';
import { CHECK_LOADERS } from './check-loaders';
import type { CheckContext } from './content-check';
import { createCheckContext } from './create-check-context';

const CHECK_NAMES = Object.keys(CHECK_LOADERS);

async function runCheck(name: string, context: CheckContext): Promise<void> {
  const loadCheck = CHECK_LOADERS[name];
  if (!loadCheck) throw new Error(`Usage: npm run verify:content -- [${CHECK_NAMES.join('|')}]...`);
  const { verifyContent } = await loadCheck();
  const { counts, failures } = await verifyContent(context);
  const countLabels = Object.entries({ ...counts, failures: failures.length }).map(
    ([label, count]) => `${count} ${label}`,
  );
  console.log(`${name}: ${countLabels.join(', ')}`);
  if (failures.length > 0) throw new Error(failures.map((failure) => `  ${failure}`).join('\n'));
}

await runCommand(async () => {
  const context = createCheckContext(getCorpusDirectory());
  const requestedNames = process.argv.slice(2);
  for (const name of requestedNames.length > 0 ? requestedNames : CHECK_NAMES) {
    await runCommand(() => runCheck(name, context));
  }
});
