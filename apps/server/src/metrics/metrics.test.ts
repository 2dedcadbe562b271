import { afterAll, expect, it } from 'vitest';
import { respondWithCompletion } from '../../dev/harness/mock-chat-completion';
import { startMockModelServer } from '../../dev/harness/mock-model-server';
import { startTestServer } from '../../test/test-server';
import { createMetricsServer } from './metrics-server';

const modelServer = await startMockModelServer();
const { server, metrics, post, close } = await startTestServer({
  environment: modelServer.getEnvironment('CHAT', 'IMAGE'),
});
afterAll(() => Promise.all([close(), modelServer.close()]));

// The prompt review succeeds, and the image model, which has no handler, fails.
const review = { verdict: 'allowed', colors: [], pattern: 'zellige mosaic' };
const usage = { prompt_tokens: 120, completion_tokens: 15 };
modelServer.handle('/chat/completions', respondWithCompletion(review, { usage }));
await (await post('/v1/images?MARKER', { prompt: 'MARKER', style: 'geometric' })).text();
await post('/v1/reports', { reason: 'other', feature: 'chat', language: 'en', refs: [] });
await server.inject('/MARKER');
const { body: metricsText } = await createMetricsServer(metrics.registry).inject('/metrics');

it.each([
  'companion_request_duration_seconds_count{route="/v1/reports",status="204"} 1',
  'companion_errors_total{route="/v1/images",code="model_error"} 1',
  'companion_model_tokens_total{model="chat",direction="input"} 120',
  'companion_model_tokens_total{model="chat",direction="output"} 15',
  'companion_daily_budget_remaining{capability="report"} 19999',
])('reports %s', (expectedLine) => {
  expect(metricsText.split('\n')).toContain(expectedLine);
});

it('reports nothing that a client sent', () => {
  expect(metricsText).not.toContain('MARKER');
});

it('serves no metrics on the public port', async () => {
  expect((await server.inject('/metrics')).statusCode).toBe(404);
});
