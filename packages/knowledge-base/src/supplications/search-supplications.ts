import type { Language } from '@companion/contracts/language';
import { splitWords } from '@companion/text/split-words';
import MiniSearch, { type SearchOptions, type SearchResult } from 'minisearch';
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
/** Without length normalization, which would penalize keywords in several languages. */
const BM25_PARAMETERS = { k: 1.2, b: 0, d: 0.5 };
const MAX_QUERY_WORD_COUNT = 20;

interface SubjectMatch {
  entry: ListedEntry;
  /** False when stop words are left over, which may make it a question about a ruling. */
  isExact: boolean;
}

export interface SupplicationSearch {
  /** For text being typed: also matches the words themselves, a prefix and a misspelling. */
  searchEntries: (query: string) => ListedEntry[];
  /** The best entry whose title or occasion has every word of `subject` but stop words. */
  matchSubject: (subject: string) => SubjectMatch | undefined;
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
  function searchIndex(query: string, options: SearchOptions): SearchResult[] {
    const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
    const requiredTerms = words
      .filter((word) => !isStopWord(word, language))
      .map((word) => stemWord(word, language));
    return index
      .search(words.join(' '), { ...options, boost: SUBJECT_BOOSTS, bm25: BM25_PARAMETERS })
      .filter(({ queryTerms }) => requiredTerms.every((term) => queryTerms.includes(term)));
  }

  return {
    searchEntries(query) {
      const intent = detectQuestionIntent(query);
      const subject = intent?.kind === 'supplication' && intent.subject ? intent.subject : query;
      const results = searchIndex(subject, { prefix: true, fuzzy: 0.1 });
      return selectDistinctEntries(results.flatMap(({ id }) => entries[id as number] ?? []));
    },
    matchSubject(subject) {
      const words = splitWords(subject);
      if (words.every((word) => isStopWord(word, language))) return undefined;
      const [result] = searchIndex(subject, { fields: Object.keys(SUBJECT_BOOSTS) });
      const entry = result && entries[result.id as number];
      return entry && { entry, isExact: result.queryTerms.length === words.length };
    },
  };
}

const searches = new WeakMap<LocalizedOccasion[], SupplicationSearch>();

/** Builds the index on first use, and keeps it for as long as `occasions` is loaded. */
export function getSupplicationSearch(
  occasions: LocalizedOccasion[],
  language: Language,
): SupplicationSearch {
  const search = searches.get(occasions) ?? createSupplicationSearch(occasions, language);
  searches.set(occasions, search);
  return search;
}
