import { parseQuranRef } from '@companion/scripture/source-ref';
import { containsVerse } from '@companion/scripture/verse-ids';
import type { LocalizedTopic } from './topic-schema';

/** What a list of topics shows, without the cost of loading their text. */
export interface CatalogEntry extends Pick<
  LocalizedTopic,
  'id' | 'subject' | 'quranRefs' | 'language'
> {
  title: string;
}

export function createCatalogEntry(topic: LocalizedTopic): CatalogEntry {
  const { id, subject, quranRefs, language, text } = topic;
  return { id, subject, quranRefs, language, title: text.title };
}

export function citesVerse(topic: CatalogEntry, surahNumber: number, verseNumber: number): boolean {
  return topic.quranRefs
    .map(parseQuranRef)
    .some((range) => range && containsVerse(range, { surahNumber, verseNumber }));
}
