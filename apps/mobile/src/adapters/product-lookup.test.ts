import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { runInThisContext } from 'node:vm';
import { createProductLookup } from './product-lookup';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const BARCODE = '2000000000015';
let server: Server;

/** Starts a local mock of Open Food Facts. Without `status` it never responds. */
async function startMockServer(status?: number, body: unknown = {}) {
  const requests: IncomingMessage[] = [];
  server = createServer((request, response) => {
    requests.push(request);
    if (status)
      response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const lookup = createProductLookup({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    contact: 'team@example.org',
    timeoutMs: status ? undefined : 50,
  });
  return { lookup, requests };
}

beforeAll(() => {
  // The Jest preset replaces fetch with a native module that cannot open a socket.
  globalThis.fetch = runInThisContext('fetch');
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('findProduct', () => {
  it('requests three fields and identifies the app', async () => {
    const { lookup, requests } = await startMockServer(200, { product: {} });

    await lookup.findProduct(BARCODE);

    expect(requests.map(({ url, headers }) => [url, headers['user-agent']])).toEqual([
      [
        `/api/v3.6/product/${BARCODE}.json?fields=product_name,ingredients_text,categories_tags`,
        'IslamicAICompanion/1.2.3 (team@example.org)',
      ],
    ]);
  });

  it('returns the name and the ingredients', async () => {
    const product = {
      product_name: 'Crêpes',
      ingredients_text: 'blé',
      categories_tags: ['en:snacks'],
    };
    const { lookup } = await startMockServer(200, { product });

    expect(await lookup.findProduct(BARCODE)).toEqual({
      name: 'Crêpes',
      ingredientsText: 'blé',
      isAlcoholicDrink: false,
    });
  });

  it('recognizes an alcoholic-drink category', async () => {
    const product = { categories_tags: ['en:beverages', 'en:alcoholic-beverages'] };
    const { lookup } = await startMockServer(200, { product });

    expect(await lookup.findProduct(BARCODE)).toMatchObject({ isAlcoholicDrink: true });
  });

  it('returns undefined for 404', async () => {
    const { lookup } = await startMockServer(404);

    expect(await lookup.findProduct(BARCODE)).toBeUndefined();
  });

  it.each([
    [503, 'rate_limited'],
    [429, 'rate_limited'],
    [500, 'server_error'],
    [200, 'server_error'],
  ])('maps an HTML page with status %i to %s', async (status, code) => {
    const { lookup } = await startMockServer(status, '<html></html>');

    await expect(lookup.findProduct(BARCODE)).rejects.toMatchObject({ code });
  });

  it('times out when the server does not respond', async () => {
    const { lookup } = await startMockServer();

    await expect(lookup.findProduct(BARCODE)).rejects.toMatchObject({ code: 'timeout' });
  });
});
