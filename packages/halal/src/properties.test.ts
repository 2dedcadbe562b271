import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assessLabel } from './assess-label';
import { loadTermGroups } from './term-groups';
import type { TermGroup } from './vocabulary-schema';

const PARAMETERS = { seed: 1447, numRuns: 2000 };

function createTermArbitrary(predicate: (group: TermGroup) => boolean) {
  const terms = loadTermGroups()
    .filter(predicate)
    .map((group) => Object.values(group.terms).flat());
  return fc.oneof(...terms.map((groupTerms) => fc.constantFrom(...groupTerms)));
}

const pork = createTermArbitrary(({ ruleId }) => ruleId === 'pig');
const name = fc
  .array(
    createTermArbitrary(({ role }) => !role.endsWith('-marker')),
    { minLength: 1, maxLength: 3 },
  )
  .map((terms) => terms.join(' '));
const substance = createTermArbitrary(({ role }) => role === 'substance');
const ingredient = fc.oneof(
  name,
  fc.tuple(name, substance).map(([outer, inner]) => `${outer} (${inner}, 2,5 %)`),
  fc.tuple(name, substance).map(([outer, inner]) => `${outer} [${inner}`),
);
const noisyText = fc
  .array(
    fc.oneof(
      createTermArbitrary(() => true),
      fc.constantFrom(...'()[]{},;:.%_-&/\n،'),
      fc.string({ unit: 'binary' }),
    ),
    { maxLength: 30 },
  )
  .map((parts) => parts.join(' '));

describe('assessLabel', () => {
  it('never throws', () => {
    const property = fc.property(noisyText, (text) => {
      expect(() => assessLabel({ text })).not.toThrow();
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives red when a pork ingredient is inserted anywhere in a list', () => {
    const lists = [fc.array(ingredient), pork, fc.array(ingredient)] as const;
    const property = fc.property(...lists, (before, porkTerm, after) => {
      const text = ['water', ...before, porkTerm, ...after].join(', ');
      expect(assessLabel({ text }).verdict).toBe('haram');
    });

    fc.assert(property, PARAMETERS);
  });

  it('gives red when a pork ingredient precedes any text', () => {
    const property = fc.property(pork, noisyText, (porkTerm, text) => {
      expect(assessLabel({ text: `${porkTerm}, ${text}` }).verdict).toBe('haram');
    });

    fc.assert(property, PARAMETERS);
  });

  it('flags a pork ingredient that follows any text, even an open "may contain" clause', () => {
    const property = fc.property(noisyText, pork, (text, porkTerm) => {
      expect(assessLabel({ text: `${text}, ${porkTerm}` }).verdict).toMatch(/haram|doubtful/);
    });

    fc.assert(property, PARAMETERS);
  });
});

describe('changing the separators of a label', () => {
  const INLINE_SEPARATORS = [
    ' _ ',
    ' ^ ',
    ' § ',
    ', ',
    '; ',
    '، ',
    '、',
    ' ● ',
    '▪',
    ' • ',
    ' | ',
    ' - ',
    ' * ',
    ' / ',
    '\t',
  ];
  const LINE_SEPARATORS = ['\n', '\r\n', '\n\n', ',\n', '\n- ', '<br>'];
  const listedName = fc
    .array(
      fc.oneof(
        substance,
        createTermArbitrary(({ role, ruleId }) => role === 'substance' && ruleId === 'permitted'),
        // Words that change their meaning when they join a neighbour, and words that no rule knows.
        fc.constantFrom('sugar', 'alcohol', 'wine', 'vinegar', 'fish', 'gelatin', 'soy', 'E471'),
        fc.constantFrom('brut', 'dried', 'zorblax', 'finely chopped smoked dried zorblax'),
      ),
      { minLength: 1, maxLength: 2 },
    )
    .map((terms) => terms.join(' '));
  const list = fc
    .array(fc.oneof(listedName, fc.constant('spices (cinnamon, clove, ginger, nutmeg)')), {
      maxLength: 4,
    })
    .map((names) => ['water', ...names, 'salt']);

  function createSeparatorsArbitrary(separators: string[]) {
    return fc.array(fc.constantFrom(...separators), { minLength: 5, maxLength: 5 });
  }

  function getVerdict(names: string[], separators: string[]) {
    const text = names.reduce(
      (joined, next, index) => `${joined}${separators[index % separators.length]}${next}`,
    );
    return assessLabel({ text }).verdict;
  }

  it('keeps the verdict when every comma becomes another separator', () => {
    const separator = fc.constantFrom(...INLINE_SEPARATORS, ...LINE_SEPARATORS, '. ');
    const property = fc.property(list, separator, (names, otherSeparator) => {
      expect(getVerdict(names, [otherSeparator])).toBe(getVerdict(names, [', ']));
    });

    fc.assert(property, PARAMETERS);
  });

  it('keeps the verdict when separators are mixed on one line', () => {
    const separators = createSeparatorsArbitrary(INLINE_SEPARATORS);
    const property = fc.property(list, separators, (names, mixedSeparators) => {
      expect(getVerdict(names, mixedSeparators)).toBe(getVerdict(names, [', ']));
    });

    fc.assert(property, PARAMETERS);
  });

  it('never turns red into green when line breaks could also be wrapping', () => {
    const separators = createSeparatorsArbitrary([', ', '\n']);
    const property = fc.property(list, separators, (names, mixedSeparators) => {
      fc.pre(getVerdict(names, [', ']) === 'haram');
      expect(getVerdict(names, mixedSeparators)).toMatch(/haram|doubtful/);
    });

    fc.assert(property, { ...PARAMETERS, numRuns: 500 });
  });
});
