import { spawnSync } from 'node:child_process';
import { describe, expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../apps/server/dev/harness/synthetic-corpus';
import { resolveRepositoryPath } from '../repository-paths';

describe('verify:content', () => {
  it('exits with code 1 and names the missing corpus files', () => {
    const { status, stderr } = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'tools/verify-content/main.ts'],
      {
        cwd: resolveRepositoryPath(),
        env: { ...process.env, CORPUS_DIRECTORY: createTemporaryDirectory() },
        encoding: 'utf8',
      },
    );

    expect(status).toBe(1);
    expect(stderr).toMatch(
      /missing or modified files: .*tanzil\/uthmani\.json.*npm run corpus:download/,
    );
  });
});
