import { LRUCache } from 'lru-cache';
import { contentModules } from '../bundled-modules';
import type { BundledContent } from '../ports/bundled-content';

/** In characters of JSON. Mounted components hold their own references to evicted values. */
const MAX_CACHE_SIZE = 6_000_000;

function getModuleKey(path: string): string {
  return `./${path}.content`;
}

/** `readAssetText` receives what Metro exports for an asset. */
export function createCachedContent(
  readAssetText: (assetModule: number) => Promise<string>,
): BundledContent {
  const moduleKeys = new Set(contentModules.keys());
  const cache = new LRUCache<string, { value: unknown; textLength: number }>({
    maxSize: MAX_CACHE_SIZE,
    sizeCalculation: ({ textLength }) => textLength,
    // A read that is evicted while pending must still resolve.
    ignoreFetchAbort: true,
    async fetchMethod(path) {
      const text = await readAssetText(contentModules<number>(getModuleKey(path)));
      return { value: JSON.parse(text) as unknown, textLength: text.length };
    },
  });
  return {
    hasFile: (path) => moduleKeys.has(getModuleKey(path)),
    readJson: async (path) => (await cache.forceFetch(path)).value,
    getCachedJson: (path) => cache.get(path)?.value,
  };
}
