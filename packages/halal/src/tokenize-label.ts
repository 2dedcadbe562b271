import { normalizeWord } from './normalize-text';

export interface Token {
  kind: 'word' | 'open' | 'close' | 'separator' | 'colon' | 'stop' | 'line-break';
  /** The normalized word, or the punctuation as printed. An additive code reads "e471". */
  value: string;
  start: number;
  end: number;
}

const WORD_END = String.raw`(?![\p{L}\p{N}])`;
const UNITS = 'mg|mcg|μg|kg|gr|g|ml|cl|l|oz|kcal|kj|ppm|iu';
const ALCOHOL = 'al[ck]oh?ol';
const ZERO_PERCENT = '0(?:[.,]0+)? ?%';
/** A drink of at most this strength, in percent by volume, is sold as alcohol-free. */
const MAX_ALCOHOL_FREE_STRENGTH = 0.5;

const CODE_PREFIX = 'e|ins|sin|е|ε|ই|ई|ای|إي';
/** "E471", "INS 160a". In "SIN 471" and "no 471" the prefix is not a negation. */
const CODE = String.raw`(?:${CODE_PREFIX}|no)[ .\-–]{0,3}(\d{3,4})(?!\d| ?%)([\p{L}\p{M}]{1,4}${WORD_END})?`;
/** "E47l", "El 20", "E 4 7 1", or a code with too few or too many digits. */
const MISREAD_CODE = String.raw`e(?=[ \-]?[ilo]{0,2} ?\d)([ \-]?[\dilo](?: ?[\dilo]){2}(?! ?%)|\d+)${WORD_END}`;
/** "E 47", "INS 47111". It must end its item, because "e" and "sin" are also words. */
const MALFORMED_CODE = String.raw`(?:${CODE_PREFIX})[ \-–]{0,3}(\d(?: ?\d)*)(?= ?(?:$|[^\p{L}\p{N} %٪°.,]|[.,](?!\d)))`;
/** "alc. 4.5% vol", "5% ABV". */
const STRENGTH = String.raw`(?:alc\.? ?)?(\d{1,2}(?:[.,]\d{1,2})?) ?% ?(?:alc\.?[ /]{0,3}vol|vol|abv|alc)${WORD_END}`;
const QUANTITY = [
  `${ZERO_PERCENT} ?${ALCOHOL}|${ALCOHOL}:? ?${ZERO_PERCENT}`,
  // "47l" is a misread code, not 47 litres.
  String.raw`(?!\d\dl)\d{1,6}(?:[.,]\d{1,4})? ?(?:[%٪°]|(?:${UNITS})${WORD_END})`,
  // The number of a line in a numbered list.
  String.raw`(?<=^|\n)\d{1,2}[.)](?= )`,
  // Without a unit, "2,471" is a number and an additive.
  String.raw`\d{1,2}(?:\.\d{1,4}|,\d{1,2}(?!\d))`,
].join('|');
/**
 * A digit between letters is a misread letter: "bac0n". An emoji, and the question mark of
 * "(halal?)", count as unknown words.
 */
const WORD = String.raw`[\p{L}\p{M}]+(?:\d{1,2}[\p{L}\p{M}]+)*|\d+(?:[a-f]${WORD_END})?|[\u{1f300}-\u{1faff}]|\?(?=\))`;

const SEPARATOR = [
  String.raw`[,;،؛、•‣⁃·・|¦—\t\\]`,
  // Arrows, dot operators, shapes, dingbats, and the private-use bullets of word processors.
  String.raw`[\u2190-\u21ff∙⋅\u2500-\u27bf\u2b00-\u2bff\ue000-\uf8ff]`,
  // Inside or beside a word these are hyphens, footnote marks and conjunctions.
  String.raw`(?<=\s)[\p{Pd}\p{So}−*/+~<>_^@§¶†‡]+(?=\s)|(?<=\s)#(?= ?\p{L})`,
  // "water -sugar", "water*sugar", and the gap between two columns.
  String.raw`(?<=\s)[\p{Pd}*](?=\p{L})|(?<=\p{L}{3})[*–](?=\p{L}{3})|(?<=\p{L}) {3,}(?=\p{L})`,
].join('|');

/** The capture groups are in the order that `readToken` destructures them. */
const TOKEN_PATTERN = new RegExp(
  [
    CODE,
    MISREAD_CODE,
    MALFORMED_CODE,
    STRENGTH,
    `(${QUANTITY})`,
    `(${WORD})`,
    String.raw`([(\[{【])`,
    String.raw`([)\]}】])`,
    `(${SEPARATOR})`,
    String.raw`([:=])`,
    String.raw`([.!。।۔])`,
    String.raw`(\n)`,
    String.raw`[&/+](?= ?\p{L})`,
  ].join('|'),
  'giu',
);

function correctDigits(text: string): string {
  return text.replace(/[ -]/g, '').replace(/[il]/gi, '1').replace(/o/gi, '0');
}

function isAlcoholic(strength: string): boolean {
  return Number(strength.replace(',', '.')) > MAX_ALCOHOL_FREE_STRENGTH;
}

function readToken(match: RegExpExecArray): Token | undefined {
  const [
    text,
    code,
    suffix,
    misreadCode,
    malformedCode,
    strength,
    quantity,
    word,
    open,
    close,
    separator,
    colon,
    stop,
    lineBreak,
  ] = match;
  const start = match.index;
  const end = start + text.length;
  if (word) return { kind: 'word', value: normalizeWord(word), start, end };
  if (code) return { kind: 'word', value: `e${code}${suffix?.toLowerCase() ?? ''}`, start, end };
  if (misreadCode) return { kind: 'word', value: `e${correctDigits(misreadCode)}`, start, end };
  if (malformedCode) return { kind: 'word', value: `e${correctDigits(malformedCode)}`, start, end };
  if (strength && isAlcoholic(strength)) return { kind: 'word', value: 'abv', start, end };
  if (strength || quantity) return undefined;
  if (open) return { kind: 'open', value: text, start, end };
  if (close) return { kind: 'close', value: text, start, end };
  if (separator) return { kind: 'separator', value: text, start, end };
  if (colon) return { kind: 'colon', value: text, start, end };
  if (stop) return { kind: 'stop', value: text, start, end };
  if (lineBreak) return { kind: 'line-break', value: text, start, end };
  return { kind: 'word', value: 'and', start, end };
}

/** Splits the output of `cleanLabelText` into words and punctuation, and drops quantities. */
export function tokenizeLabel(text: string): Token[] {
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const token = readToken(match);
    if (token) tokens.push(token);
  }
  return tokens;
}

export function extractWords(text: string): string[] {
  return tokenizeLabel(text)
    .filter(({ kind }) => kind === 'word')
    .map(({ value }) => value);
}
