import { hash } from 'node:crypto';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../../http/api-error';
import type { ServerContext } from '../../server-context';

const WAV_HEADER_BYTES = 44;

interface ClipRequest {
  pageKey: string;
  text: string;
  signal: AbortSignal;
}

interface Clip {
  wav: Buffer;
  isCached: boolean;
}

interface ClipCache {
  /** Synthesizes a page only when no replica has stored it with this text, voice and model. */
  loadClip(request: ClipRequest): Promise<Clip>;
}

export function createClipCache({ config, database, models }: ServerContext): ClipCache {
  const { voiceName } = config;
  /** Concurrent requests for one page wait for the first one's clip. */
  const queuesByPageKey = new Map<string, LimitFunction>();

  async function readOrSynthesizeClip({ pageKey, text, signal }: ClipRequest): Promise<Clip> {
    const fingerprint = hash('sha256', JSON.stringify([text, voiceName, models.speech.cacheKey]));
    const storedClip = await database
      .selectFrom('narration_clips')
      .select('wav')
      .where('page_key', '=', pageKey)
      .where('fingerprint', '=', fingerprint)
      .executeTakeFirst();
    if (storedClip) return { wav: storedClip.wav, isCached: true };

    const wav = await models.speech.synthesizeSpeech({ text, voiceName }, signal);
    if (wav.length <= WAV_HEADER_BYTES)
      throw new ApiError('model_error', `clip of ${pageKey} has no samples`);
    await database
      .insertInto('narration_clips')
      .values({ page_key: pageKey, fingerprint, wav })
      .onConflict((conflict) => conflict.column('page_key').doUpdateSet({ fingerprint, wav }))
      .execute();
    return { wav, isCached: false };
  }

  return {
    loadClip(request) {
      const runInOrder = queuesByPageKey.get(request.pageKey) ?? pLimit(1);
      queuesByPageKey.set(request.pageKey, runInOrder);
      return runInOrder(readOrSynthesizeClip, request);
    },
  };
}
