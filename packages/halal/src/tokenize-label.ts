import { normalizeWord } from './normalize-text';

export interface Token {
  kind: 'word' | 'open' | 'close' | 'separator' | 'colon' | 'stop';
  /** The normalized word, or the punctuation as printed. An additive code reads "e471". */
  value: string;
  start: number;
  end: number;
}

const WORD_END = String.raw`(?![\p{L}\p{N}])`;
const UNITS = 'mg|mcg|μg|kg|gr|g|ml|cl|l|oz|kcal|kj|ppm|iu';

/** One capture group for each alternative, in the order that `readToken` destructures them. */
const TOKEN_PATTERN = new RegExp(
  [
    String.raw`(?:e|ins|е|ই|ای|إي)[ .\-–]{0,3}(\d{3,4})(?!\d| ?%)([\p{L}\p{M}]{1,4}${WORD_END})?`,
    String.raw`(\d{1,6}(?:[.,]\d{1,4})? ?(?:[%٪°]|(?:${UNITS})${WORD_END})|\d{1,2}[.,]\d{1,4})`,
    String.raw`([\p{L}\p{M}]+(?:\d[\p{L}\p{M}]{2,})*|\d+(?:[a-f]${WORD_END})?)`,
    String.raw`([(\[{【])`,
    String.raw`([)\]}】])`,
    String.raw`([,;،؛、•·・|]|\s[\-–—]+(?=\s))`,
    String.raw`([:=])`,
    String.raw`([.!。।۔\n])`,
    String.raw`([&/+])(?= ?\p{L})`,
  ].join('|'),
  'giu',
);

function readToken(match: RegExpExecArray): Token | undefined {
  const [text, code, suffix, quantity, word, open, close, separator, colon, stop] = match;
  const start = match.index;
  const end = start + text.length;
  if (word) return { kind: 'word', value: normalizeWord(word), start, end };
  if (code) return { kind: 'word', value: `e${code}${suffix?.toLowerCase() ?? ''}`, start, end };
  if (quantity) return undefined;
  if (open) return { kind: 'open', value: text, start, end };
  if (close) return { kind: 'close', value: text, start, end };
  if (separator) return { kind: 'separator', value: text, start, end };
  if (colon) return { kind: 'colon', value: text, start, end };
  if (stop) return { kind: 'stop', value: text, start, end };
  return { kind: 'word', value: 'and', start, end };
}

/** In a comma-separated list a line break is only wrapping; otherwise it ends an ingredient. */
function hasWrappedLines(text: string): boolean {
  return text.split(/[,،、;]/).length > text.split('\n').length;
}

/** Splits the output of `cleanLabelText` into words and punctuation, and drops quantities. */
export function tokenizeLabel(text: string): Token[] {
  const ignoresLineBreaks = text.includes('\n') && hasWrappedLines(text);
  const tokens: Token[] = [];
  TOKEN_PATTERN.lastIndex = 0;
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    const token = readToken(match);
    if (token && !(ignoresLineBreaks && token.value === '\n')) tokens.push(token);
  }
  return tokens;
}

export function extractWords(text: string): string[] {
  return tokenizeLabel(text)
    .filter(({ kind }) => kind === 'word')
    .map(({ value }) => value);
}
