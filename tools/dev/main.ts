import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { z } from 'zod';
import { prepareDevDatabase } from '../../apps/server/dev/local-database';
import { getCorpusDirectory, resolveRepositoryPath } from '../repository-paths';
import { runCommand } from '../run-command';
import { findLanAddress } from './lan-address';
import { prepareData } from './prepare-data';
import { createProcessGroup, type ProcessGroup } from './process-group';

const POLL_INTERVAL_MS = 250;
const APP_MODES = {
  preview: { label: 'App preview', expoArguments: ['dev', '--web'] },
  device: { label: 'Development build', expoArguments: ['--dev-client'] },
};

const modeSchema = z.enum(['preview', 'server', 'device']);

/** Resolves to false when the processes end first. */
async function waitUntilReady(url: string, { signal }: ProcessGroup): Promise<boolean> {
  while (!signal.aborted) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}

await runCommand(async () => {
  const mode = modeSchema.parse(process.argv[2]);
  const apiPort = process.env.PORT ?? '8787';
  const appPort = process.env.APP_PORT ?? '8081';
  const hostName =
    mode === 'device'
      ? (process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress())
      : 'localhost';
  const apiUrl = `http://${hostName}:${apiPort}`;
  // First, so that a missing PostgreSQL is reported before the download.
  const databaseUrl = await prepareDevDatabase();
  await prepareData();

  console.log('Starting the server. Its first start imports the corpus.');
  const processGroup = createProcessGroup();
  processGroup.startProcess('apps/server', ['--import', 'tsx', 'dev/main.ts'], {
    HOST: mode === 'device' ? '0.0.0.0' : 'localhost',
    LOG_LEVEL: 'warn',
    ...process.env,
    PORT: apiPort,
    DATABASE_URL: databaseUrl,
    CORPUS_DIRECTORY: getCorpusDirectory(),
  });
  if (!(await waitUntilReady(`http://localhost:${apiPort}/health`, processGroup))) return;
  console.log(`API: ${apiUrl}\nOpenAPI: ${apiUrl}/openapi.json`);
  if (mode === 'server') return;

  const { label, expoArguments } = APP_MODES[mode];
  const expoPath = createRequire(resolveRepositoryPath('apps/mobile/package.json')).resolve(
    'expo/bin/cli',
  );
  processGroup.startProcess(
    'apps/mobile',
    [expoPath, 'start', ...expoArguments, '--port', appPort],
    {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostName,
      ...process.env,
    },
  );
  if (await waitUntilReady(`http://localhost:${appPort}/status`, processGroup)) {
    console.log(`${label}: http://${hostName}:${appPort}`);
  }
});
