import type { Answer } from '@companion/contracts/chat';
import type { HadithEvidence } from '@companion/contracts/evidence';
import type { School } from '@companion/contracts/school';
import { useTranslation } from 'react-i18next';
import { useOrderedSchools } from '../../preferences';
import { useCitationLabel, useSourceLabel } from '../../sources';

function joinTexts(texts: (string | false | null)[], separator = '\n'): string {
  return texts.filter(Boolean).join(separator);
}

/** Returns a function that writes an answer as plain text, with every label that qualifies it. */
export function useAnswerFormatter(): (answer: Answer) => string {
  const { t } = useTranslation('ask');
  const getSourceLabel = useSourceLabel();
  const getCitationLabel = useCitationLabel();
  const schools = useOrderedSchools();

  function formatHadith(hadith: HadithEvidence): string {
    const grade = t(hadith.isDisputed ? 'sources:disputed' : `sources:grades.${hadith.grade}`);
    return joinTexts([
      `${getSourceLabel(hadith.ref)} · ${grade}`,
      hadith.speaker !== 'prophet' && t(`sources:speakers.${hadith.speaker}`),
      hadith.isSummary && t('sources:summaryLabel'),
      hadith.text,
    ]);
  }

  function formatPosition(answer: Answer, school: School): string {
    const text = answer.schools[school];
    const source = answer.schoolSources[school];
    if (text === '') return '';
    return joinTexts([
      t(`common:schools.${school}`),
      text,
      source ? getCitationLabel(source) : t('schools.unchecked'),
      source && source.englishText !== text && t('schools.translated'),
    ]);
  }

  return (answer) =>
    joinTexts(
      [
        answer.summary,
        answer.needsReferral && t('answer.referral'),
        ...answer.quran.map(({ ref, arabicText, text, translator }) =>
          joinTexts([getSourceLabel(ref), arabicText, text, translator]),
        ),
        ...answer.hadith.map(formatHadith),
        answer.isOutsideFiqh && t('schools.outsideFiqh'),
        ...schools.map((school) => formatPosition(answer, school)),
        t('answer.disclaimer'),
      ],
      '\n\n',
    );
}
