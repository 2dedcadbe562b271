import { getTopic } from '@companion/knowledge-base/bundled-library';
import { describe, expect, it } from 'vitest';
import { parseManualPages } from '../verify-content/manual-pages';
import { renderReviewPage } from './review-page';

/** The words are names of fruit. */
const pages = new Map([
  [
    'hanafi-quduri',
    parseManualPages('# ليمون PageV01P001\n# موز ms12 تُفَّاحَة\n~~أناناس، عنب PageV01P002'),
  ],
]);

function renderPosition(text) {
  const topic = getTopic('wudu-sleep', 'en');
  const citation = { work: 'hanafi-quduri', volume: 1, page: 2, searchTerms: ['تفاحه اناناس'] };
  const positions = { ...topic.positions, hanafi: { text, basis: 'stated', citation } };
  return renderReviewPage('purification', [{ ...topic, positions }], pages);
}

describe('renderReviewPage', () => {
  it('shows the cited page as printed, with the search terms highlighted', () => {
    expect(renderPosition('A ruling.')).toContain(
      '<p lang="ar" dir="rtl">موز <mark>تُفَّاحَة </mark><mark>أناناس، </mark>عنب </p>',
    );
  });

  it('keeps the text of a position as text', () => {
    expect(renderPosition('<b>A ruling.</b>')).toContain('<p>&lt;b&gt;A ruling.&lt;/b&gt;</p>');
  });
});
