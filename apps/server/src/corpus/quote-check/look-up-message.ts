import { findNamedRefs } from '@companion/scripture/find-named-refs';
import { containsTerm } from '../quotations/attributions';
import { lookUpText, type Lookup } from './look-up-text';
import type { QuoteSources } from './match-quran';
import { isVerseMatch } from './rank-matches';
import { listLines, listQuotedParts, splitMessage } from './split-message';

/** Bounds the work of one request. The app says that only the texts shown were checked. */
const MAX_QUOTATION_COUNT = 6;
/**
 * How many words outside the quotation marks may match the source without being part of the
 * quotation. Estimates: one word by chance, and for a hadith also its narrator and introduction.
 */
const MAX_OUTER_WORD_COUNTS = { verse: 1, hadith: 10 };

function countSharedWords({ matches }: Lookup): number {
  return matches[0]?.sharedWordCount ?? 0;
}

function isRecognized({ matches, topicId }: Lookup): boolean {
  return matches.length > 0 || topicId !== undefined;
}

/** True when the quotation marks are the source's own, as around the speech within a verse. */
function extendsBeyondParts(paragraph: Lookup, parts: Lookup[]): boolean {
  const [match] = paragraph.matches;
  if (!match) return false;
  const outerWordCount = match.sharedWordCount - Math.max(...parts.map(countSharedWords));
  if (!isVerseMatch(match)) return outerWordCount > MAX_OUTER_WORD_COUNTS.hadith;

  // Only an attribution such as "Allah says" may stand where the verse has other words.
  const outerText = parts.reduce((text, part) => text.replace(part.text, ' '), paragraph.text);
  const replacesVerseWords =
    match.comparison.source.some(({ isDifferent }) => isDifferent) &&
    !containsTerm(outerText, 'quranSources');
  return replacesVerseWords || outerWordCount > MAX_OUTER_WORD_COUNTS.verse;
}

/** Looks up each paragraph whole before its parts, so that no split can hide an alteration. */
export async function lookUpMessage(sources: QuoteSources, message: string): Promise<Lookup[]> {
  const citedRefs = findNamedRefs(message);

  async function lookUpTexts(texts: string[]): Promise<Lookup[]> {
    const lookups: Lookup[] = [];
    for (const text of texts.slice(0, MAX_QUOTATION_COUNT)) {
      lookups.push(await lookUpText(sources, text, citedRefs));
    }
    return lookups;
  }

  async function narrowParagraph(paragraph: Lookup): Promise<Lookup[]> {
    if (paragraph.matches[0]?.isExact) return [paragraph];
    const parts = await lookUpTexts(listQuotedParts(paragraph.text));
    const lookups =
      parts.length === 0 || extendsBeyondParts(paragraph, parts) ? [paragraph] : parts;
    if (lookups.some(isRecognized)) return lookups;
    const lines = await lookUpTexts(listLines(paragraph.text));
    return lines.some(isRecognized) ? lines : lookups;
  }

  const lookups: Lookup[] = [];
  for (const paragraph of await lookUpTexts(splitMessage(message))) {
    if (lookups.length < MAX_QUOTATION_COUNT) lookups.push(...(await narrowParagraph(paragraph)));
  }
  return lookups;
}
