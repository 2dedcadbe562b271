import { createPhraseSource } from './phrase-pattern';
import referenceNames from './reference-names.json';

const CLOCK_TIME = String.raw`(?<![\d:])(?:[01]?\d|2[0-3]):[0-5]\d(?!\d)`;
const CLOCK_TIME_PATTERN = new RegExp(CLOCK_TIME, 'g');

/** "at 5:30" and "5:30 pm" are times of day, but "look at 5:30" is a verse. */
const MARKED_TIME_PATTERN = new RegExp(
  [
    `(?<!look )${createPhraseSource(referenceNames.wordsBeforeTime)} ${CLOCK_TIME}`,
    `${CLOCK_TIME} ?${createPhraseSource(referenceNames.wordsAfterTime)}`,
  ].join('|'),
  'gu',
);
const BIBLE_VERSE_PATTERN = new RegExp(
  String.raw`${createPhraseSource(referenceNames.bibleBooks)} \d+ ?: ?\d+`,
  'gu',
);
const SCHEDULE_WORD_PATTERN = new RegExp(createPhraseSource(referenceNames.scheduleWords), 'u');
const SCRIPTURE_WORD_PATTERN = new RegExp(
  createPhraseSource([
    ...referenceNames.quranWords,
    ...referenceNames.surahWords,
    ...referenceNames.verseWords,
    ...referenceNames.interpretationWords,
  ]),
  'u',
);

/** Removes the times of day and the Bible references, which have the form of "2:25". */
export function removeOtherNumbers(normalizedText: string): string {
  const text = normalizedText.replace(BIBLE_VERSE_PATTERN, ' ').replace(MARKED_TIME_PATTERN, ' ');
  const isAboutSchedule = SCHEDULE_WORD_PATTERN.test(text) && !SCRIPTURE_WORD_PATTERN.test(text);
  return isAboutSchedule ? text.replace(CLOCK_TIME_PATTERN, ' ') : text;
}
