import { errorBodySchema } from '@companion/contracts/errors';
import { INSTALL_ID_HEADER } from '@companion/contracts/transport';
import { createParser } from 'eventsource-parser';
import type { ZodType } from 'zod';
import { ApiError } from '../../ports/api-error';
import type { InstallIdentity } from '../../ports/install-identity';
import { isKnownEvent } from './is-known-event';
import { readResponse } from './read-response';

interface ApiRequest {
  path: string;
  /** Sent as JSON by POST. A request without a body is a GET and carries no install ID. */
  body?: object;
  signal?: AbortSignal;
}

/** Every method rejects with an ApiError unless the caller aborted it. */
export interface ApiClient {
  baseUrl: string;
  getInstallId(): string;
  requestBytes(request: ApiRequest): Promise<Uint8Array>;
  requestJson<Result>(request: ApiRequest, schema: ZodType<Result>): Promise<Result>;
  /** Reads server-sent `{event, data}` pairs and returns the last known one. An `error` event rejects. */
  requestEvents<Event>(
    request: ApiRequest,
    schema: ZodType<Event>,
    onEvent?: (event: Event) => void,
  ): Promise<Event | undefined>;
}

function parseResponse<Result>(parse: () => Result): Result {
  try {
    return parse();
  } catch (error) {
    throw new ApiError('server_error', `response violates the API contract: ${String(error)}`);
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((total, chunk) => total + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createApiClient(serverUrl: string, installIdentity: InstallIdentity): ApiClient {
  const baseUrl = serverUrl.replace(/\/+$/, '');
  const getInstallId = (): string => installIdentity.getInstallId();

  function sendRequest(
    { path, body, signal }: ApiRequest,
    onChunk: (chunk: Uint8Array) => void,
  ): Promise<void> {
    const init: RequestInit | undefined = body && {
      method: 'POST',
      headers: { 'content-type': 'application/json', [INSTALL_ID_HEADER]: getInstallId() },
      body: JSON.stringify(body),
    };
    return readResponse(baseUrl + path, { ...init, signal }, onChunk);
  }

  async function requestBytes(request: ApiRequest): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    await sendRequest(request, (chunk) => chunks.push(chunk));
    return concatenateChunks(chunks);
  }

  async function requestJson<Result>(
    request: ApiRequest,
    schema: ZodType<Result>,
  ): Promise<Result> {
    const text = new TextDecoder().decode(await requestBytes(request));
    return parseResponse(() => schema.parse(JSON.parse(text)));
  }

  async function requestEvents<Event>(
    request: ApiRequest,
    schema: ZodType<Event>,
    onEvent?: (event: Event) => void,
  ): Promise<Event | undefined> {
    let lastEvent: Event | undefined;
    const parser = createParser({
      onEvent({ event, data }) {
        if (event === 'error') {
          const { code, message } = parseResponse(() => errorBodySchema.parse(JSON.parse(data)));
          throw new ApiError(code, message);
        }
        if (!isKnownEvent(schema, 'event', event)) return;
        lastEvent = parseResponse(() => schema.parse({ event, data: JSON.parse(data) as unknown }));
        onEvent?.(lastEvent);
      },
    });
    const decoder = new TextDecoder();
    await sendRequest(request, (chunk) => parser.feed(decoder.decode(chunk, { stream: true })));
    return lastEvent;
  }

  return { baseUrl, getInstallId, requestBytes, requestJson, requestEvents };
}
