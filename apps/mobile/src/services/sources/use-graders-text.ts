import type { HadithEvidence, HadithGrade } from '@companion/contracts/evidence';
import { listGradeTerms } from '@companion/scripture/grade-terms';
import { parseHadithRef } from '@companion/scripture/source-ref';
import { useTranslation } from 'react-i18next';

/** The locale key of each grader, by the corpus's spelling of the name. */
const SCHOLARS = [
  { name: 'Al-Albani', key: 'albani' },
  { name: 'Zubair Ali Zai', key: 'aliZai' },
  { name: 'Shuaib Al Arnaut', key: 'arnaut' },
  { name: 'Abu Ghuddah', key: 'abuGhuddah' },
  { name: 'Muhammad Muhyi Al-Din Abdul Hamid', key: 'abdAlHamid' },
  { name: 'Muhammad Fouad Abd al-Baqi', key: 'abdAlBaqi' },
  { name: 'Ahmad Muhammad Shakir', key: 'shakir' },
  { name: 'Bashar Awad Maarouf', key: 'maruf' },
  { name: 'Salim al-Hilali', key: 'hilali' },
] as const;

/** Returns a function that names who graded a hadith. Bukhari and Muslim graded their own. */
export function useGradersText(): (evidence: Pick<HadithEvidence, 'ref' | 'grades'>) => string {
  const { t } = useTranslation('sources');

  function formatGrade({ grader, grade }: HadithGrade): string[] {
    const scholar = SCHOLARS.find(({ name }) => name === grader);
    const terms = listGradeTerms(grade).map((term) => t(`gradeTerms.${term}`));
    if (terms.length === 0) return [];
    return [
      t('graderGrade', {
        grader: scholar ? t(`scholars.${scholar.key}`) : grader,
        grade: terms.join(' '),
      }),
    ];
  }

  return ({ ref, grades }) => {
    const collection = parseHadithRef(ref)?.collection;
    if (collection === 'bukhari' || collection === 'muslim')
      return t(`compilerGrades.${collection}`);
    return grades.flatMap(formatGrade).join(' · ');
  };
}
