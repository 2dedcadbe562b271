import { stemWord } from '@companion/knowledge-base/search/stem-word';
import { isStopWord } from '@companion/knowledge-base/search/stop-words';
import { splitWords } from '@companion/text/split-words';

/** A few hadith run to several pages, which would crowd a small model's context. */
const MAX_EXCERPT_WORD_COUNT = 280;
/** The opening names the narrator and the occasion. */
const OPENING_WORD_COUNT = 30;
/** About two sentences. */
const WINDOW_WORD_COUNT = 40;

function listStems(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word, 'en'))
    .map((word) => stemWord(word, 'en'));
}

/** The index of the word around which the most terms of `query` occur, rare ones weighing more. */
function findBestMatchIndex(words: string[], query: string): number {
  const queryStems = new Set(listStems(query));
  const matchingStemsByWord = new Map(
    [...new Set(words)].map((word) => [
      word,
      listStems(word).filter((stem) => queryStems.has(stem)),
    ]),
  );
  const matches = words.flatMap((word, index) =>
    (matchingStemsByWord.get(word) ?? []).map((stem) => ({ stem, index })),
  );
  const matchCounts = new Map<string, number>();
  for (const { stem } of matches) matchCounts.set(stem, (matchCounts.get(stem) ?? 0) + 1);

  const windows = matches.map(({ index }) => {
    const nearby = matches.filter(
      (match) => Math.abs(match.index - index) <= WINDOW_WORD_COUNT / 2,
    );
    const stems = [...new Set(nearby.map(({ stem }) => stem))];
    return { index, score: stems.reduce((sum, stem) => sum + 1 / (matchCounts.get(stem) ?? 1), 0) };
  });
  return windows.sort((first, second) => second.score - first.score)[0]?.index ?? 0;
}

/** Returns a short `text` whole, and otherwise its opening and the part that matches `query`. */
export function selectExcerpt(text: string, query: string): string {
  const words = text.split(' ');
  if (words.length <= MAX_EXCERPT_WORD_COUNT) return text;

  const partWordCount = MAX_EXCERPT_WORD_COUNT - OPENING_WORD_COUNT;
  const centredStart = findBestMatchIndex(words, query) - partWordCount / 2;
  const start = Math.min(Math.max(centredStart, OPENING_WORD_COUNT), words.length - partWordCount);
  const end = start + partWordCount;
  return [
    ...words.slice(0, OPENING_WORD_COUNT),
    ...(start > OPENING_WORD_COUNT ? ['…'] : []),
    ...words.slice(start, end),
    ...(end < words.length ? ['…'] : []),
  ].join(' ');
}
