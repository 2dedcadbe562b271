import type { GenerateStep } from './generate-step';

/** In execution order. Each import is deferred, because a step may import an earlier one's output. */
export const STEP_LOADERS: (() => Promise<{ step: GenerateStep }>)[] = [
  () => import('./steps/quran'),
  () => import('./steps/quran-assets'),
  () => import('./steps/quran-commentary'),
  () => import('./steps/quran-search'),
  () => import('./steps/mushaf'),
  () => import('./steps/word-timings'),
  () => import('./steps/story-verses'),
  () => import('./steps/hadith-notes'),
  () => import('./steps/hadith-summaries'),
  () => import('./steps/topics'),
  () => import('./steps/topic-assets'),
  () => import('./steps/topic-hadith'),
  () => import('./steps/worship-assets'),
  () => import('./steps/halal-vocabulary'),
  () => import('./steps/cities'),
  () => import('./steps/adhan-sounds'),
  () => import('./steps/sample-photos'),
  () => import('./steps/software-licences'),
  () => import('./steps/translation-types'),
];
