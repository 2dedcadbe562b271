import type { ContentCheck } from './content-check';

/** By the name that `npm run verify:content` takes. */
export const CHECK_LOADERS: Record<string, () => Promise<{ verifyContent: ContentCheck }>> = {
  affirmations: () => import('./checks/affirmations'),
  calculators: () => import('./checks/calculators'),
  guides: () => import('./checks/guides'),
  'hadith-notes': () => import('./checks/hadith-notes'),
  'hadith-summaries': () => import('./checks/hadith-summaries'),
  halal: () => import('./checks/halal'),
  letters: () => import('./checks/letters'),
  quiz: () => import('./checks/quiz'),
  mushaf: () => import('./checks/mushaf'),
  'quran-text': () => import('./checks/quran-text'),
  'quran-translations': () => import('./checks/quran-translations'),
  'search-subjects': () => import('./checks/search-subjects'),
  stories: () => import('./checks/stories'),
  supplications: () => import('./checks/supplications'),
  topics: () => import('./checks/topics'),
};
