import { getRuleSource, RULE_IDS } from '@companion/calculators/rule-sources';
import { readTopics } from '../../generate/library/topic-files';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyRefs } from '../verify-refs';
import { verifyRuleTopic } from '../verify-rule-topic';

export const verifyContent: ContentCheck = (context) => {
  const rules = RULE_IDS.map((id) => ({ id, ...getRuleSource(id) }));
  const topics = readTopics();
  const citations = verifyCitations(rules, readManualPages(context.corpusDirectory));
  const refs = verifyRefs(
    context,
    rules.map(({ id, quranRefs }) => ({ id, refs: quranRefs })),
  );
  const topicFailures = rules.flatMap((rule) => verifyRuleTopic(rule, topics));
  return {
    counts: { ...refs.counts, ...citations.counts },
    failures: [...refs.failures, ...citations.failures, ...topicFailures],
  };
};
