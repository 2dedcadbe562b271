import { afterAll, expect, it } from 'vitest';
import { startCall } from '../../../dev/harness/call-client';
import { resetCallModels } from '../../../dev/harness/call-models';
import { createDeployment } from '../../../dev/harness/server-process';
import { EMPTY_CORPUS_DIRECTORY } from '../../../dev/harness/test-database';

const deployment = await createDeployment(EMPTY_CORPUS_DIRECTORY);
afterAll(deployment.close);
const { url } = await deployment.startProcess();

it('finds the voice activity model and its runtime from the server bundle', async () => {
  resetCallModels(deployment.modelServer);
  const call = await startCall(url);

  const events = await call.runTurn();

  expect(events).toContainEqual({ type: 'audio', wav: expect.any(Buffer) });
});
