import { describe, expect, it } from 'vitest';
import { verifyRefs } from './verify-refs';

const context = {
  hadithByRef: new Map([
    ['bukhari:9001', { collection: 'bukhari', grades: [] }],
    ['tirmidhi:9002', { collection: 'tirmidhi', grades: [{ grader: 'Grader', grade: 'Daif' }] }],
    ['tirmidhi:9003', { collection: 'tirmidhi', grades: [] }],
    ['abudawud:2380', { collection: 'abudawud', grades: [{ grader: 'Grader', grade: 'Sahih' }] }],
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
    ['abudawud:2380', 'has no translated summary', 'translated'],
  ])('reports that %s %s', (ref, expectedReason, hadithSummary) => {
    expect(listFailures(ref, hadithSummary)).toEqual([`item: ${ref} ${expectedReason}`]);
  });
});
