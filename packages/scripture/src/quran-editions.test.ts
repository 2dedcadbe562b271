import { describe, expect, it } from 'vitest';
import { createQuranEvidence } from './quran-editions';

describe('createQuranEvidence', () => {
  it('has no translation when that of one verse is unavailable', () => {
    const passage = {
      ref: 'quran:1:1-2',
      arabicVerses: ['نص', 'نص'],
      translatedVerses: ['Synthetic verse', ''],
    };

    expect(createQuranEvidence(passage, 'en').text).toBe('');
  });
});
