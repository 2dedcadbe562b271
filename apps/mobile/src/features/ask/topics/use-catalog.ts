import type { Language } from '@companion/contracts/language';
import { citesVerse, type CatalogEntry } from '@companion/knowledge-base/catalog';
import { useLanguage } from '../../../i18n/language-context';
import { useContent, type ContentState } from '../../../services/content';

export function getCatalogPath(language: Language): string {
  return `topics/${language}/catalog`;
}

export function useCatalog(): ContentState<CatalogEntry[]> {
  return useContent(getCatalogPath(useLanguage()));
}

/** In the order of `topicIds`, without those that the library lacks. */
export function selectTopics<Entry extends { id: string }>(
  topics: Entry[],
  topicIds: string[],
): Entry[] {
  return topicIds.flatMap((topicId) => topics.find(({ id }) => id === topicId) ?? []);
}

/** Empty while the catalog loads. */
export function useTopicsCitingVerse(surahNumber: number, verseNumber: number): CatalogEntry[] {
  return useCatalog().value?.filter((topic) => citesVerse(topic, surahNumber, verseNumber)) ?? [];
}

/** Empty while the catalog loads. */
export function useTopics(topicIds: string[]): CatalogEntry[] {
  return selectTopics(useCatalog().value ?? [], topicIds);
}
