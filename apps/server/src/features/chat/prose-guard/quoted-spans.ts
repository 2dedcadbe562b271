import { findMatches, getMatchSpan, type Span } from '@companion/text/spans';

/** Text in quotation marks, including the marks. An unclosed one runs to the end of the text. */
interface QuotedSpan extends Span {
  isClosed: boolean;
}

/** Romanized Arabic writes a leading ayn like an opening single quotation mark. */
const AYN_WORD =
  "(?:a['’]?isha|abb?[ad]|al[iī]\\b|am[mr]|aq[iī]|araf|as[hr](?!a)|aw?ra|e?id\\b|ib[aā]d|idda|ilm|ish?a|u[lmr][afr]|uthm)";
const SINGLE_OPENER = `(?<![\\p{L}\\p{M}\\d.,!?])['‘‚](?=\\p{L})(?!${AYN_WORD})`;
const SINGLE_CLOSER = "['’‘](?![\\p{L}\\d])";

/** [opening mark, content, closing mark]. Urdu reverses its marks and doubles single ones. */
const QUOTATION_STYLES = [
  ['“', '(?:“(?=\\p{L})[^“”]*”|[^“”"])*', '[”“"]'],
  ['(?<!\\d)"', '(?:(?<=\\s)"\\p{L}[^"]*"|“[^“”"]*”|[^"”])*', '["”]'],
  ['[”„‟＂]', '[^“”＂]*', '[“”＂]'],
  ["(?:’’|‘‘|'')", "(?:(?!’’|‘‘|'').)*", "’’|‘‘|''"],
  ['«', '(?:«[^«»]*»|[^«»])*', '»'],
  ['»', '[^«]*', '«'],
  ['[‹「『《〝❝]', '[^›」』》〞❞]*', '[›」』》〞❞]'],
  ['[﴿﴾{]', '[^﴿﴾}]*', '[﴿﴾}]'],
  ['(?:\\(\\(|<<)', '(?:(?!\\)\\)|>>).)*', '\\)\\)|>>'],
  ['(?<![\\p{L}*])[*`]+(?=\\p{L}[^*`]*[*`](?!\\p{L}))', '[^*`]*', '[*`]+'],
  // Runs to the last closer before the next opener, because "believers'" also looks like a closer.
  [SINGLE_OPENER, `(?:(?:(?!${SINGLE_OPENER}).)*(?=${SINGLE_CLOSER})|.*)`, SINGLE_CLOSER],
] as const;

const QUOTED_PATTERN = new RegExp(
  QUOTATION_STYLES.map(([opener, content, closer]) => `${opener}${content}(${closer})?`).join('|'),
  'gisu',
);

export function findQuotedSpans(text: string): QuotedSpan[] {
  return findMatches(text, QUOTED_PATTERN).map((match) => ({
    ...getMatchSpan(match),
    isClosed: match.slice(1).some(Boolean),
  }));
}
