import { spawn } from 'node:child_process';
import { resolveRepositoryPath } from '../repository-paths';

/** Node processes that end together: when one exits, or when this process is interrupted. */
export interface ProcessGroup {
  signal: AbortSignal;
  startProcess: (directory: string, nodeArguments: string[], variables: NodeJS.ProcessEnv) => void;
}

export function createProcessGroup(): ProcessGroup {
  const abortController = new AbortController();
  const { signal } = abortController;
  const stopAll = (): void => {
    abortController.abort();
  };
  process.once('SIGINT', stopAll).once('SIGTERM', stopAll).once('exit', stopAll);

  return {
    signal,
    startProcess(directory, nodeArguments, variables) {
      const childProcess = spawn(process.execPath, nodeArguments, {
        cwd: resolveRepositoryPath(directory),
        env: variables,
        stdio: 'inherit',
      });
      signal.addEventListener('abort', () => childProcess.kill());
      childProcess.once('exit', (exitCode) => {
        if (!signal.aborted) process.exitCode = exitCode ?? 1;
        stopAll();
      });
    },
  };
}
