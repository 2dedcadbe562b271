import type { Language } from '@companion/contracts/language';
import { splitWords } from '@companion/text/split-words';
import MiniSearch, { type SearchOptions } from 'minisearch';
import { detectQuestionIntent } from '../search/question-intent';
import { isStopWord } from '../search/stop-words';
import { stemWord } from '../search/stem-word';
import {
  listEntries,
  selectDistinctEntries,
  type ListedEntry,
  type LocalizedOccasion,
} from './localized-supplication';

const SUBJECT_BOOSTS = { title: 4, note: 3, keywords: 3, occasion: 3 };
const MAX_QUERY_WORD_COUNT = 20;

export interface SupplicationSearch {
  /** For text being typed: also matches the words themselves, a prefix and a misspelling. */
  searchEntries(query: string): ListedEntry[];
  /** The best entry whose title or occasion accounts for all of `subject`. */
  findEntryForSubject(subject: string): ListedEntry | undefined;
}

export function createSupplicationSearch(
  occasions: LocalizedOccasion[],
  language: Language,
): SupplicationSearch {
  const entries = listEntries(occasions);
  const index = new MiniSearch({
    fields: [...Object.keys(SUBJECT_BOOSTS), 'wording'],
    tokenize: splitWords,
    processTerm: (word) => stemWord(word, language),
  });
  index.addAll(
    entries.map(({ supplication, occasion, note }, id) => ({
      id,
      title: supplication.title,
      note,
      keywords: supplication.keywords.join(' '),
      occasion: [occasion.title, ...occasion.keywords].join(' '),
      wording: `${supplication.arabicText} ${supplication.transliteration} ${supplication.translation}`,
    })),
  );

  /** A stop word need not match, but it ranks: "before" and "after" tell two meals' words apart. */
  function rankEntries(query: string, options: SearchOptions): ListedEntry[] {
    const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
    const requiredTerms = words
      .filter((word) => !isStopWord(word, language))
      .map((word) => stemWord(word, language));
    return index
      .search(words.join(' '), { ...options, boost: SUBJECT_BOOSTS })
      .filter(({ queryTerms }) => requiredTerms.every((term) => queryTerms.includes(term)))
      .flatMap(({ id }) => entries[id as number] ?? []);
  }

  return {
    searchEntries(query) {
      const intent = detectQuestionIntent(query);
      const subject = intent?.kind === 'supplication' && intent.subject ? intent.subject : query;
      return selectDistinctEntries(rankEntries(subject, { prefix: true, fuzzy: 0.1 }));
    },
    findEntryForSubject(subject) {
      if (splitWords(subject).every((word) => isStopWord(word, language))) return undefined;
      return rankEntries(subject, { fields: Object.keys(SUBJECT_BOOSTS) })[0];
    },
  };
}
