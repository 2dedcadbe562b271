import { normalizeBarcode } from './normalize-barcode';

describe('normalizeBarcode', () => {
  it.each([
    ['UPC-E', '04252614'],
    ['UPC-A', '042100005264'],
    ['EAN-13', '0042100005264'],
    ['GTIN-14', '00042100005264'],
    ['GS1 DataMatrix', '01000421000052641727123110AB12'],
    ['prefixed GS1 DataMatrix', ']d20100042100005264'],
    ['batch-first GS1 DataMatrix', '10AB12\u001d0100042100005264'],
    ['printed GS1', '(01)00042100005264(17)271231'],
    ['GS1 Digital Link', 'https://example.com/food/01/00042100005264/10/AB12?17=271231'],
    ['spaced', ' 0 42100-00526 4 '],
    ['Urdu-digit', '۰۴۲۱۰۰۰۰۵۲۶۴'],
    ['Bengali-digit', '০৪২১০০০০৫২৬৪'],
  ])('gives the %s form of a product the same key', (_, text) => {
    expect(normalizeBarcode(text)).toBe('0042100005264');
  });

  it.each([
    ['01234505', '0012000003455'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands the UPC-E code %s', (text, expectedKey) => {
    expect(normalizeBarcode(text)).toBe(expectedKey);
  });

  it.each(['96385074', '0000096385074'])('keeps the EAN-8 code %s at eight digits', (text) => {
    expect(normalizeBarcode(text)).toBe('96385074');
  });

  it.each([
    '',
    '12345',
    '042100005265',
    '04210000526a',
    '10042100005261',
    '0100042100005265',
    'https://example.com/offer/042100005264',
  ])('rejects "%s"', (text) => {
    expect(normalizeBarcode(text)).toBeUndefined();
  });
});
