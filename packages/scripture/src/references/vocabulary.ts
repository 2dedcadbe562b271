import { foldText } from '@companion/text/fold-text';
import titles from '../../content/references/titles.json';
import wordLists from '../../content/references/words.json';
import { tokenizeText } from './tokenize';

export type WordListName = keyof typeof wordLists;
type TitleTableName = keyof typeof titles;

/** Bengali attaches its genitive and locative endings to a name: "বাকারার", "বুখারীতে". */
const BENGALI_CASE_ENDINGS = ['ের', 'র', 'তে', 'য়', 'ে'].map(foldText);

/** Returns `phrase` and each form of it without a case ending. */
export function listBaseForms(phrase: string): string[] {
  const endings = BENGALI_CASE_ENDINGS.filter((ending) => phrase.endsWith(ending));
  return [phrase, ...endings.map((ending) => phrase.slice(0, -ending.length))];
}

/** Returns a function that lists the groups which hold a phrase, however the phrase is spaced. */
function createLookup(groups: Record<string, string[]>): (words: string[]) => string[] {
  const groupNamesByKey = new Map<string, string[]>();
  for (const [groupName, phrases] of Object.entries(groups)) {
    for (const phrase of phrases) {
      const key = tokenizeText(phrase)
        .map(({ text }) => text)
        .join('');
      groupNamesByKey.set(key, [...(groupNamesByKey.get(key) ?? []), groupName]);
    }
  }
  return (words) => listBaseForms(words.join('')).flatMap((key) => groupNamesByKey.get(key) ?? []);
}

const listWordLists = createLookup(wordLists);
const TITLE_LOOKUPS = {
  collections: createLookup(titles.collections),
  verses: createLookup(titles.verses),
  surahs: createLookup(titles.surahs),
};

export function isListedPhrase(listName: WordListName, words: string[]): boolean {
  return listWordLists(words).includes(listName);
}

/** Returns the collection ID, the Qur'an ref or the surah number that has the title `words`. */
export function findTitleKey(tableName: TitleTableName, words: string[]): string | undefined {
  return TITLE_LOOKUPS[tableName](words)[0];
}
