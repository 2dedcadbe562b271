import type { Topic } from '@companion/knowledge-base/topic-schema';
import type { CheckResult } from './content-check';

const MIN_TOPIC_COUNT = 450;
const MIN_SOURCED_CLASSICAL_SHARE = 0.9;

export function verifyCoverage(topics: Topic[]): CheckResult {
  const positions = topics.flatMap(({ kind, positions: bySchool }) =>
    bySchool ? Object.values(bySchool).map(({ basis }) => ({ kind, basis })) : [],
  );
  const countBasis = (expectedBasis: string): number =>
    positions.filter(({ basis }) => basis === expectedBasis).length;
  const classicalPositions = positions.filter(({ kind }) => kind === 'classical');
  const sourcedCount = classicalPositions.filter(({ basis }) => basis !== 'unsourced').length;

  const failures = topics
    .filter((topic) => topics.find(({ id }) => id === topic.id) !== topic)
    .map(({ id }) => `${id}: topic id must be unique`);
  if (topics.length < MIN_TOPIC_COUNT)
    failures.push(`topics.length must be >= ${MIN_TOPIC_COUNT}, received ${topics.length}`);
  if (sourcedCount < MIN_SOURCED_CLASSICAL_SHARE * classicalPositions.length) {
    failures.push(
      `${MIN_SOURCED_CLASSICAL_SHARE * 100}% of classical positions must be sourced, received ${sourcedCount} of ${classicalPositions.length}`,
    );
  }
  return {
    counts: {
      topics: topics.length,
      'stated positions': countBasis('stated'),
      inferred: countBasis('inferred'),
      unsourced: countBasis('unsourced'),
      'classical positions': classicalPositions.length,
      'of those sourced': sourcedCount,
    },
    failures,
  };
}
