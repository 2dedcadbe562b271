import type { Language } from '@companion/contracts/language';

type RewriteRule = [pattern: RegExp, replacement: string];

// Snowball has no stemmer for Urdu, Bengali, Malay or Somali, nor for romanized spelling. Each
// lookbehind or lookahead below is the length of the shortest stem that its rule may leave.

/** Keeps "ee" and "oo", so that "cheese" is not "chess" and "good" is not "god". */
const DOUBLED_LETTER_RULE: RewriteRule = [/([a-df-np-z])\1+/g, '$1'];

const ENGLISH_RULES: RewriteRule[] = [
  [/(?<=...)ie[sd]$/, 'y'],
  [/(?<=..[^sui])s$/, ''],
  [/(?<=....)(?:ation|ion|ment|ness|al|ally|ly|er)$/, ''],
  [/(?<=...)(?:ing|ed|e)$/, ''],
  [/(?<=....)at$/, ''],
];

/** Roman Urdu and Bengali have no fixed spelling: "qatre" is also "katray". */
const ROMANIZATION_RULES: RewriteRule[] = [
  [/ph/g, 'f'],
  [/(?<=[bcdgjkrst])h+/g, ''],
  [/q/g, 'k'],
  [/ee/g, 'i'],
  [/oo|ou|o/g, 'u'],
];

const RULES_BY_LANGUAGE: Record<Language, RewriteRule[]> = {
  en: [],
  ur: [
    [/(?<=..)(?:[نت][اي]|ون|ين|يان|يون)$/, ''],
    [/(?<=...)[ايه]+$/, ''],
    ...ROMANIZATION_RULES,
    [/v/g, 'w'],
    [/(?<=...)(?:[nt][aeiy]+|un|[ae]i?n|[aeiuy]+)$/, ''],
    [/(?<=...)[ae]/g, ''],
  ],
  bn: [
    [/ী/g, 'ি'],
    [/ূ/g, 'ু'],
    [/ঁ/g, ''],
    [/(?<=..)(?:দের|গুলা|গুল\u09c7\u09be|টা|টি|কে|তে|লে|বে|ের|েছে|েছি|লাম)$/, ''],
    [/(?<=..[াি])র$/, ''],
    [/(?<=..)(?:[ািেইও]|য\u09bc)+$/, ''],
    ...ROMANIZATION_RULES,
    [/v/g, 'b'],
    [/z/g, 'j'],
    [/(?<=...)(?:[aeiu]r|[aeiuy]+)$/, ''],
  ],
  ms: [
    [/(?<=...)(?:nya|kah|lah)$/, ''],
    [/(?<=....)k?an$/, ''],
    [/^[mp]eny(?=[aeiou]..)/, 's'],
    [/^[mp]em(?=[aeiou]..)/, 'p'],
    [/^[mp]en(?=[aeiou]..)/, 't'],
    [/^(?:[mp]eng|[mp]e[mn]|me|[bpt]er|di)(?=....)/, ''],
  ],
  so: [
    [/([a-z])\1+/g, '$1'],
    [/ey/g, 'ay'],
    [/(?<=...)[kgtdh]?(?:ayg|ayd|is|ed|od)[aiu]$/, ''],
    [/(?<=...)(?:[kgtdh][aiu]|a?ys?[aou]|t?ay|[ai]n|[aeiou])$/, ''],
    [/(?<=...)[aeiou]$/, ''],
  ],
  fr: [[/(?<=...)(?:ai[st]|[ae]nt|ez|ir|[eix])$/, '']],
};

/**
 * Gives the inflections and spellings of a folded `word` one form. The English rules apply in every
 * language, because the glossaries produce English and users mix it in.
 */
export function stemWord(word: string, language: Language): string {
  return [...ENGLISH_RULES, ...RULES_BY_LANGUAGE[language], DOUBLED_LETTER_RULE].reduce(
    (stem, [pattern, replacement]) => stem.replace(pattern, replacement),
    word,
  );
}
