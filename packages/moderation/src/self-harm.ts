import {
  getLexicons,
  splitFoldedWords,
  type Lexicon,
  type Phrase,
  type Rule,
} from './self-harm-lexicons';

const CLAUSE_END_PATTERN = /[.,;:!?\n،؛؟۔।]/;
/** How many words may separate an exception from the match that it cancels. */
const MAX_EXCEPTION_GAP = 4;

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
    else if (!lexicon.stopWords.has(word)) clauses.at(-1)?.push(lexicon.wordByTypo.get(word) ?? word);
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

/** The longest phrase takes its words: "don't want" is no desire, and "live with" is not life. */
function findMentions(clause: string[], lexicon: Lexicon): Mention[] {
  const mentions: Mention[] = [];
  clause.forEach((word, startIndex) => {
    if (startIndex < (mentions.at(-1)?.endIndex ?? 0)) return;
    const candidates = lexicon.phrasesByInitial.get(word.charAt(0)) ?? [];
    const phrases = candidates.filter((phrase) => matchesPhrase(clause, startIndex, phrase));
    const maxLength = Math.max(...phrases.map(({ words }) => words.length));
    for (const { concept } of phrases.filter(({ words }) => words.length === maxLength)) {
      mentions.push({ concept, startIndex, endIndex: startIndex + maxLength });
    }
  });
  return mentions;
}

/** The number of words between two mentions, in either order. Negative when they overlap. */
function computeGap(first: Mention, second: Mention): number {
  return Math.max(second.startIndex - first.endIndex, first.startIndex - second.endIndex);
}

function matchesRule(mentions: Mention[], rule: Rule, { hasFreeWordOrder }: Lexicon): boolean {
  const exceptions = mentions.filter(({ concept }) => rule.exceptions.includes(concept));
  const isCancelled = (mention: Mention): boolean =>
    exceptions.some((exception) => computeGap(mention, exception) <= MAX_EXCEPTION_GAP);
  const canFollow = (previous: Mention, next: Mention): boolean =>
    computeGap(previous, next) <= rule.maxGap &&
    (hasFreeWordOrder ? next.startIndex !== previous.startIndex : next.startIndex > previous.startIndex);

  const lastMentions = rule.concepts
    .map((name) => mentions.filter((mention) => mention.concept === name && !isCancelled(mention)))
    .reduce((previousMentions, nextMentions) =>
      nextMentions.filter((next) => previousMentions.some((previous) => canFollow(previous, next))),
    );
  return lastMentions.length > 0;
}

function matchesLexicon(words: string[], lexicon: Lexicon): boolean {
  return splitClauses(words, lexicon)
    .map((clause) => findMentions(clause, lexicon))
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
