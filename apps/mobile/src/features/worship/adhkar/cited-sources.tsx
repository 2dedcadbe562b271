import type { HadithEvidence } from '@companion/contracts/evidence';
import type { ReactNode } from 'react';
import { useContent } from '../../../services/content';
import { SourceLinks } from '../../../services/sources';

/** The sources of a supplication or of a guide's step. */
export function CitedSources({ refs }: { refs: string[] }): ReactNode {
  const hadithEvidence = useContent<HadithEvidence[]>('worship_hadith/evidence').value;
  return refs.length > 0 && <SourceLinks sourceRefs={refs} hadithEvidence={hadithEvidence} />;
}
