import { getRule, getSchoolTopic, RULE_IDS, SCHOOL_TOPIC_IDS } from '@companion/halal/rules';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyRefs } from '../verify-refs';

export const verifyContent: ContentCheck = (context) => {
  const refs = verifyRefs(
    context,
    RULE_IDS.map((id) => ({ id, refs: getRule(id).evidenceRefs })),
    { hadithSummary: 'translated' },
  );
  const citations = verifyCitations(
    SCHOOL_TOPIC_IDS.map((id) => ({ id, ...getSchoolTopic(id) })),
    readManualPages(context.corpusDirectory),
  );
  return {
    counts: { ...refs.counts, ...citations.counts },
    failures: [...refs.failures, ...citations.failures],
  };
};
