import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import rootPackage from '../../../../package.json';
import { buildServer } from '../../build/build-server';
import type { Environment } from '../../src/environment';
import { MODEL_PREFIXES } from '../../src/models/model-config';
import { listMissingCorpusFiles } from '../../src/corpus';
import { startMockModelServer, type MockModelServer } from './mock-model-server';
import { createTestDatabase, EMPTY_CORPUS_DIRECTORY, type TestDatabase } from './test-database';

/** A process gets the variables and flags of `npm start`, so that it runs as in production. */
const START_COMMAND_WORDS = rootPackage.scripts.start.split(' ');
const NODE_FLAGS = START_COMMAND_WORDS.filter((word) => word.startsWith('--'));
const START_VARIABLES = parseEnv(
  START_COMMAND_WORDS.slice(0, START_COMMAND_WORDS.indexOf('node')).join('\n'),
);

export interface ServerProcess {
  url: string;
  childProcess: ChildProcess;
  exitCode: Promise<number | null>;
}

/** A server bundle with its own database and mock model server. */
export interface Deployment {
  bundleDirectory: string;
  /** False when the corpus is incomplete, so that the bundle starts from the dev entry point. */
  isProduction: boolean;
  testDatabase: TestDatabase;
  modelServer: MockModelServer;
  /** Rejects with the process's output when it exits instead of listening. */
  startProcess: (environment?: Environment) => Promise<ServerProcess>;
  close: () => Promise<void>;
}

function waitUntilListening(childProcess: ChildProcess): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    childProcess.stderr?.on('data', (chunk) => (output += String(chunk)));
    childProcess.stdout?.on('data', (chunk) => {
      const port = /listening on port (\d+)/.exec(String(chunk))?.[1];
      if (port) resolve(`http://127.0.0.1:${port}`);
    });
    childProcess.once('close', (code) => {
      reject(new Error(`server exited with code ${String(code)}: ${output}`));
    });
  });
}

/**
 * The production entry point refuses an incomplete corpus. The dev entry point then takes its
 * place: with every model configured, it serves chat through the same code.
 */
export async function createDeployment(
  corpusDirectory = process.env.CORPUS_DIRECTORY ?? EMPTY_CORPUS_DIRECTORY,
  isProduction = listMissingCorpusFiles(corpusDirectory).length === 0,
): Promise<Deployment> {
  const bundleDirectory = fileURLToPath(
    new URL(`../../dist/test-${randomUUID()}`, import.meta.url),
  );
  await buildServer(bundleDirectory, isProduction ? 'src/main.ts' : 'dev/main.ts');
  const testDatabase = await createTestDatabase();
  const modelServer = await startMockModelServer();
  const processes: Omit<ServerProcess, 'url'>[] = [];

  async function stopProcesses(): Promise<void> {
    for (const { childProcess, exitCode } of processes.splice(0)) {
      childProcess.kill('SIGKILL');
      await exitCode;
    }
  }

  return {
    bundleDirectory,
    isProduction,
    testDatabase,
    modelServer,
    async startProcess(environment) {
      const childProcess = spawn(process.execPath, [...NODE_FLAGS, `${bundleDirectory}/main.js`], {
        env: {
          ...process.env,
          ...START_VARIABLES,
          DATABASE_URL: testDatabase.url,
          CORPUS_DIRECTORY: corpusDirectory,
          HOST: '127.0.0.1',
          PORT: '0',
          LOG_LEVEL: 'info',
          ...modelServer.getEnvironment(...MODEL_PREFIXES),
          ...environment,
        },
      });
      const exitCode = once(childProcess, 'exit').then(() => childProcess.exitCode);
      processes.push({ childProcess, exitCode });
      return { childProcess, exitCode, url: await waitUntilListening(childProcess) };
    },
    async close() {
      await stopProcesses();
      await Promise.all([
        testDatabase.close(),
        modelServer.close(),
        rm(bundleDirectory, { recursive: true }),
      ]);
    },
  };
}
