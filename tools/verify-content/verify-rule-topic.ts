import { isDeepStrictEqual } from 'node:util';
import type { RuleId, RuleSource } from '@companion/calculators/rule-sources';
import { SCHOOLS, type School } from '@companion/contracts/school';
import type { Citation } from '@companion/knowledge-base/citation';
import type { Topic } from '@companion/knowledge-base/topic-schema';

/** For these schools the rule cites its own page, because its topic covers several rules. */
const OWN_CITATION_SCHOOLS: Partial<Record<RuleId, School[]>> = {
  nisab: ['hanafi'],
  cash: ['hanafi'],
  gold: ['hanafi'],
  silver: ['hanafi'],
  combining: ['maliki', 'shafii', 'hanbali'],
  radd: ['hanafi'],
};

function findTopicCitation({ positions }: Topic, school: School): Citation | undefined {
  const position = positions?.[school];
  return position?.basis === 'unsourced' ? undefined : position?.citation;
}

/** Checks that the topic of a calculator's rule exists, and that both cite the same pages. */
export function verifyRuleTopic(
  { id, topicId, positions }: RuleSource & { id: RuleId },
  topics: Topic[],
): string[] {
  if (topicId === undefined) return [];
  const topic = topics.find((candidate) => candidate.id === topicId);
  if (!topic) return [`${id}: topic ${topicId} does not exist`];
  return SCHOOLS.filter((school) => !OWN_CITATION_SCHOOLS[id]?.includes(school))
    .filter(
      (school) => !isDeepStrictEqual(positions[school]?.citation, findTopicCitation(topic, school)),
    )
    .map((school) => `${id}, ${school}: citation must equal that of topic ${topicId}`);
}
