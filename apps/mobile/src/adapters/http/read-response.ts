import { errorBodySchema } from '@companion/contracts/errors';
import { SILENCE_TIMEOUT_MS } from '@companion/contracts/transport';
import { ApiError } from '../../ports/api-error';

/** 96 kbit/s. `fetch` reports no upload progress, so the upload's time is estimated. */
const MIN_UPLOAD_BYTES_PER_SECOND = 12_000;

function estimateUploadMs(body: RequestInit['body']): number {
  const byteCount = typeof body === 'string' ? body.length : 0;
  return Math.floor(byteCount / MIN_UPLOAD_BYTES_PER_SECOND) * 1000;
}

/** A proxy can answer with a body of its own, in which case the status decides. */
async function readApiError(response: Response): Promise<ApiError> {
  const body = errorBodySchema.safeParse(await response.json().catch(() => undefined));
  const retryAfterSeconds = Number(response.headers.get('retry-after'));
  if (body.success) return new ApiError(body.data.code, body.data.message, retryAfterSeconds);
  const code = response.status === 429 ? 'rate_limited' : 'server_error';
  return new ApiError(code, `response.status is ${response.status}`, retryAfterSeconds);
}

/**
 * On iOS, when the connection fails between the headers and the first read, expo/fetch never
 * settles the read and no longer listens to `signal`.
 */
function readChunk(
  reader: ReadableStreamDefaultReader<Uint8Array>,
  signal: AbortSignal,
): Promise<ReadableStreamReadResult<Uint8Array>> {
  return new Promise((resolve, reject) => {
    const rejectRead = (): void => reject(new Error('The request was aborted'));
    if (signal.aborted) rejectRead();
    signal.addEventListener('abort', rejectRead);
    reader
      .read()
      .finally(() => signal.removeEventListener('abort', rejectRead))
      .then(resolve, reject);
  });
}

/**
 * Sends a request and passes each chunk of a successful response to `onChunk`. Rejects with an
 * ApiError, also when no byte arrives for SILENCE_TIMEOUT_MS after the upload.
 */
export async function readResponse(
  url: string,
  { signal, ...init }: RequestInit,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  if (signal?.aborted) abortRequest();
  signal?.addEventListener('abort', abortRequest);
  let silenceTimer = setTimeout(abortRequest, estimateUploadMs(init.body) + SILENCE_TIMEOUT_MS);

  try {
    const response = await fetch(url, { ...init, signal: abortController.signal });
    if (!response.ok) throw await readApiError(response);

    const reader = response.body?.getReader();
    if (!reader) return;
    for (;;) {
      const result = await readChunk(reader, abortController.signal);
      if (result.done) return;
      clearTimeout(silenceTimer);
      silenceTimer = setTimeout(abortRequest, SILENCE_TIMEOUT_MS);
      onChunk(result.value);
    }
  } catch (error) {
    if (error instanceof ApiError || signal?.aborted) throw error;
    throw new ApiError(abortController.signal.aborted ? 'timeout' : 'unreachable', String(error));
  } finally {
    clearTimeout(silenceTimer);
    signal?.removeEventListener('abort', abortRequest);
    // Releases the connection when `onChunk` threw.
    abortRequest();
  }
}
