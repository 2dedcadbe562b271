import { describe, expect, it } from 'vitest';
import { verifyHadithSummary, verifyUniqueSummaries } from './verify-hadith-summary';

const grades = [{ grader: 'Grader', grade: 'Hasan' }];
const context = {
  hadithByRef: new Map([
    ['nasai:9001', { collection: 'nasai', grades, text: 'Synthetic row on keyboards' }],
  ]),
};
const record = { ref: 'nasai:9001', grades, searchTerms: ['synthetic', 'keyboards'] };

describe('verifyHadithSummary', () => {
  it('accepts a summary with the grades and words of its hadith', () => {
    expect(verifyHadithSummary(context, record)).toEqual([]);
  });

  it.each([
    ['a missing hadith', { ref: 'nasai:9002' }, 'does not exist'],
    ['a wrong grade', { grades: [{ grader: 'Grader', grade: 'Sahih' }] }, 'must have the grades'],
    ['a wrong grader', { grades: [{ grader: 'Other', grade: 'Hasan' }] }, 'must have the grades'],
    ['an absent search term', { searchTerms: ['synthetic', 'printers'] }, 'search term "printers"'],
  ])('reports %s', (_, changes, expectedReason) => {
    expect(verifyHadithSummary(context, { ...record, ...changes })).toEqual([
      expect.stringContaining(expectedReason),
    ]);
  });
});

describe('verifyUniqueSummaries', () => {
  it('names both files that summarize one hadith', () => {
    const failures = verifyUniqueSummaries([
      { ref: 'nasai:9001', fileName: 'first.json' },
      { ref: 'nasai:9002', fileName: 'first.json' },
      { ref: 'nasai:9001', fileName: 'second.json' },
    ]);

    expect(failures).toEqual([
      'summary: nasai:9001 in second.json already has a summary in first.json',
    ]);
  });
});
