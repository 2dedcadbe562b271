import { SCHOOLS } from '@companion/contracts/school';
import { describe, expect, it } from 'vitest';
import { verifyCoverage } from './verify-coverage';

function createTopics(count, basis, kind = 'classical') {
  const positions = Object.fromEntries(SCHOOLS.map((school) => [school, { basis }]));
  return Array.from({ length: count }, (_, index) => ({
    id: `${basis}-${index}`,
    kind,
    positions,
  }));
}

describe('verifyCoverage', () => {
  it('accepts 200 topics with exactly 90% of the positions sourced', () => {
    const topics = [
      ...createTopics(170, 'stated'),
      ...createTopics(10, 'inferred'),
      ...createTopics(20, 'unsourced'),
    ];

    expect(verifyCoverage(topics).failures).toEqual([]);
  });

  it('reports less than 90% sourced', () => {
    const topics = [...createTopics(179, 'stated'), ...createTopics(21, 'unsourced')];

    expect(verifyCoverage(topics).failures).toEqual([
      '90% of classical positions must be sourced, received 716 of 800',
    ]);
  });

  it('leaves modern topics out of the sourced share', () => {
    const topics = [...createTopics(100, 'stated'), ...createTopics(100, 'unsourced', 'modern')];

    expect(verifyCoverage(topics).failures).toEqual([]);
  });

  it('reports fewer than 200 topics', () => {
    expect(verifyCoverage(createTopics(199, 'stated')).failures).toEqual([
      'topics.length must be >= 200, received 199',
    ]);
  });

  it('reports a repeated topic id', () => {
    const topics = [...createTopics(200, 'stated'), ...createTopics(1, 'stated')];

    expect(verifyCoverage(topics).failures).toEqual(['stated-0: topic id must be unique']);
  });
});
