import { getRuleSource } from '@companion/calculators/rule-sources';
import { listTopics } from '@companion/knowledge-base/bundled-library';
import { expect, it } from 'vitest';
import { verifyRuleTopic } from './verify-rule-topic';

const RULE = { id: 'jewellery', ...getRuleSource('jewellery') };

it('accepts a rule with the citations of its topic', () => {
  expect(verifyRuleTopic(RULE, listTopics())).toEqual([]);
});

it('names the school whose citation differs from that of the topic', () => {
  const rule = structuredClone(RULE);
  rule.positions.maliki.citation.page += 1;

  expect(verifyRuleTopic(rule, listTopics())).toEqual([
    'jewellery, maliki: citation must equal that of topic zakat-jewellery',
  ]);
});

it('rejects a topic that does not exist', () => {
  expect(verifyRuleTopic(RULE, [])).toEqual(['jewellery: topic zakat-jewellery does not exist']);
});
