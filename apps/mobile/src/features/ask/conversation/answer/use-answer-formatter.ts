import type { Answer } from '@companion/contracts/chat';
import type { School } from '@companion/contracts/school';
import { useTranslation } from 'react-i18next';
import { useOrderedSchools } from '../../../../services/preferences';
import { useCitationLabel, useSourceLabel, useHadithFormatter } from '../../../../services/sources';

function joinTexts(texts: (string | false | null)[], separator = '\n'): string {
  return texts.filter(Boolean).join(separator);
}

/** Returns a function that writes an answer as plain text, with every label that qualifies it. */
export function useAnswerFormatter(): (answer: Answer) => string {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const getSourceLabel = useSourceLabel();
  const getCitationLabel = useCitationLabel();
  const formatHadith = useHadithFormatter();
  const schools = useOrderedSchools();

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
