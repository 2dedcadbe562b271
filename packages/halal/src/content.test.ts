import { describe, expect, it } from 'vitest';
import { createAdditiveDefinition, loadAdditives } from './additives';
import { assessLabel } from './assess-label';
import { cleanLabelText } from './normalize-text';
import { getManufacturerQuestion, getRule, RULE_IDS } from './rules';
import { loadTermGroups } from './term-groups';
import { extractWords } from './tokenize-label';

const groups = loadTermGroups();

describe('rules', () => {
  it.each(RULE_IDS.filter((id) => getRule(id).status !== 'halal'))(
    '%s has a question for the manufacturer',
    (ruleId) => {
      expect(getManufacturerQuestion(getRule(ruleId).questionId ?? '').en).toMatch(/\?$/);
    },
  );
});

describe('vocabulary', () => {
  it('names only rules that exist', () => {
    const ruleIds = groups.flatMap(({ ruleId, overrides = {} }) => [
      ruleId,
      ...Object.values(overrides),
    ]);

    expect(RULE_IDS).toEqual(expect.arrayContaining(ruleIds));
  });

  it('has no qualifier that turns a haram term green', () => {
    const statuses = groups
      .filter(({ ruleId }) => getRule(ruleId).status === 'haram')
      .flatMap(({ overrides = {} }) => Object.values(overrides))
      .map((ruleId) => getRule(ruleId).status);

    expect(statuses).not.toContain('halal');
  });

  it('has no term in two groups', () => {
    const keys = groups
      .flatMap(({ terms }) => [
        ...new Set(
          Object.values(terms)
            .flat()
            .map((term) => extractWords(cleanLabelText(term)).join(' ')),
        ),
      ])
      .sort();

    expect(keys.filter((key, index) => key === keys[index + 1])).toEqual([]);
  });
});

describe('additives', () => {
  it('get the same status by code and by name', () => {
    const mismatches = loadAdditives().filter((additive) => {
      const { status } = getRule(createAdditiveDefinition(additive).ruleId);
      return [additive.code, additive.name].some(
        (text) => assessLabel({ text }).verdict !== status,
      );
    });

    expect(mismatches).toEqual([]);
  });
});
