import type { EvaluationSuite } from './evaluation-suite';

type SuiteLoader = () => Promise<{ suite: EvaluationSuite<unknown, object> }>;

/** By the name that `npm run evaluate` takes. */
export const SUITE_LOADERS: Record<string, SuiteLoader> = {
  claims: () => import('./suites/claims'),
  halal: () => import('./suites/halal'),
  ingredients: () => import('./suites/ingredients'),
  inheritance: () => import('./suites/inheritance'),
  'prayer-times': () => import('./suites/prayer-times'),
  quotations: () => import('./suites/quotations'),
  retrieval: () => import('./suites/retrieval'),
  topics: () => import('./suites/topics'),
  verses: () => import('./suites/verses'),
};
