import type { NarrationRequest } from '@companion/contracts/narration';
import { loadStoryPages } from '@companion/stories/story-pages';
import { ApiError } from '../../../../ports/api-error';
import type { Dependencies } from '../../../../ports/dependencies';
import { fetchNarration } from './fetch-narration';
import type { NarrationCache } from './narration-cache';

export interface NarrationLoader {
  /**
   * Resolves to the path of the page's audio, from the cache or the server. One page loads at a time:
   * a call for the pending page shares its download, and a call for another page aborts it.
   */
  loadAudio(request: NarrationRequest): Promise<string>;
  abortDownload(): void;
}

interface PendingLoad {
  key: string;
  path: Promise<string>;
  abortController: AbortController;
}

export function createNarrationLoader(
  { aiService, connectivity }: Pick<Dependencies, 'aiService' | 'connectivity'>,
  cache: NarrationCache,
): NarrationLoader {
  let pendingLoad: PendingLoad | undefined;

  async function findOrDownloadAudio(
    request: NarrationRequest,
    signal: AbortSignal,
  ): Promise<string> {
    const { storyId, pageIndex, language } = request;
    const page = loadStoryPages(storyId)[pageIndex];
    if (!page) throw new RangeError(`storyId ${storyId} has no pageIndex ${pageIndex}`);

    const cachedPath = await cache.findAudio(page.text[language], language);
    if (cachedPath !== undefined) return cachedPath;
    if (!(await connectivity.isOnline())) throw new ApiError('offline');
    return cache.storeAudio(await fetchNarration(aiService, request, signal), language);
  }

  function abortDownload(): void {
    pendingLoad?.abortController.abort();
    pendingLoad = undefined;
  }

  function loadAudio(request: NarrationRequest): Promise<string> {
    const key = `${request.storyId}/${request.pageIndex}/${request.language}`;
    if (pendingLoad?.key === key) return pendingLoad.path;

    abortDownload();
    const abortController = new AbortController();
    const path = findOrDownloadAudio(request, abortController.signal).finally(() => {
      if (pendingLoad?.abortController === abortController) pendingLoad = undefined;
    });
    pendingLoad = { key, path, abortController };
    return path;
  }

  return { loadAudio, abortDownload };
}
