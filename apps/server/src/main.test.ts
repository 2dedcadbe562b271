import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { afterAll, describe, expect, it } from 'vitest';
import { createDeployment } from '../dev/harness/server-process';
import { EMPTY_CORPUS_DIRECTORY } from '../dev/harness/test-database';

const { startProcess, bundleDirectory, testDatabase, close } = await createDeployment(
  EMPTY_CORPUS_DIRECTORY,
  true,
);
afterAll(close);

describe('the production build', () => {
  it('refuses to start and names every missing variable', async () => {
    const names = [
      'DATABASE_URL',
      'CHAT_MODEL_BASE_URL',
      'IMAGE_MODEL_NAME',
      'SPEECH_MODEL_API_KEY',
    ];
    const environment = Object.fromEntries(names.map((name) => [name, '']));

    await expect(startProcess(environment)).rejects.toThrow(
      `code 1: ${names.map((name) => `${name} is required`).join('\n')}`,
    );
  });

  it('refuses to start with an incomplete corpus', async () => {
    await expect(startProcess()).rejects.toThrow(/CORPUS_DIRECTORY .* lacks .*eng-bukhari/);
  });

  it('has a command that lists reports', async () => {
    await testDatabase.database
      .insertInto('reports')
      .values({ reason: 'unsafe', feature: 'chat', language: 'bn', refs: ['quran:5:6'] })
      .execute();

    const { stdout } = await promisify(execFile)(
      process.execPath,
      [`${bundleDirectory}/list-reports.js`],
      {
        env: { ...process.env, DATABASE_URL: testDatabase.url },
      },
    );

    expect(stdout).toMatch(/chat.*unsafe.*bn.*quran:5:6/);
  });
});
