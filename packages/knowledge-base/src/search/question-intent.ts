import { findNamedRefs } from '@companion/scripture/find-named-refs';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { createReplacer, indexEntries, parseEntries } from '@companion/text/glossary';
import { isNumber, splitWords } from '@companion/text/split-words';
import intentTerms from '../../content/intent-terms.json';

/** The keys of intent-terms.json, which lists each one's wording in every language. "" is filler. */
type Concept = keyof typeof intentTerms;

/** From the most specific: "funeral prayer" is the funeral's guide. */
const GUIDED_ACTS = [
  'funeral',
  'eid',
  'umrah',
  'hajj',
  'tayammum',
  'ghusl',
  'wudu',
  'prayer',
] as const;
export type GuidedAct = (typeof GUIDED_ACTS)[number];

export type QuestionIntent =
  | { kind: 'prayerTimes' | 'prayerStart' | 'qibla' | 'zakat' | 'inheritance' | 'quoteCheck' }
  | { kind: 'verse'; ref: string }
  | { kind: 'guide'; act: GuidedAct }
  /** `subject` is the rest of the question, which may or may not name an ingredient or occasion. */
  | { kind: 'ingredient' | 'supplication'; subject: string };

const MAX_REFERENCE_TOKEN_COUNT = 8;
const CONCEPT_INDEX = indexEntries(parseEntries(intentTerms));

function isConcept(word: string): word is Concept {
  return Object.hasOwn(intentTerms, word);
}

function replaceConcepts(text: string): string[] {
  return createReplacer([CONCEPT_INDEX])(splitWords(text));
}

function splitTokens(text: string): string[] {
  return text.split(/[\s?؟!]+/).filter(Boolean);
}

/** The ref of "Kahf 10" or "show me 2:255", but not of "explain Kahf 10". */
function findBareQuranRef(question: string): string | undefined {
  const tokens = splitTokens(question);
  if (tokens.length > MAX_REFERENCE_TOKEN_COUNT) return undefined;
  const [ref, otherRef] = findNamedRefs(question);
  if (!ref || otherRef || !parseQuranRef(ref)) return undefined;

  const isBare = tokens.every((token, index) => {
    const otherTokens = tokens.filter((_, otherIndex) => otherIndex !== index);
    const isPartOfRef = findNamedRefs(otherTokens.join(' '))[0] !== ref;
    return isPartOfRef || replaceConcepts(token).every((word) => word === 'quran');
  });
  return isBare ? ref : undefined;
}

/**
 * Recognizes a question that a feature of the app answers. An intent that replaces the answer must
 * account for every word, so "Can I pray Maghrib late?" has none.
 */
export function detectQuestionIntent(question: string): QuestionIntent | undefined {
  const ref = findBareQuranRef(question);
  if (ref) return { kind: 'verse', ref };

  const words = replaceConcepts(question);
  const hasAny = (...concepts: Concept[]): boolean =>
    concepts.some((concept) => words.includes(concept));
  const hasOnly = (...concepts: Concept[]): boolean =>
    words.every((word) => isConcept(word) && concepts.includes(word));
  const getTextWithout = (concept: Concept): string =>
    splitTokens(question)
      .filter((token) =>
        replaceConcepts(token).some((word) => word !== concept && words.includes(word)),
      )
      .join(' ');

  if (
    hasAny('time') &&
    hasAny('dailyprayer', 'prayer') &&
    hasOnly('time', 'today', 'start', 'dailyprayer', 'prayer')
  ) {
    return { kind: hasAny('start') ? 'prayerStart' : 'prayerTimes' };
  }
  if (hasAny('qibla') && hasOnly('qibla', 'direction', 'method')) return { kind: 'qibla' };

  const act = GUIDED_ACTS.find((concept) => hasAny(concept));
  if (act && hasAny('method') && hasOnly(act, 'prayer', 'method', 'perform'))
    return { kind: 'guide', act };

  const asksForAmount = hasAny('calculation') || words.some(isNumber);
  if (hasAny('zakat') && asksForAmount) return { kind: 'zakat' };
  if (hasAny('inheritance') && asksForAmount) return { kind: 'inheritance' };
  if (hasAny('quotation') && hasAny('authenticity')) return { kind: 'quoteCheck' };
  if (hasAny('supplication'))
    return { kind: 'supplication', subject: getTextWithout('supplication') };
  if (hasAny('halal')) return { kind: 'ingredient', subject: getTextWithout('halal') };
  return undefined;
}
