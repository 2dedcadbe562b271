import type { Language } from '@companion/contracts/language';
import MiniSearch, { type AsPlainObject, type Options } from 'minisearch';
import {
  getEnglishText,
  listBodyTexts,
  type LocalizedTopic,
  type TopicText,
} from '../topic-schema';
import { stemWord } from './stem-word';
import { createTermExtractor, type Lexicon, type TermExtractor } from './term-extractor';

/** The search data of one language, as JSON. It covers the English text too. */
export interface TopicIndex {
  language: Language;
  lexicons: Lexicon[];
  miniSearch: AsPlainObject;
  /** The inverse document frequency of every indexed term. */
  termWeights: [term: string, weight: number][];
  /** By topic ID, the space-separated terms of its title and of each question. */
  variantsByTopic: Record<string, string[]>;
}

interface TopicTerms {
  variants: string[][];
  body: string[];
}

/** The fields hold terms that are already extracted. */
export const MINI_SEARCH_OPTIONS: Options = {
  fields: ['questions', 'body'],
  tokenize: (text) => text.split(' '),
  processTerm: (term) => term,
};

/** These change what a question asks, so they count for a topic only where its questions use them. */
const QUESTION_ONLY_WORDS = ['before', 'after', 'without', 'why', 'who', 'where', 'meaning'];

function extractTopicTerms(text: TopicText, extractTerms: TermExtractor): TopicTerms {
  return {
    variants: [text.title, ...text.questions].map((variant) => [...new Set(extractTerms(variant))]),
    body: listBodyTexts(text).flatMap(extractTerms),
  };
}

function computeTermWeights(documents: TopicTerms[]): TopicIndex['termWeights'] {
  const documentCounts = new Map<string, number>();
  for (const { variants, body } of documents) {
    for (const term of new Set([...variants.flat(), ...body])) {
      documentCounts.set(term, (documentCounts.get(term) ?? 0) + 1);
    }
  }
  return [...documentCounts].map(([term, count]) => [
    term,
    Number(Math.log(1 + documents.length / count).toFixed(2)),
  ]);
}

/** Takes seconds on a phone, so it runs at generation time. The last of `lexicons` is English. */
export function buildTopicIndex(
  topics: LocalizedTopic[],
  language: Language,
  lexicons: Lexicon[],
): TopicIndex {
  const extractTerms = createTermExtractor(lexicons, language);
  const extractEnglishTerms = createTermExtractor(lexicons.slice(-1), language);
  const questionOnlyTerms = QUESTION_ONLY_WORDS.map((word) => stemWord(word, language));
  const documents = topics.map((topic) => {
    const parts = [extractTopicTerms(getEnglishText(topic), extractEnglishTerms)];
    if (topic.language !== 'en') parts.push(extractTopicTerms(topic.text, extractTerms));
    return {
      id: topic.id,
      variants: parts.flatMap(({ variants }) => variants),
      body: parts.flatMap(({ body }) => body).filter((term) => !questionOnlyTerms.includes(term)),
    };
  });

  const miniSearch = new MiniSearch(MINI_SEARCH_OPTIONS);
  for (const { id, variants, body } of documents) {
    miniSearch.add({ id, questions: variants.flat().join(' '), body: body.join(' ') });
  }
  return {
    language,
    lexicons,
    miniSearch: miniSearch.toJSON(),
    termWeights: computeTermWeights(documents),
    variantsByTopic: Object.fromEntries(
      documents.map(({ id, variants }) => [
        id,
        [...new Set(variants.map((terms) => terms.sort().join(' ')))].filter(Boolean),
      ]),
    ),
  };
}
