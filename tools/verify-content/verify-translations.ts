import {
  getEnglishText,
  listBodyTexts,
  type Topic,
  type TopicText,
  type TopicTranslation,
} from '@companion/knowledge-base/topic-schema';
import type { HadithSummaryRecord } from '@companion/scripture/hadith-summary-schema';
import { convertLocalDigits } from '@companion/text/local-digits';
import { computeSourceHash, computeTopicHash } from '../generate/library/source-hash';

/** The comma of "1,000" or the space of "1 000". */
const GROUP_SEPARATOR_PATTERN = /(?<=\d)[,\s٬](?=\d{3}(?!\d))/g;
const DECIMAL_SEPARATOR_PATTERN = /(?<=\d)[,٫](?=\d)/g;

/** Sorted, because word order differs between languages. */
function formatNumbers(text: string): string {
  const numbers = convertLocalDigits(text)
    .replace(GROUP_SEPARATOR_PATTERN, '')
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .match(/\d+(\.\d+)?/g);
  return `[${[...(numbers ?? [])].sort().join(', ')}]`;
}

function compareNumbers(englishText: string, translatedText: string): string[] {
  const expected = formatNumbers(englishText);
  const received = formatNumbers(translatedText);
  return expected === received ? [] : [`numbers must be ${expected}, received ${received}`];
}

function compareHashes(expected: string, received: string | undefined): string[] {
  return expected === received
    ? []
    : [`is older than its English; update it and set sourceHash to ${expected}`];
}

function listDisplayedTexts(text: TopicText): string[] {
  return [text.title, ...listBodyTexts(text)];
}

/** Returns the failures of one translation. */
export function verifyTopicTranslation(topic: Topic, translation: TopicTranslation): string[] {
  const englishTexts = listDisplayedTexts(getEnglishText(topic));
  const translatedTexts = listDisplayedTexts(translation);
  if (englishTexts.length !== translatedTexts.length) {
    return ['must have positions exactly when its English has them'];
  }
  return [
    ...compareHashes(computeTopicHash(topic), translation.sourceHash),
    ...englishTexts.flatMap((text, index) => compareNumbers(text, translatedTexts[index] ?? '')),
  ];
}

export function verifySummaryTranslations({
  ref,
  summary: { en: englishText, ...translations },
  sourceHash,
}: HadithSummaryRecord): string[] {
  const entries = Object.entries<string>(translations);
  if (entries.length === 0) return [];
  return [
    ...compareHashes(computeSourceHash(englishText), sourceHash),
    ...entries.flatMap(([language, text]) =>
      compareNumbers(englishText, text).map((failure) => `${language} ${failure}`),
    ),
  ].map((failure) => `summary: ${ref} ${failure}`);
}
