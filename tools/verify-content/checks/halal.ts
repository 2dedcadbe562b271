import { getRule, RULE_IDS } from '@companion/halal/rules';
import { getTopic } from '@companion/knowledge-base/bundled-library';
import type { ContentCheck } from '../content-check';
import { verifyRefs } from '../verify-refs';

function listTopicFailures(ruleId: string): string[] {
  const { schoolTopicId } = getRule(ruleId);
  if (schoolTopicId === undefined || getTopic(schoolTopicId, 'en')?.positions) return [];
  return [`${ruleId}: schoolTopicId ${schoolTopicId} is not a library topic with positions`];
}

export const verifyContent: ContentCheck = (context) => {
  const { counts, failures } = verifyRefs(
    context,
    RULE_IDS.map((id) => ({ id, refs: getRule(id).evidenceRefs })),
    { hadithSummary: 'translated' },
  );
  return { counts, failures: [...failures, ...RULE_IDS.flatMap(listTopicFailures)] };
};
