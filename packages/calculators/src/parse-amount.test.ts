import fc from 'fast-check';
import { expect, it } from 'vitest';
import { formatEditableAmount, parseAmount } from './parse-amount';

const ENGLISH_MONEY = { decimalSeparator: '.', hasThreeDecimals: false };
const ENGLISH_WEIGHT = { decimalSeparator: '.', hasThreeDecimals: true };
const FRENCH_MONEY = { decimalSeparator: ',', hasThreeDecimals: false };
const FRENCH_WEIGHT = { decimalSeparator: ',', hasThreeDecimals: true };
const FORMATS = [ENGLISH_MONEY, ENGLISH_WEIGHT, FRENCH_MONEY, FRENCH_WEIGHT];

it.each([
  ['1,234.50', '1234.5'],
  ['1 234,50', '1234.5'],
  ['1\u202f234,50\u00a0€', '1234.5'],
  ['1.234,50', '1234.5'],
  ['1’234.50', '1234.5'],
  ['1,23,456', '123456'],
  ['1.234.567', '1234567'],
  ['১,২৩,৪৫৬.৫০', '123456.5'],
  ['৳ ৫০০০', '5000'],
  ['۱۲۳۴۔۵', '1234.5'],
  ['\u200f١٬٢٣٤٫٥', '1234.5'],
  ['Rs. 1,50,000/-', '150000'],
  ['RM500', '500'],
  [' £8000 ', '8000'],
  ['12,5', '12.5'],
  ['0,985', '0.985'],
  ['.5', '0.5'],
  ['12.', '12'],
  ['007', '7'],
  ['', '0'],
])('reads "%s" as %s in every format', (text, decimal) => {
  for (const format of FORMATS)
    expect(parseAmount(text, format)).toEqual({ status: 'valid', decimal });
});

it.each([
  ['8,000', '8000', ENGLISH_MONEY],
  ['8.000', '8000', FRENCH_MONEY],
  ['1234.567', '1234.567', ENGLISH_MONEY],
  ['11.664', '11.664', ENGLISH_WEIGHT],
  ['11,664', '11.664', FRENCH_WEIGHT],
])('reads "%s" as %s in the format %o', (text, decimal, format) => {
  expect(parseAmount(text, format)).toEqual({ status: 'valid', decimal });
});

it.each([
  ['1.234', ENGLISH_MONEY],
  ['1,234', FRENCH_MONEY],
  ['1,234', ENGLISH_WEIGHT],
  ['1.234', FRENCH_WEIGHT],
])('offers both readings of "%s" in the format %o', (text, format) => {
  expect(parseAmount(text, format)).toEqual({
    status: 'ambiguous',
    asInteger: '1234',
    asDecimal: `${text}0`,
  });
});

it.each([
  ['1500,000', ENGLISH_MONEY],
  ['1500.000', FRENCH_MONEY],
])('offers both readings of the partly grouped "%s" in the format %o', (text, format) => {
  expect(parseAmount(text, format)).toEqual({
    status: 'ambiguous',
    asInteger: '1500000',
    asDecimal: `${text}0`,
  });
});

it.each([
  ['5k', 'malformed'],
  ['2 lakh', 'malformed'],
  ['1e5', 'malformed'],
  ['1,2,3', 'malformed'],
  ['1,234,50', 'malformed'],
  ['12 34', 'malformed'],
  ['100+200', 'malformed'],
  ['7½', 'malformed'],
  ['50%', 'malformed'],
  ['-5', 'negative'],
  ['£-5', 'negative'],
  ['(500)', 'negative'],
  ['12345678901234', 'tooLong'],
  ['0.123456789', 'tooLong'],
])('rejects "%s" as %s', (text, status) => {
  expect(parseAmount(text, ENGLISH_MONEY)).toEqual({ status });
});

it('reads back what formatEditableAmount writes', () => {
  fc.assert(
    fc.property(fc.nat(2_000_000), fc.constantFrom(...FORMATS), (thousandths, format) => {
      const decimal = String(thousandths / 1000);

      const text = formatEditableAmount(decimal, format.decimalSeparator);

      expect(parseAmount(text, format)).toEqual({ status: 'valid', decimal });
    }),
  );
});
