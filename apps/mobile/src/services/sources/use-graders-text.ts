import type { HadithEvidence } from '@companion/contracts/evidence';
import { parseHadithRef } from '@companion/scripture/source-ref';
import { useTranslation } from 'react-i18next';

/** Returns a function that names who graded a hadith. Bukhari and Muslim graded their own. */
export function useGradersText(): (evidence: HadithEvidence) => string {
  const { t } = useTranslation('sources');
  return ({ ref, grades }) => {
    const collection = parseHadithRef(ref)?.collection;
    if (collection === 'bukhari' || collection === 'muslim')
      return t(`compilerGrades.${collection}`);
    return grades.map(({ grader, grade }) => `${grader}: ${grade}`).join(' · ');
  };
}
