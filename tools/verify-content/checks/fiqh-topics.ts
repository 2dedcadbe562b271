import { listTopicRefs } from '../../../apps/server/src/corpus/fiqh-topics/fiqh-topic';
import { FIQH_TOPICS } from '../../../apps/server/src/corpus/fiqh-topics/fiqh-topics';
import type { ContentCheck } from '../content-check';
import { readManualPages } from '../manual-pages';
import { verifyCitations } from '../verify-citations';
import { verifyCoverage } from '../verify-coverage';
import { verifyRefs } from '../verify-refs';

export const verifyContent: ContentCheck = (context) => {
  const coverage = verifyCoverage(FIQH_TOPICS);
  const refs = verifyRefs(
    context,
    FIQH_TOPICS.map((topic) => ({ id: topic.id, refs: listTopicRefs(topic) })),
  );
  const citations = verifyCitations(FIQH_TOPICS, readManualPages(context.corpusDirectory));
  return {
    counts: { ...coverage.counts, refs: FIQH_TOPICS.flatMap(listTopicRefs).length },
    failures: [...coverage.failures, ...refs.failures, ...citations.failures],
  };
};
