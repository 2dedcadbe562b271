import { normalizeArabic } from '@companion/text/arabic-normalization';
import { getQuranEvidence } from '@companion/scripture/quran-text';
import { listCalligraphyTexts } from './calligraphy-texts';

/** In letters and spaces. */
const MAX_LINE_LENGTH = 17;

describe.each(listCalligraphyTexts())('the calligraphy text of $ref', ({ ref, lines }) => {
  it('consists of whole consecutive words of the verse', () => {
    expect(` ${getQuranEvidence(ref, 'en').arabicText} `).toContain(` ${lines.join(' ')} `);
  });

  it('fits the canvas', () => {
    const lineLengths = lines.map((line) => normalizeArabic(line).length);

    expect(Math.max(...lineLengths)).toBeLessThanOrEqual(MAX_LINE_LENGTH);
  });
});
