import type { Language } from '@companion/contracts/language';
import type { LocalizedOccasion } from '@companion/knowledge-base/supplications/localized-supplication';
import {
  getSupplicationSearch,
  type SupplicationSearch,
} from '@companion/knowledge-base/supplications/search-supplications';
import { useCallback } from 'react';
import { useLanguage } from '../../../../i18n/language-context';
import type { BundledContent } from '../../../../ports/bundled-content';
import { getOccasionsPath, useOccasions } from '../../../worship/adhkar';

export type SubjectMatcher = SupplicationSearch['matchSubject'];

export async function readSubjectMatcher(
  bundledContent: BundledContent,
  language: Language,
): Promise<SubjectMatcher> {
  const occasions = await bundledContent.readJson(getOccasionsPath(language));
  return (subject) =>
    getSupplicationSearch(occasions as LocalizedOccasion[], language).matchSubject(subject);
}

/** Matches nothing until the content has loaded. */
export function useSubjectMatcher(): SubjectMatcher {
  const language = useLanguage();
  const occasions = useOccasions().value;
  return useCallback(
    (subject) => occasions && getSupplicationSearch(occasions, language).matchSubject(subject),
    [occasions, language],
  );
}
