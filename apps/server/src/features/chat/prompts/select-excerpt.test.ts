import { describe, expect, it } from 'vitest';
import { selectExcerpt } from './select-excerpt';

const FILLER = 'Then the man said that he would return. '.repeat(60);

describe('selectExcerpt', () => {
  it('returns a short text whole', () => {
    expect(selectExcerpt('A short report.', 'lantern')).toBe('A short report.');
  });

  it('keeps the opening and the matching part of a long text', () => {
    const text = `Narrated Zayd: ${FILLER}Light the blue lanterns at night. ${FILLER}`;

    const excerpt = selectExcerpt(text, 'What did the man say about a blue lantern?');

    expect(excerpt).toMatch(/^Narrated Zayd: .* … .*blue lanterns at night.* …$/);
    expect(excerpt.length).toBeLessThan(text.length / 3);
  });

  it('starts at the beginning when nothing matches', () => {
    expect(selectExcerpt(FILLER, 'وضو')).toMatch(/^[^…]+…$/);
  });
});
