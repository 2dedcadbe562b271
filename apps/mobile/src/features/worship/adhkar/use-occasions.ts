import type { Language } from '@companion/contracts/language';
import {
  listEntries,
  selectDistinctEntries,
  type ListedEntry,
  type LocalizedOccasion,
} from '@companion/knowledge-base/supplications/localized-supplication';
import { parseQuranRef } from '@companion/scripture/source-ref';
import { containsVerse, type VerseKey } from '@companion/scripture/verse-ids';
import { useLocalSearchParams } from 'expo-router';
import { useLanguage } from '../../../i18n/language-context';
import { mapContent, useContent, type ContentState } from '../../../services/content';

export function getOccasionsPath(language: Language): string {
  return `worship/${language}/occasions`;
}

export function useOccasions(): ContentState<LocalizedOccasion[]> {
  return useContent(getOccasionsPath(useLanguage()));
}

export function useEntries(): ContentState<ListedEntry[]> {
  return mapContent(useOccasions(), listEntries);
}

/** The value is undefined when the route's `occasionId` names no occasion. */
export function useRouteOccasion(): ContentState<LocalizedOccasion | undefined> {
  const { occasionId } = useLocalSearchParams<{ occasionId: string }>();
  return mapContent(useOccasions(), (occasions) => occasions.find(({ id }) => id === occasionId));
}

export function useEntriesCitingVerse(verseKey: VerseKey): ListedEntry[] {
  return selectDistinctEntries(useEntries().value ?? []).filter(({ supplication }) => {
    const range = parseQuranRef(supplication.ref ?? '');
    return range && containsVerse(range, verseKey);
  });
}
