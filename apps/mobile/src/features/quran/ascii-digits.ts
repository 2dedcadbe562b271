/** The digits 0-9 of the Arabic, Urdu and Bengali keyboards. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '০১২৩৪৫৬৭৮৯';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

/** Also removes the invisible direction marks that come with a pasted number. */
export function toAsciiDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10));
}
