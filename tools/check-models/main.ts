import { listConfiguredPrefixes, MODEL_PREFIXES } from '../../apps/server/src/models/model-config';
import { runCommand } from '../run-command';
import { checkModel } from './check-model';

const configuredPrefixes = listConfiguredPrefixes(process.env);
if (configuredPrefixes.length === 0) process.exitCode = 1;

for (const prefix of new Set([...MODEL_PREFIXES, ...configuredPrefixes])) {
  if (configuredPrefixes.includes(prefix)) {
    await runCommand(async () => console.log(await checkModel(prefix, process.env)));
  } else {
    console.log(`${prefix}: skipped, because ${prefix}_MODEL_BASE_URL is unset`);
  }
}
