import { getRuleSource, RULE_IDS } from '@companion/calculators/rule-sources';
import { readTopics } from '../../generate/library/topic-files';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyRefs } from '../verify-refs';

export const verifyContent: ContentCheck = (context) => {
  const rules = RULE_IDS.map((id) => ({ id, ...getRuleSource(id) }));
  const topicIds = new Set(readTopics().map(({ id }) => id));
  const citations = verifyCitations(rules, readManualPages(context.corpusDirectory));
  const refs = verifyRefs(
    context,
    rules.map(({ id, quranRefs }) => ({ id, refs: quranRefs })),
  );
  const topicFailures = rules.flatMap(({ id, topicId }) =>
    topicId === undefined || topicIds.has(topicId) ? [] : `${id}: topic ${topicId} does not exist`,
  );
  return {
    counts: { ...refs.counts, ...citations.counts },
    failures: [...refs.failures, ...citations.failures, ...topicFailures],
  };
};
