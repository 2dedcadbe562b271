import type { Narration, NarrationRequest } from '@companion/contracts/narration';

export interface NarrationService {
  /** Resolves only with a complete file. Rejects with `language_unsupported` when there is no voice. */
  narrate(request: NarrationRequest, signal: AbortSignal): Promise<Narration>;
}
