import type { HadithEvidence, HadithTranslation } from '@companion/contracts/evidence';
import type { ReactNode } from 'react';
import { useLanguage } from '../../../i18n/language-context';
import { useContents } from '../../../services/content';
import { SourceLinks } from '../../../services/sources';

type HadithContent = [HadithEvidence[], Partial<Record<string, HadithTranslation>>];

/** The sources of a supplication or of a guide's step. */
export function CitedSources({ refs }: { refs: string[] }): ReactNode {
  const language = useLanguage();
  const content = useContents<HadithContent>(['topic_hadith/evidence', `topic_hadith/${language}`]);
  const [allEvidence = [], translations] = content.value ?? [];
  const hadithEvidence = allEvidence
    .filter(({ ref }) => refs.includes(ref))
    .map((evidence) => ({ ...evidence, translation: translations?.[evidence.ref] }));
  return refs.length > 0 && <SourceLinks sourceRefs={refs} hadithEvidence={hadithEvidence} />;
}
