import { splitWords } from './split-words';

/** An item matches when each word of the query starts a word of its text. The first query indexes. */
export function createWordSearch<Item>(
  items: Item[],
  getText: (item: Item) => string,
): (query: string) => Item[] {
  let texts: string[] | undefined;
  return (query) => {
    const words = splitWords(query);
    if (words.length === 0) return items;
    texts ??= items.map((item) => ` ${splitWords(getText(item)).join(' ')}`);
    return items.filter((_, index) => words.every((word) => texts?.[index]?.includes(` ${word}`)));
  };
}
