import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../../../test/test-server';
import { listReports } from './list-reports';

const REPORT = { reason: 'wrong_source', feature: 'chat', language: 'ur', refs: ['quran:5:6'] };

let testServer: TestServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
beforeEach(() => testServer.database.deleteFrom('reports').execute());
afterAll(() => testServer.close());

describe('POST /v1/reports', () => {
  it('stores only the reason, feature, language, refs and date', async () => {
    const response = await testServer.post('/v1/reports', REPORT);

    expect(response.status).toBe(204);
    expect(await testServer.database.selectFrom('reports').selectAll().execute()).toEqual([
      {
        ...REPORT,
        topic_id: null,
        school: null,
        id: expect.any(String),
        reported_on: expect.any(Date),
      },
    ]);
  });

  it('stores the topic and school that a report names', async () => {
    await testServer.post('/v1/reports', { ...REPORT, topicId: 'wudu-sleep', school: 'maliki' });

    expect(await listReports(testServer.database, 1)).toMatchObject([
      { topicId: 'wudu-sleep', school: 'maliki' },
    ]);
  });

  it('does not store a topicId that the library lacks', async () => {
    await testServer.post('/v1/reports', { ...REPORT, topicId: 'free-text' });

    expect(await listReports(testServer.database, 1)).toMatchObject([{ topicId: null }]);
  });

  it.each([
    ['an extra field', { ...REPORT, comment: 'free text' }],
    ['text in refs', { ...REPORT, refs: ['free text'] }],
    ['an unknown reason', { ...REPORT, reason: 'free text' }],
  ])('returns 400 for %s', async (_title, body) => {
    const response = await testServer.post('/v1/reports', body);

    expect(response.status).toBe(400);
  });
});

describe('listReports', () => {
  it('returns the newest reports first, up to the limit', async () => {
    for (const reason of ['incorrect', 'offensive', 'unsafe']) {
      await testServer.post('/v1/reports', { ...REPORT, reason });
    }

    const reports = await listReports(testServer.database, 2);

    expect(reports.map(({ reason }) => reason)).toEqual(['unsafe', 'offensive']);
  });
});
