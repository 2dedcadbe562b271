/** The digits 0-9 of the Arabic, Urdu and Bengali keyboards. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩' + '۰۱۲۳۴۵۶۷۸۹' + '০১২৩৪৫৬৭৮৯';

function toAsciiDigit(character: string): string {
  const index = LOCAL_DIGITS.indexOf(character);
  return index === -1 ? character : String(index % 10);
}

/** Returns undefined unless `text` is a non-negative integer, with optional surrounding spaces. */
export function parseWholeNumber(text: string): number | undefined {
  const digits = [...text.trim()].map(toAsciiDigit).join('');
  return /^\d+$/.test(digits) ? Number(digits) : undefined;
}
