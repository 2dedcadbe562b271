import {
  GUIDE_STEPS,
  GUIDES,
  localizeGuideSteps,
} from '@companion/knowledge-base/guides/bundled-guides';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyRefs } from '../verify-refs';
import { isCountStated } from '../verify-supplication';

export const verifyContent: ContentCheck = (context) => {
  const citationResult = verifyCitations(GUIDE_STEPS, readManualPages(context.corpusDirectory));
  const countFailures = GUIDE_STEPS.flatMap(({ id, refs, recitations }) =>
    recitations
      .filter(({ count }) => !isCountStated(count, refs, context.hadithByRef))
      .map(({ count }) => `${id}: none of refs states the count ${count}`),
  );
  const uncitedFailures = GUIDES.flatMap((guide) => localizeGuideSteps(guide, 'en')).flatMap(
    ({ id, positions }) =>
      positions
        .filter(({ source }) => !source)
        .map(({ school }) => `${id}, ${school}: shows a position without a citation`),
  );
  return {
    counts: { guides: GUIDES.length, steps: GUIDE_STEPS.length, ...citationResult.counts },
    failures: [
      ...citationResult.failures,
      ...countFailures,
      ...new Set(uncitedFailures),
      ...verifyRefs(context, GUIDE_STEPS, { hadithSummary: 'none' }).failures,
    ],
  };
};
