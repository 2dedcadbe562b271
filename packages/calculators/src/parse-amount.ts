import { convertLocalDigits } from '@companion/text/local-digits';
import { decimalSchema } from './fractions';

export interface AmountFormat {
  /** The decimal separator of the user's language. */
  decimalSeparator: '.' | ',';
  /** Whether three decimals are usual, as for a weight or Kuwaiti dinars. */
  hasThreeDecimals: boolean;
}

export type ParsedAmount =
  | { status: 'valid'; decimal: string }
  /** Both readings, each written so that it parses in every format. */
  | { status: 'ambiguous'; asInteger: string; asDecimal: string }
  | { status: 'malformed' | 'negative' | 'tooLong' };

const MAX_TEXT_LENGTH = 40;
const CURRENCY_PREFIX = /^(\p{Sc}|rs\.?|rm|tk\.?|k?sh\.?)\s*/iu;
const CURRENCY_SUFFIX = /\s*(\p{Sc}|\/[-=]|rs\.?|tk\.?|টাকা|روپے)$/iu;
/** Groups of three, or the South Asian groups of two before the last three. */
const GROUPED_INTEGER = /^[1-9]\d{0,2}(_\d{3})+$|^[1-9]\d?(_\d{2})+_\d{3}$/;
const SINGLE_SEPARATOR_BEFORE_THREE_DIGITS = /^([1-9]\d*)([.,])(\d{3})$/;

function normalizeText(text: string): string {
  return convertLocalDigits(text.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/[٫۔]/g, '.')
    .replace(/،/g, ',')
    .replace(/[\s٬'’]+/g, ' ')
    .trim()
    .replace(CURRENCY_PREFIX, '')
    .replace(CURRENCY_SUFFIX, '');
}

/** Returns undefined unless `text` is digits, grouped by one kind of separator or not at all. */
function readIntegerDigits(text: string): string | undefined {
  if (/^\d*$/.test(text)) return text;
  const separator = /[., ]/.exec(text)?.[0];
  if (!separator || !GROUPED_INTEGER.test(text.replaceAll(separator, '_'))) return undefined;
  return text.replace(/\D/g, '');
}

function createAmount(integerDigits: string, fractionDigits = ''): ParsedAmount {
  const integer = integerDigits.replace(/^0+/, '') || '0';
  const fraction = fractionDigits.replace(/0+$/, '');
  const decimal = fraction === '' ? integer : `${integer}.${fraction}`;
  return decimalSchema.safeParse(decimal).success
    ? { status: 'valid', decimal }
    : { status: 'tooLong' };
}

/** Reads an amount as people type it. Empty text is zero. */
export function parseAmount(typedText: string, format: AmountFormat): ParsedAmount {
  if (typedText.length > MAX_TEXT_LENGTH) return { status: 'tooLong' };
  const text = normalizeText(typedText);
  if (/^[-−–(]/.test(text)) return { status: 'negative' };

  const [, head, separator, tail] = SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.exec(text) ?? [];
  if (head && tail) {
    // "1,234" is read only when the language and the kind of amount suggest the same reading.
    const isDecimalSeparator = separator === format.decimalSeparator;
    // "1000,000" is not grouped correctly, but may still mean a million.
    const isDecimalLikely = format.hasThreeDecimals || head.length > 3;
    if (isDecimalSeparator !== isDecimalLikely) {
      return { status: 'ambiguous', asInteger: head + tail, asDecimal: `${text}0` };
    }
    return isDecimalSeparator ? createAmount(head, tail) : createAmount(head + tail);
  }

  const digits = readIntegerDigits(text);
  if (digits !== undefined) return createAmount(digits);

  const [, integerText = '', decimalSeparator, fractionDigits] =
    /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  const integerDigits = readIntegerDigits(integerText);
  if (!decimalSeparator || integerText.includes(decimalSeparator) || integerDigits === undefined) {
    return { status: 'malformed' };
  }
  return createAmount(integerDigits, fractionDigits);
}

/** Writes `decimal` for a text field, so that `parseAmount` reads it back in every format. */
export function formatEditableAmount(decimal: string, decimalSeparator: '.' | ','): string {
  if (decimal === '0') return '';
  const text = SINGLE_SEPARATOR_BEFORE_THREE_DIGITS.test(decimal) ? `${decimal}0` : decimal;
  return text.replace('.', decimalSeparator);
}
