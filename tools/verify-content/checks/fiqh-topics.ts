import { readFileSync } from 'node:fs';
import path from 'node:path';
import { listTopicRefs } from '../../../apps/server/src/corpus/fiqh-topics/fiqh-topic';
import { FIQH_TOPICS } from '../../../apps/server/src/corpus/fiqh-topics/fiqh-topics';
import { MANUAL_IDS } from '../../../apps/server/src/corpus/fiqh-topics/manuals';
import type { ContentCheck } from '../content-check';
import { parseManualPages } from '../manual-pages';
import { verifyCitations, verifyCoverage } from '../verify-fiqh-topics';
import { verifyRefs } from '../verify-refs';

export const check: ContentCheck = (context) => {
  const pagesByManual = new Map(
    MANUAL_IDS.map((manualId) => {
      const filePath = path.join(context.corpusDirectory, 'fiqh', `${manualId}.txt`);
      return [manualId, parseManualPages(readFileSync(filePath, 'utf8'))];
    }),
  );
  const coverage = verifyCoverage(FIQH_TOPICS);
  const refs = verifyRefs(
    context,
    FIQH_TOPICS.map((topic) => ({ id: topic.id, refs: listTopicRefs(topic) })),
  );
  return {
    counts: { ...coverage.counts, refs: FIQH_TOPICS.flatMap(listTopicRefs).length },
    failures: [
      ...coverage.failures,
      ...refs.failures,
      ...FIQH_TOPICS.flatMap((topic) => verifyCitations(topic, pagesByManual)),
    ],
  };
};
