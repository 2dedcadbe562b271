import type { Sources } from '@companion/contracts/chat';
import type { ReactNode } from 'react';
import { HadithEvidenceCard, QuranEvidenceCard } from '../../../../services/sources';

export function SourceCards({ quran = [], hadith = [] }: Partial<Sources>): ReactNode {
  return (
    <>
      {quran.map((evidence) => (
        <QuranEvidenceCard key={evidence.ref} evidence={evidence} isCompact />
      ))}
      {hadith.map((evidence) => (
        <HadithEvidenceCard key={evidence.ref} evidence={evidence} />
      ))}
    </>
  );
}
