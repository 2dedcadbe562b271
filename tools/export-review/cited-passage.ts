import type { Citation } from '@companion/knowledge-base/citation';
import { getOverlapLength } from '@companion/text/spans';
import {
  normalizeManualText,
  selectCitedPages,
  type PagesByManual,
} from '../verify-content/manual-pages';

export interface PassageWord {
  text: string;
  /** True for a word of the citation's search terms. */
  isHighlighted: boolean;
}

/** The cited pages, cut around the search terms. */
export interface CitedPassage {
  before: PassageWord[];
  excerpt: PassageWord[];
  after: PassageWord[];
}

const WORD_COUNT_BEFORE = 50;
const WORD_COUNT_AFTER = 90;

/** Starts the lower layer of a page, which is a commentary or gloss on the upper one. */
const LAYER_MARKER = '<span class="matn-hr">';
const LAYER_SEPARATOR = ' ⁂ ';
const MARKUP_PATTERN = /<\/?span[^>]*>|[A-Za-z]+\d*|[#~|$]/g;

function splitPageWords(markdown: string): string[] {
  const text = markdown.replaceAll(LAYER_MARKER, LAYER_SEPARATOR).replace(MARKUP_PATTERN, ' ');
  return text.split(/\s+/).filter(Boolean);
}

/** Marks the first occurrence of each of `searchTerms`. */
function highlightTerms(words: string[], searchTerms: string[]): PassageWord[] {
  let searchText = '';
  const spans = words.map((text) => {
    const normalizedText = normalizeManualText(text);
    const start = searchText.length;
    if (normalizedText !== '') searchText += `${normalizedText} `;
    return { text, start, end: searchText.length };
  });
  const termSpans = searchTerms.map(normalizeManualText).flatMap((term) => {
    const start = searchText.indexOf(term);
    return start === -1 ? [] : { start, end: start + term.length };
  });
  return spans.map(({ text, ...span }) => ({
    text,
    isHighlighted: termSpans.some((termSpan) => getOverlapLength(span, termSpan) > 0),
  }));
}

export function findCitedPassage(citation: Citation, pagesByManual: PagesByManual): CitedPassage {
  const { work, searchTerms } = citation;
  const pageWords = selectCitedPages(pagesByManual.get(work) ?? [], citation).flatMap(
    ({ markdown }) => splitPageWords(markdown),
  );
  const words = highlightTerms(pageWords, searchTerms);
  const start = Math.max(
    0,
    words.findIndex(({ isHighlighted }) => isHighlighted) - WORD_COUNT_BEFORE,
  );
  const end = words.findLastIndex(({ isHighlighted }) => isHighlighted) + 1 + WORD_COUNT_AFTER;
  return {
    before: words.slice(0, start),
    excerpt: words.slice(start, end),
    after: words.slice(end),
  };
}
