import type { ImageRefusalReason } from '@companion/contracts/images';
import { isNumber, splitWords } from '@companion/text/split-words';
import { findTerms, type TermKind } from './image-prompt-terms';

/** The kinds of one term. An unknown word has none. */
type Token = TermKind[];

/** Consecutive figures, as in "mum, dad and the kids". A sentence's edge has no token. */
interface FigureGroup {
  previousToken: Token | undefined;
  figures: Token[];
  nextToken: Token | undefined;
}

const SENTENCE_END_PATTERN = /[.!?\n۔؟।]/u;
const CLAUSE_END_PATTERN = /[,;:،؛]/u;
/** Stands for the punctuation between two clauses. */
const SEPARATOR: Token = [];

function tokenizeClause(clause: string): Token[] {
  const words = splitWords(clause).filter((word) => !isNumber(word));
  const tokens: Token[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const terms = findTerms(words, wordIndex);
    const wordCount = Math.max(1, ...terms.map((term) => term.words.length));
    tokens.push(terms.filter((term) => term.words.length === wordCount).map(({ kind }) => kind));
    wordIndex += wordCount;
  }
  return tokens.filter((token) => !token.includes('fillerWords'));
}

function isFigure(token: Token | undefined): boolean {
  return token !== undefined && (token.includes('sacredFigures') || token.includes('people'));
}

/** Omits a separator between two figures, so that a list of them is one group. */
function tokenizeSentence(sentence: string): Token[] {
  const tokens = sentence
    .split(CLAUSE_END_PATTERN)
    .flatMap((clause) => [SEPARATOR, ...tokenizeClause(clause)])
    .slice(1);
  return tokens.filter(
    (token, index) =>
      token !== SEPARATOR || !isFigure(tokens[index - 1]) || !isFigure(tokens[index + 1]),
  );
}

function findFigureGroups(tokens: Token[]): FigureGroup[] {
  return tokens.flatMap((token, startIndex) => {
    const previousToken = tokens[startIndex - 1];
    if (!isFigure(token) || isFigure(previousToken)) return [];
    let endIndex = startIndex;
    while (isFigure(tokens[endIndex])) endIndex += 1;
    return {
      previousToken,
      figures: tokens.slice(startIndex, endIndex),
      nextToken: tokens[endIndex],
    };
  });
}

function isClauseEdge(token: Token | undefined): boolean {
  return token === undefined || token === SEPARATOR;
}

/** Beside any other word, a figure may be part of a name, a recipient or a colour. */
function isDepicted({ previousToken, nextToken }: FigureGroup): boolean {
  const isMarkedBefore = previousToken?.includes('wordsBeforeFigure') ?? false;
  const isMarkedAfter = nextToken?.includes('wordsAfterFigure') ?? false;
  if (isMarkedBefore) return isMarkedAfter || isClauseEdge(nextToken);
  return isMarkedAfter && isClauseEdge(previousToken);
}

function listDepictedKinds(prompt: string): TermKind[] {
  const sentences = prompt.split(SENTENCE_END_PATTERN).map(tokenizeSentence);
  const hasOnlyFigures = sentences.flat().every(isFigure);
  return sentences
    .flatMap(findFigureGroups)
    .filter((group) => hasOnlyFigures || isDepicted(group))
    .flatMap(({ figures }) => figures.flat());
}

/**
 * Returns why `prompt` must be refused, or undefined. It refuses only wording that has one reading.
 * Every other prompt goes to the server's model review, without which no image is generated.
 */
export function findPromptViolation(prompt: string): ImageRefusalReason | undefined {
  const words = splitWords(prompt);
  const kinds = words.flatMap((_word, index) => findTerms(words, index)).map(({ kind }) => kind);
  if (kinds.includes('ambiguityMarkers')) return undefined;
  if (kinds.includes('inappropriate')) return 'inappropriate';
  if (kinds.includes('sacredObjects') && kinds.includes('desecrations')) return 'inappropriate';

  const depictedKinds = listDepictedKinds(prompt);
  if (depictedKinds.includes('sacredFigures')) return 'sacred_figure';
  return depictedKinds.includes('people') ? 'people' : undefined;
}
