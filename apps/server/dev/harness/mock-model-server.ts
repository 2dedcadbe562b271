import { once } from 'node:events';
import {
  createServer,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Environment } from '../../src/environment';
import type { ModelConfig, ModelPrefix } from '../../src/models/model-config';

export interface MockRequest {
  /** Relative to the base URL, such as /chat/completions. */
  path: string;
  headers: IncomingHttpHeaders;
  rawBody: Buffer;
  /** Empty unless the body is JSON. */
  body: Record<string, unknown>;
  /** Resolves when the response closes: true when the caller disconnected before its end. */
  wasAborted: Promise<boolean>;
}

export type MockHandler = (request: MockRequest, response: ServerResponse) => unknown;

export interface MockModelServer {
  config: ModelConfig;
  requests: MockRequest[];
  /** Sets or replaces the handler of `path`. */
  handle: (path: string, handler: MockHandler) => void;
  /** The variables that point the given models at this server. */
  getEnvironment: (...prefixes: ModelPrefix[]) => Environment;
  close: () => Promise<void>;
}

export function respondWithJson(body: unknown, statusCode = 200): MockHandler {
  const headers = { 'content-type': 'application/json' };
  return (_request, response) => response.writeHead(statusCode, headers).end(JSON.stringify(body));
}

/** An OpenAI-compatible server on a loopback port, with the endpoints that a test gives it. */
export async function startMockModelServer(): Promise<MockModelServer> {
  const handlers = new Map<string, MockHandler>();
  const requests: MockRequest[] = [];

  async function dispatchRequest(
    message: IncomingMessage,
    response: ServerResponse,
  ): Promise<void> {
    const wasAborted = once(response, 'close').then(() => !response.writableEnded);
    const rawBody = await buffer(message);
    const isJson = message.headers['content-type']?.startsWith('application/json');
    const request: MockRequest = {
      path: (message.url ?? '').replace(/^\/v1/, ''),
      headers: message.headers,
      rawBody,
      body: isJson ? (JSON.parse(rawBody.toString()) as MockRequest['body']) : {},
      wasAborted,
    };
    requests.push(request);
    const handler = handlers.get(request.path) ?? respondWithJson({ error: {} }, 404);
    await handler(request, response);
  }

  const server = createServer((message, response) => {
    dispatchRequest(message, response).catch(() => response.destroy());
  });
  await once(server.listen({ host: '127.0.0.1', port: 0, backlog: 2048 }), 'listening');
  const { port } = server.address() as AddressInfo;
  const config = {
    baseUrl: `http://127.0.0.1:${port}/v1`,
    name: 'mock-model',
    apiKey: 'mock-key',
    timeoutMs: 25_000,
    extraBody: {},
  };
  return {
    config,
    requests,
    handle: (path, handler) => void handlers.set(path, handler),
    getEnvironment: (...prefixes) =>
      Object.fromEntries(
        prefixes.flatMap((prefix) => [
          [`${prefix}_MODEL_BASE_URL`, config.baseUrl],
          [`${prefix}_MODEL_NAME`, config.name],
          [`${prefix}_MODEL_API_KEY`, config.apiKey],
        ]),
      ),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
