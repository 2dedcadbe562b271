import { findSpans, type Span } from '@companion/text/spans';
import terms from './attribution-terms.json';
import { foldWords } from './normalize-wording';

const QUOTED_TEXT_PATTERN = /«[^«»]+»|“[^“”]+”|"[^"]+"|\(\([^()]+\)\)|[﴿﴾][^﴿﴾]+[﴿﴾]|\{[^{}]+\}/g;

/** True when `text` has, as whole words, a term of that list in attribution-terms.json. */
export function containsTerm(text: string, listName: keyof typeof terms): boolean {
  const words = foldWords(` ${text} `).replace(/ +/g, ' ');
  return terms[listName].some((term) => words.includes(foldWords(` ${term} `)));
}

/** True for words such as "The Prophet said" or "Bukhari". */
export function hasHadithAttribution(text: string): boolean {
  return (
    containsTerm(text, 'hadithSources') ||
    (containsTerm(text, 'prophet') && containsTerm(text, 'speech'))
  );
}

/** Each span includes its quotation marks. */
export function findQuotedSpans(text: string): Span[] {
  return findSpans(text, QUOTED_TEXT_PATTERN);
}
