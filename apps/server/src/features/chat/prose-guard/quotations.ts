import { findArabicPassages } from './arabic-passages';
import { mentionsScripture } from './attributions';
import { maskFormulas } from './formulas';
import type { ParsedSentence } from './parse-sentence';
import { maskSpans, removeOverlaps, type Span } from '@companion/text/spans';
import { compileAllLanguages, LETTER } from './vocabulary';

export interface Quotation extends Span {
  /** True when no closing mark shows where the quotation ends. */
  isOpenEnded?: boolean;
}

/**
 * The fewest words that make quoted text a claim about scripture's wording. Anything shorter is
 * read as a term, and the weaker the link to scripture, the longer a term or an example may be.
 */
const MIN_WORD_COUNTS = { introduced: 2, attributed: 3, mentioned: 4, nearby: 6 };

const CONNECTOR = compileAllLanguages(({ connectors }) => connectors);
const SOURCE = compileAllLanguages(({ sources }) => [...sources.quran, ...sources.hadith]);
const LETTER_PATTERN = new RegExp(LETTER);
/** What stands between an attribution and a quotation that has no quotation marks. */
const INTRODUCER_PATTERN = new RegExp(
  `^[\\sﷺ]*(?:(?:(?:, )?${CONNECTOR}[^:"]{0,60})?:|[—–]|- |([,،]))[\\s>-]*`,
);
/** "Hadith:", "In the Qur'an:", or nothing but a masked reference before the colon. */
const HEADING_PATTERN = new RegExp(`^(?:(?:\\S+ ){0,2}${SOURCE}|(?:\\S+ )?\\s{3})[\\sﷺ]*:[\\s>-]*`);
const FINAL_SOURCE_PATTERN = new RegExp(`${SOURCE}[\\s,:]*$`);
const TRAILER_PATTERN = /[\s.!?۔؟।,،—–-]/;

function countWords(text: string): number {
  return maskFormulas(text)
    .split(/\s+/)
    .filter((word) => /\p{L}/u.test(word)).length;
}

/** After a comma, Latin script marks direct speech with a capital; Urdu and Bengali cannot. */
function findDirectSpeechOffsets({ folded, attributions }: ParsedSentence, text: string): number[] {
  return attributions.flatMap(({ start, end }) => {
    const match = INTRODUCER_PATTERN.exec(text.slice(end));
    if (!match) return [];
    const offset = end + match[0].length;
    const isDirectSpeech =
      /(?:said|says|dit|bersabda|berfirman|yiri|yidhi)$/.test(text.slice(start, end)) &&
      /\p{Lu}/u.test(folded.getOriginalText({ start: offset, end: offset + 1 }));
    return match[1] && !isDirectSpeech ? [] : [offset];
  });
}

/** "The Prophet said: …" without quotation marks, up to the end of the sentence. */
function findUnmarkedQuotations(sentence: ParsedSentence): Quotation[] {
  const text = maskSpans(sentence.frame, sentence.references).replace(
    /\([^()]*\)|\[[^[\]]*\]/g,
    (brackets) => ' '.repeat(brackets.length),
  );
  let end = text.length;
  while (TRAILER_PATTERN.test(text.charAt(end - 1))) end--;
  const heading = HEADING_PATTERN.exec(text);
  return [...findDirectSpeechOffsets(sentence, text), ...(heading ? [heading[0].length] : [])]
    .sort((first, second) => second - first)
    .slice(0, 1)
    .filter((start) => text[start] !== '"')
    .filter((start) => countWords(text.slice(start, end)) >= MIN_WORD_COUNTS.introduced)
    .map((start) => ({ start, end, isOpenEnded: true }));
}

function getMinWordCount(sentence: ParsedSentence, span: Span, isNearScripture: boolean): number {
  const { folded, frame, attributions, references } = sentence;
  const hasVerseBrackets = /[﴿﴾]/.test(folded.text.charAt(span.start));
  const isIntroduced = attributions.some(
    ({ end }) => end <= span.start && !LETTER_PATTERN.test(frame.slice(end, span.start)),
  );
  const standsAlone = !LETTER_PATTERN.test(maskSpans(frame, [span]));
  const precedingText = frame.slice(0, span.start);
  const isAnnounced =
    FINAL_SOURCE_PATTERN.test(precedingText) || (isNearScripture && /:\s*$/.test(precedingText));
  const isAttributed = attributions.length + references.length > 0;
  if (hasVerseBrackets || isIntroduced) return MIN_WORD_COUNTS.introduced;
  if (isAttributed || isAnnounced || standsAlone) return MIN_WORD_COUNTS.attributed;
  if (mentionsScripture(frame)) return MIN_WORD_COUNTS.mentioned;
  return isNearScripture ? MIN_WORD_COUNTS.nearby : Infinity;
}

/**
 * Finds the text that a reader would take for the wording of scripture. `isNearScripture` says
 * that the sentence cites a source or follows an attribution.
 */
export function findQuotations(sentence: ParsedSentence, isNearScripture: boolean): Quotation[] {
  const { folded, quotedSpans, attributions, references } = sentence;
  const isLongEnough = (span: Span, maxRequiredCount = Infinity): boolean =>
    countWords(folded.text.slice(span.start, span.end)) >=
    Math.min(maxRequiredCount, getMinWordCount(sentence, span, isNearScripture));
  const shortAttributions = attributions.filter(
    ({ start, end }) => countWords(folded.text.slice(start, end)) <= MIN_WORD_COUNTS.attributed,
  );
  const text = maskSpans(folded.text, [...shortAttributions, ...references], '_');

  return removeOverlaps<Quotation>([
    ...findUnmarkedQuotations(sentence),
    ...quotedSpans.filter((span) => isLongEnough(span)),
    // Readers take any Arabic passage for scripture, attributed or not.
    ...findArabicPassages({ ...folded, text }).filter((span) =>
      isLongEnough(
        span,
        mentionsScripture(sentence.frame) ? MIN_WORD_COUNTS.attributed : MIN_WORD_COUNTS.mentioned,
      ),
    ),
  ]);
}
