/** Vowel signs, Qur'anic annotation signs, tatweel and invisible formatting characters. */
const MARK_PATTERN =
  /[\u0610-\u061a]|[\u064b-\u065f]|[\u06d6-\u06dc]|[\u06df-\u06e8]|[\u06ea-\u06ed]|[\u08ca-\u08ff]|\u0640|\u0670|\u0674|\p{Cf}/gu;

/** Each letter with the forms that other scripts and the Urdu and Persian keyboards use for it. */
const VARIANTS_BY_LETTER = {
  ا: 'أإآٱٲٳ',
  ك: 'کڪ',
  ن: 'ں',
  ه: 'ةہھۃۀۂە',
  و: 'ؤ',
  ي: 'ىئیےۓېٮ',
};
const LETTER_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_LETTER).flatMap(([letter, variants]) =>
    [...variants].map((variant) => [variant, letter] as const),
  ),
);
const VARIANT_PATTERN = new RegExp(`[${Object.values(VARIANTS_BY_LETTER).join('')}]`, 'g');

/** Waw or ya that only carries a superscript alef, which Indo-Pak script puts before it. */
const ALEF_CARRIER_PATTERN =
  /و\u0670(?=[ةۃ]|ا\p{M}*$)|ى\u0670(?=\p{M}*\p{L})|\u0670و(?=[ةۃ])|\u0670[ىٮ](?=\p{L})/gu;

/** A hamza on the line, or with the waw or ya that is its seat. */
const HAMZA_PATTERN = /[ءؤئ]|[ىیٮ]\p{M}*[\u0654\u0655]/gu;

/** Removes marks and folds letter variants. Spaces, punctuation and other scripts are kept. */
export function normalizeArabic(text: string): string {
  return text
    .normalize('NFKC')
    .replace(MARK_PATTERN, '')
    .replace(VARIANT_PATTERN, (variant) => LETTER_BY_VARIANT.get(variant) ?? variant);
}

/** Returns the normalized Arabic letters of `word` without hamza, whose seat varies by script. */
export function getLettersWithoutHamza(word: string): string {
  const withoutHamza = word.normalize('NFKC').replace(HAMZA_PATTERN, '');
  return normalizeArabic(withoutHamza).replace(/[^\u0627-\u064a\u0679-\u06d3]/g, '');
}

/**
 * Reduces `word` to the letters on which Uthmani, imla'i and Indo-Pak spelling nearly always
 * agree: no alef, no hamza and no doubled waw or ya. Different words can share a skeleton.
 */
export function getConsonantSkeleton(word: string): string {
  return getLettersWithoutHamza(word.replace(ALEF_CARRIER_PATTERN, ''))
    .replace(/ا/g, '')
    .replace(/([وي])\1+/g, '$1');
}
