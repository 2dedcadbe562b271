import { randomUUID } from 'node:crypto';
import { getSampleLabel } from '@companion/sample-photos/sample-content';
import { getSamplePhoto } from '@companion/sample-photos/sample-photos';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { afterAll, describe, expect, it } from 'vitest';
import { createAiService } from '../../mobile/src/adapters/ai-service';
import { createApiClient } from '../../mobile/src/adapters/http/api-client';
import { createPurchaseVerifier } from '../../mobile/src/adapters/purchase-verifier';
import { startTestServer } from './test-server';

// The app's own HTTP adapters against the server's routes and database.

const REPORT = { reason: 'incorrect', feature: 'halal', language: 'ur', refs: ['quran:2:173'] };
const { signal } = new AbortController();

const { url, database, close } = await startTestServer({
  environment: { REPORT_INSTALL_LIMIT: '1', QUOTE_CHECK_INSTALL_LIMIT: '1' },
});
afterAll(close);

function createInstall(installId = randomUUID()) {
  const apiClient = createApiClient(url, { getInstallId: () => installId });
  return { ...createAiService(apiClient), ...createPurchaseVerifier(apiClient) };
}

describe('a halal scan', () => {
  function readIngredients(photo) {
    return createInstall().vision.readIngredients({ photo, language: 'en', signal });
  }

  it('returns the label’s ingredient list', async () => {
    const outcome = await readIngredients(getSamplePhoto('pork-gelatin-label'));

    const { transcription } = getSampleLabel('pork-gelatin-label');
    expect(outcome).toMatchObject({ status: 'read', result: { transcription } });
  });

  it('reports an illegible photo', async () => {
    expect(await readIngredients(getSamplePhoto('blurred-page'))).toEqual({
      status: 'no_legible_text',
    });
  });

  it('rejects a file that is no image with invalid_image', async () => {
    await expect(readIngredients({ base64: 'AAAA' })).rejects.toMatchObject({
      code: 'invalid_image',
    });
  });
});

describe('a quote check', () => {
  const evidence = getQuranEvidence('quran:2:153', 'so');
  const request = { text: evidence.arabicText, language: 'so' };

  it('returns the verse in the user’s language', async () => {
    expect(await createInstall().checkQuote(request, signal)).toEqual({
      results: [{ status: 'found', text: request.text, source: { kind: 'quran', evidence } }],
    });
  });

  it('beyond the limit is rejected', async () => {
    const install = createInstall();
    await install.checkQuote(request, signal);

    await expect(install.checkQuote(request, signal)).rejects.toMatchObject({
      code: 'rate_limited',
    });
  });
});

describe('a purchase', () => {
  function createReceipt() {
    return { store: 'google_play', productId: 'gems_150', purchaseToken: randomUUID() };
  }

  it('is credited with the pack’s gems', async () => {
    expect(await createInstall().verifyPurchase(createReceipt(), signal)).toEqual({
      productId: 'gems_150',
      gems: 150,
    });
  });

  it('is settled for a second install', async () => {
    const receipt = createReceipt();
    await createInstall().verifyPurchase(receipt, signal);

    await expect(createInstall().verifyPurchase(receipt, signal)).rejects.toMatchObject({
      code: 'purchase_settled',
    });
  });

  it('is credited under a new install ID that names the original one', async () => {
    const receipt = createReceipt();
    const originalInstallId = randomUUID();
    await createInstall(originalInstallId).verifyPurchase(receipt, signal);

    const purchase = await createInstall().verifyPurchase(
      { ...receipt, originalInstallId },
      signal,
    );

    expect(purchase.gems).toBe(150);
  });
});

describe('a report', () => {
  it('is stored', async () => {
    await createInstall().sendReport(REPORT, signal);

    expect(await database.selectFrom('reports').selectAll().execute()).toContainEqual(
      expect.objectContaining(REPORT),
    );
  });

  it('beyond the limit is rejected with the time at which the limit ends', async () => {
    const install = createInstall();
    await install.sendReport(REPORT, signal);

    const error = await install.sendReport(REPORT, signal).catch((reason) => reason);

    expect(error.code).toBe('rate_limited');
    expect(error.retryTime).toBeGreaterThan(Date.now() + 50 * 60_000);
  });
});
