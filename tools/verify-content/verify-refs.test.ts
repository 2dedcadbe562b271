import { describe, expect, it } from 'vitest';
import { verifyRefs } from './verify-refs';

function createEntry(ref, grades, text = 'Synthetic row') {
  const [collection] = ref.split(':');
  return [ref, { collection, text, grades: grades.map((grade) => ({ grader: 'Grader', grade })) }];
}

const context = {
  hadithByRef: new Map([
    createEntry('bukhari:9001', []),
    createEntry('tirmidhi:9002', ['Daif']),
    createEntry('tirmidhi:9003', []),
    createEntry('bukhari:9004', [], 'Synthetic row as above'),
    createEntry('abudawud:2380', ['Sahih']),
  ]),
};

function listFailures(ref, hadithSummary) {
  return verifyRefs(context, [{ id: 'item', refs: [ref] }], { hadithSummary }).failures;
}

describe('verifyRefs', () => {
  it.each([
    ['quran:1:1-7', 'translated'],
    ['bukhari:9001', 'none'],
    ['abudawud:2380', 'english'],
  ])('accepts %s with hadithSummary %s', (ref, hadithSummary) => {
    expect(listFailures(ref, hadithSummary)).toEqual([]);
  });

  it.each([
    ['quran:1:8', 'does not exist', 'none'],
    ['bukhari:9000', 'does not exist', 'none'],
    ['tirmidhi:9002', 'is weak or ungraded', 'none'],
    ['tirmidhi:9003', 'is weak or ungraded', 'none'],
    ['bukhari:9001', 'has no summary', 'english'],
    ['bukhari:9004', 'only points to another narration', 'none'],
  ])('reports that %s %s', (ref, expectedReason, hadithSummary) => {
    expect(listFailures(ref, hadithSummary)).toEqual([`item: ${ref} ${expectedReason}`]);
  });
});
