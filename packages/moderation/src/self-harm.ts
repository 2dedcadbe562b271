import {
  getLexicons,
  splitFoldedWords,
  type Lexicon,
  type Phrase,
  type Rule,
} from './self-harm-lexicons';

const CLAUSE_END_PATTERN = /[.,;:!?\n،؛؟۔।]/;
/** How many words may separate a mention from an exception after it. */
const MAX_EXCEPTION_GAP = 2;
/** Their phrases hide the concepts within them: "don't want" is no desire, "live with" is not life. */
const MASKING_CONCEPTS = ['reluctance', 'harmless'];

/** An occurrence of a concept. The indexes count words, and `endIndex` is exclusive. */
interface Mention {
  concept: string;
  startIndex: number;
  endIndex: number;
}

/** Corrects typos, removes stop words and splits at the lexicon's separators. */
function splitClauses(words: string[], lexicon: Lexicon): string[][] {
  const clauses: string[][] = [[]];
  for (const word of words) {
    if (lexicon.clauseSeparators.has(word)) clauses.push([]);
    else if (!lexicon.stopWords.has(word))
      clauses.at(-1)?.push(lexicon.wordByTypo.get(word) ?? word);
  }
  return clauses;
}

function matchesPhrase(clause: string[], startIndex: number, { words, isPrefix }: Phrase): boolean {
  return words.every((word, offset) =>
    isPrefix && offset === words.length - 1
      ? clause[startIndex + offset]?.startsWith(word)
      : clause[startIndex + offset] === word,
  );
}

function findMentions(clause: string[], lexicon: Lexicon): Mention[] {
  return clause.flatMap((word, startIndex) =>
    (lexicon.phrasesByInitial.get(word.charAt(0)) ?? [])
      .filter((phrase) => matchesPhrase(clause, startIndex, phrase))
      .map(({ concept, words }) => ({ concept, startIndex, endIndex: startIndex + words.length })),
  );
}

function isPartOf(inner: Mention, outer: Mention): boolean {
  const isShorter = inner.endIndex - inner.startIndex < outer.endIndex - outer.startIndex;
  return isShorter && outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;
}

function removeMaskedMentions(mentions: Mention[]): Mention[] {
  const masks = mentions.filter(({ concept }) => MASKING_CONCEPTS.includes(concept));
  return mentions.filter((mention) => !masks.some((mask) => isPartOf(mention, mask)));
}

/** The number of words between two mentions, in either order. Negative when they overlap. */
function computeGap(first: Mention, second: Mention): number {
  return Math.max(second.startIndex - first.endIndex, first.startIndex - second.endIndex);
}

/** A preceding exception must be adjacent: "I lost my faith and want to die" is not harmless. */
function cancelsMention(exception: Mention, mention: Mention): boolean {
  const maxGap = exception.startIndex < mention.startIndex ? 0 : MAX_EXCEPTION_GAP;
  return computeGap(mention, exception) <= maxGap;
}

function matchesRule(mentions: Mention[], rule: Rule, { hasFreeWordOrder }: Lexicon): boolean {
  const exceptions = mentions.filter(({ concept }) => rule.exceptions.includes(concept));
  const isCancelled = (mention: Mention): boolean =>
    exceptions.some((exception) => cancelsMention(exception, mention));
  const canFollow = (previous: Mention, next: Mention): boolean => {
    const gap = hasFreeWordOrder ? computeGap(previous, next) : next.startIndex - previous.endIndex;
    return gap >= 0 && gap <= rule.maxGap;
  };

  const lastMentions = rule.concepts
    .map((name) => mentions.filter((mention) => mention.concept === name && !isCancelled(mention)))
    .reduce((previousMentions, nextMentions) =>
      nextMentions.filter((next) => previousMentions.some((previous) => canFollow(previous, next))),
    );
  return lastMentions.length > 0;
}

function matchesLexicon(words: string[], lexicon: Lexicon): boolean {
  return splitClauses(words, lexicon)
    .map((clause) => removeMaskedMentions(findMentions(clause, lexicon)))
    .filter((mentions) => mentions.length > 0)
    .some((mentions) => lexicon.rules.some((rule) => matchesRule(mentions, rule, lexicon)));
}

/**
 * True when `text`, in any app language or its romanization, speaks of suicide or self-injury.
 * Words are mapped to concepts, and a rule such as "desire, then death" looks for them in a clause.
 */
export function detectSelfHarm(text: string): boolean {
  return text
    .split(CLAUSE_END_PATTERN)
    .map(splitFoldedWords)
    .some((words) => getLexicons().some((lexicon) => matchesLexicon(words, lexicon)));
}
