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
  it('accepts 450 topics with exactly 90% of the positions sourced', () => {
    const topics = [
      ...createTopics(395, 'stated'),
      ...createTopics(10, 'inferred'),
      ...createTopics(45, 'unsourced'),
    ];

    expect(verifyCoverage(topics).failures).toEqual([]);
  });

  it('reports less than 90% sourced', () => {
    const topics = [...createTopics(404, 'stated'), ...createTopics(46, 'unsourced')];

    expect(verifyCoverage(topics).failures).toEqual([
      '90% of classical positions must be sourced, received 1616 of 1800',
    ]);
  });

  it('leaves modern topics out of the sourced share', () => {
    const topics = [...createTopics(225, 'stated'), ...createTopics(225, 'unsourced', 'modern')];

    expect(verifyCoverage(topics).failures).toEqual([]);
  });

  it('reports fewer than 450 topics', () => {
    expect(verifyCoverage(createTopics(449, 'stated')).failures).toEqual([
      'topics.length must be >= 450, received 449',
    ]);
  });

  it('reports a repeated topic id', () => {
    const topics = [...createTopics(450, 'stated'), ...createTopics(1, 'stated')];

    expect(verifyCoverage(topics).failures).toEqual(['stated-0: topic id must be unique']);
  });
});
