/** Such as "al ", "el ", "ash " and "asy ". In Arabic script the article is joined to its noun. */
const ARTICLE_PATTERN = /^(?:[aeu][cdlnrstz][hy]?|আ[তদনযরলশস]) |^ال/;

/** Each function takes the words of `tokenizeText`, separated by spaces. */
export function startsWithArticle(name: string): boolean {
  return ARTICLE_PATTERN.test(name);
}

/** "Ya Sin" and "Yaseen" have the same spelling key. */
function createSpellingKey(name: string): string {
  return name
    .replace(/[ ء]|\u09bc|\u09be|\u09cd/g, '') // Bengali nukta, vowel sign aa and virama
    .replace(/ch|sy/g, 'sh') // French and Malay
    .replace(/dj/g, 'j')
    .replace(/x/g, 'h') // Somali
    .replace(/ee|y|e(?=a)/g, 'i')
    .replace(/ae/g, 'ai')
    .replace(/[ow]/g, 'u')
    .replace(/ne$/, 'n')
    .replace(/e/g, 'a')
    .replace(/q/g, 'k')
    .replace(/\u09c0/g, '\u09bf') // Bengali long and short i
    .replace(/\u09c2/g, '\u09c1') // Bengali long and short u
    .replace(/ঈ/g, 'ই')
    .replace(/য/g, 'জ')
    .replace(/(.)\1+/g, '$1')
    .replace(/(.{3}a)h$/, '$1');
}

/** Returns the spelling keys of `name` with its article and without it. */
export function listSpellingKeys(name: string): [string, string] {
  return [createSpellingKey(name), createSpellingKey(name.replace(ARTICLE_PATTERN, ''))];
}

/** Also folds the consonants that languages romanize differently: "Kawthar" and "Kausar". */
export function createSoundKey(spellingKey: string): string {
  return spellingKey
    .replace(/t[hs]/g, 's')
    .replace(/d[hz]|z/g, 'd')
    .replace(/c/g, '') // Somali writes the letter ayn as "c".
    .replace(/(.)\1+/g, '$1');
}

/** The consonants alone, on which "Baqara" and "Bakra" agree. Different surahs can share them. */
export function createSkeletonKey(spellingKey: string): string {
  return createSoundKey(spellingKey)
    .replace(/[aiuا]|[\u09be-\u09cc]/g, '')
    .replace(/(.)\1+/g, '$1');
}
