import { describe, expect, it } from 'vitest';
import { formatQuranRef, parseQuranRef, parseSourceRef } from './source-ref';

describe('parseSourceRef', () => {
  it.each([
    ['quran:2:255', { kind: 'quran', surahNumber: 2, firstVerse: 255, lastVerse: 255 }],
    ['quran:114:1-6', { kind: 'quran', surahNumber: 114, firstVerse: 1, lastVerse: 6 }],
    ['muslim:376c', { kind: 'hadith', collection: 'muslim', number: '376c' }],
  ])('parses %s', (text, expected) => {
    expect(parseSourceRef(text)).toEqual(expected);
  });

  it.each([
    '',
    'quran:115:1',
    'quran:1:8',
    'quran:1:0',
    'quran:2:5-1',
    'quran:2',
    'ahmad:1',
    'bukhari:0',
    'bukhari:1\n',
  ])('rejects %j', (text) => {
    expect(parseSourceRef(text)).toBeUndefined();
  });
});

describe('formatQuranRef', () => {
  it.each(['quran:2:255', 'quran:2:1-5'])('restores the parsed ref %s', (ref) => {
    expect(formatQuranRef(parseQuranRef(ref))).toBe(ref);
  });
});
