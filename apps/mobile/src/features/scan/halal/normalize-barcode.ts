import { cleanLabelText } from '@companion/halal/normalize-text';

/** Application identifier 01 in a GS1 Digital Link: "https://example.com/01/09506000134352/10/A1". */
const DIGITAL_LINK_PATTERN = /^https?:\/\/[^?#]*\/01\/(\d{8}|\d{12,14})(?:[/?#]|$)/i;
/**
 * Identifier 01 in a GS1 element string: in brackets, after a separator control character, or at
 * the start, where a scanner may prefix a symbology identifier such as "]d2".
 */
const ELEMENT_STRING_PATTERN = /(?:\(01\)|\p{Cc}01|^(?:\][a-z]\d)?01)(\d{14})/iu;

/** Returns the product number inside a GS1 DataMatrix or QR code, and any other text unchanged. */
function extractProductNumber(text: string): string {
  return (DIGITAL_LINK_PATTERN.exec(text) ?? ELEMENT_STRING_PATTERN.exec(text))?.[1] ?? text;
}

/** GS1 check: from the right, the digits are weighted 1, 3, 1, … and sum to a multiple of ten. */
function hasValidCheckDigit(digits: string): boolean {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return sum % 10 === 0;
}

/** The seventh digit of a UPC-E code tells where the zeros of its UPC-A form were removed. */
function expandUpcE(digits: string): string {
  const mode = Number(digits.charAt(6));
  const checkDigit = digits.charAt(7);
  if (mode <= 2) return `${digits.slice(0, 3)}${mode}0000${digits.slice(3, 6)}${checkDigit}`;
  if (mode <= 4)
    return `${digits.slice(0, mode + 1)}00000${digits.slice(mode + 1, 6)}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${mode}${checkDigit}`;
}

/** Eight digits can be UPC-E or EAN-8. No retail EAN-8 starts with 0, and UPC-E rarely with 1. */
function listInterpretations(digits: string): string[] {
  if (digits.length !== 8) return [digits];
  if (digits.startsWith('0')) return [expandUpcE(digits), digits];
  return digits.startsWith('1') ? [digits, expandUpcE(digits)] : [digits];
}

/**
 * Returns one key for every form of a product's barcode: 13 digits, or 8 for an EAN-8 code.
 * Returns undefined when the length or the check digit is wrong.
 */
export function normalizeBarcode(text: string): string | undefined {
  const digits = extractProductNumber(cleanLabelText(text).trim()).replace(/[\s-]/g, '');
  if (!/^(?:\d{8}|\d{12}|0?\d{13})$/.test(digits)) return undefined;
  const code = listInterpretations(digits).find(hasValidCheckDigit);
  return code?.padStart(13, '0').slice(-13).replace(/^0{5}/, '');
}
