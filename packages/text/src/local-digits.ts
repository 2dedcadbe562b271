/** The digits 0-9 of the Arabic, Urdu and Bengali keyboards. */
const LOCAL_DIGITS = '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹০১২৩৪৫৬৭৮৯';
const LOCAL_DIGIT_PATTERN = new RegExp(`[${LOCAL_DIGITS}]`, 'g');

/** Replaces each local digit with its ASCII digit. */
export function convertLocalDigits(text: string): string {
  return text.replace(LOCAL_DIGIT_PATTERN, (digit) => String(LOCAL_DIGITS.indexOf(digit) % 10));
}

export function formatArabicDigits(value: number): string {
  return String(value).replace(/\d/g, (digit) => LOCAL_DIGITS.charAt(Number(digit)));
}
