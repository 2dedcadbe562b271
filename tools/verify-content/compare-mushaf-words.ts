const [FATHA, DAMMA, KASRA] = ['\u064e', '\u064f', '\u0650'];
const TANWIN_BY_VOWEL: Record<string, string> = {
  [FATHA]: '\u064b',
  [DAMMA]: '\u064c',
  [KASRA]: '\u064d',
};
const VOWEL_PATTERN = /[\u064b-\u0650]/g;

/** The Madani text has sequential tanwin. The Indo-Pak text writes a long vowel as one sign. */
const VOWEL_BY_SIGN: Record<string, string> = {
  '\u08f0': '\u064b',
  '\u08f1': '\u064c',
  '\u08f2': '\u064d',
  '\u0656': KASRA,
  '\u0657': DAMMA,
};
/** Without a preceding fatha, as in the Indo-Pak text, the sign also stands for that vowel. */
const LONE_SUPERSCRIPT_ALEF_PATTERN =
  /(?<!\u064e[\u0651\u0654\u034f]*[\u0640\u0649]?\u034f?)\u0670(?![\u0627\u0629])/g;
/** A vowel and a small meem are a tanwin that is pronounced as meem. */
const SMALL_MEEM_PATTERN = /([\u064e-\u0650])(?=[\u0651\u034f]*[\u06e2\u06ed])/g;
/** The Indo-Pak text moves the nun of a tanwin to the next word when that starts with hamzat al-wasl. */
const SMALL_LOW_NUN = '\u08d9';

/** The scripts differ in when they write alef, and in the seat of a hamza. */
function listConsonants(word: string): string {
  return word
    .normalize('NFD')
    .replace(/[وىي](?=\p{M}*[\u0654\u0655])/gu, '')
    .replace(/ى(?=\u0670)|(?<=\u0670\p{M}*)[ىي](?![\u064b-\u0657\u0670])/gu, '')
    .replaceAll('ى', 'ي')
    .replace(/[^ب-غف-ي]/g, '');
}

function listVowels(word: string): string[] {
  const text = [...word]
    .map((character) => VOWEL_BY_SIGN[character] ?? character)
    .join('')
    .replace(LONE_SUPERSCRIPT_ALEF_PATTERN, FATHA)
    .replace(SMALL_MEEM_PATTERN, (vowel) => TANWIN_BY_VOWEL[vowel] ?? vowel);
  return text.match(VOWEL_PATTERN) ?? [];
}

/** Compares consonants, short vowels and tanwin, apart from the conventions described above. */
export function matchesTanzilWord(word: string, nextWord: string, tanzilWord: string): boolean {
  if (listConsonants(word) !== listConsonants(tanzilWord)) return false;

  const expectedVowels = listVowels(tanzilWord);
  // Tanzil leaves the disjointed letters that open some surahs without vowels.
  if (expectedVowels.length === 0) return true;

  const vowels = listVowels(word);
  // The Indo-Pak text gives hamzat al-wasl its vowel where recitation can start.
  if (tanzilWord.startsWith('ٱ') && /^ا[\u064e-\u0650]/.test(word)) vowels.shift();
  if (nextWord.includes(SMALL_LOW_NUN)) {
    const lastVowel = vowels.pop() ?? '';
    vowels.push(TANWIN_BY_VOWEL[lastVowel] ?? lastVowel);
  }
  return vowels.join() === expectedVowels.join();
}
