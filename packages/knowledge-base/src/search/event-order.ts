import type { Language } from '@companion/contracts/language';
import { stemWord } from './stem-word';

/** Two terms of a question, in the order in time that its "before" or "after" gives them. */
export type EventPair = [earlierTerm: string, laterTerm: string];

const BEFORE_TERM = stemWord('before', 'en');
const AFTER_TERM = stemWord('after', 'en');
/** These say "adhan before" where English says "before the adhan". */
const POSTPOSITIONAL_LANGUAGES: Language[] = ['ur', 'bn', 'so'];

/** `terms` must be in the word order of `language`. */
export function listEventPairs(terms: string[], language: Language): EventPair[] {
  const orderedTerms = POSTPOSITIONAL_LANGUAGES.includes(language) ? [...terms].reverse() : terms;
  const markerIndex = orderedTerms.findIndex((term) => term === BEFORE_TERM || term === AFTER_TERM);
  if (markerIndex === -1) return [];

  const followingTerms = orderedTerms.slice(markerIndex + 1);
  // In "Before the adhan, can I pray?", the main clause comes last.
  const isFronted = markerIndex === 0;
  const mainTerms = isFronted ? followingTerms.slice(1) : orderedTerms.slice(0, markerIndex);
  const objectTerms = isFronted ? followingTerms.slice(0, 1) : followingTerms;
  const isBefore = orderedTerms[markerIndex] === BEFORE_TERM;
  return mainTerms.flatMap((mainTerm) =>
    objectTerms.map<EventPair>((objectTerm) =>
      isBefore ? [mainTerm, objectTerm] : [objectTerm, mainTerm],
    ),
  );
}

/** True when `topicPairs` has one of `queryPairs` only in the opposite order. */
export function hasReversedPair(queryPairs: EventPair[], topicPairs: EventPair[]): boolean {
  const isInTopic = (earlierTerm: string, laterTerm: string): boolean =>
    topicPairs.some(([first, second]) => first === earlierTerm && second === laterTerm);
  return queryPairs.some(
    ([first, second]) => isInTopic(second, first) && !isInTopic(first, second),
  );
}
