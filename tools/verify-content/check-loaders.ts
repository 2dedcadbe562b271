import type { ContentCheck } from './content-check';

/** By the name that `npm run verify:content` takes. */
export const CHECK_LOADERS: Record<string, () => Promise<{ verifyContent: ContentCheck }>> = {
  affirmations: () => import('./checks/affirmations'),
  'hadith-summaries': () => import('./checks/hadith-summaries'),
  halal: () => import('./checks/halal'),
  quiz: () => import('./checks/quiz'),
  'quran-text': () => import('./checks/quran-text'),
  'search-subjects': () => import('./checks/search-subjects'),
  stories: () => import('./checks/stories'),
  topics: () => import('./checks/topics'),
};
