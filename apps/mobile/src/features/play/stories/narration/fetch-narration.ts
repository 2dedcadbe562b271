import type { Narration, NarrationRequest } from '@companion/contracts/narration';
import { ApiError } from '../../../../ports/api-error';
import type { NarrationService } from '../../../../ports/narration-service';

/** The server's heartbeats keep the HTTP timeout from firing while its speech model hangs. */
export const NARRATION_TIMEOUT_MS = 30_000;
/** Under 0.2 s of audio at any sample rate of speech, which cannot be a page. */
const MIN_WAV_BASE64_LENGTH = 4000;

/** Rejects with `timeout` after NARRATION_TIMEOUT_MS, and with `model_error` for an empty clip. */
export async function fetchNarration(
  service: NarrationService,
  request: NarrationRequest,
  signal: AbortSignal,
): Promise<Narration> {
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  const timer = setTimeout(abortRequest, NARRATION_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);
  if (signal.aborted) abortRequest();

  try {
    const narration = await service.narrate(request, abortController.signal);
    const { length } = narration.wavBase64;
    if (length >= MIN_WAV_BASE64_LENGTH) return narration;
    throw new ApiError(
      'model_error',
      `wavBase64.length must be >= ${MIN_WAV_BASE64_LENGTH}, received ${length}`,
    );
  } catch (error) {
    const hasTimedOut = abortController.signal.aborted && !signal.aborted;
    throw hasTimedOut ? new ApiError('timeout') : error;
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', abortRequest);
  }
}
