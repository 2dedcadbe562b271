import type { Answer } from '@companion/contracts/chat';
import type { School } from '@companion/contracts/school';
import { useTranslation } from 'react-i18next';
import { useOrderedSchools } from '../../../../services/preferences';
import { useCitationLabel, useSourceLabel, useHadithFormatter } from '../../../../services/sources';
import { hasCitedPosition, listPositionGroups, type PositionGroup } from './position-groups';
import { useMissingPositionsText } from './use-missing-positions-text';

const PARAGRAPH_BREAK = '\n\n';

function joinTexts(texts: (string | false | undefined)[], separator = '\n'): string {
  return texts.filter(Boolean).join(separator);
}

/** Returns a function that writes an answer as plain text, with every label that qualifies it. */
export function useAnswerFormatter(): (answer: Answer) => string {
  const { t } = useTranslation(['ask/conversation', 'common']);
  const getSourceLabel = useSourceLabel();
  const getCitationLabel = useCitationLabel();
  const getMissingPositionsText = useMissingPositionsText();
  const formatHadith = useHadithFormatter();
  const schools = useOrderedSchools();

  function formatPosition(group: PositionGroup, school: School): string {
    const text = group.schools[school];
    const source = group.schoolSources[school];
    if (text === '') return '';
    return joinTexts([
      t(`common:schools.${school}`),
      text,
      source ? getCitationLabel(source) : t('answer.schools.unchecked'),
      source !== null && source.englishText !== text && t('answer.schools.translated'),
    ]);
  }

  function formatTitle(title: string | null): string {
    return title === null ? '' : t('answer.schools.topic', { title });
  }

  return (answer) => {
    const groups = listPositionGroups(answer);
    return joinTexts(
      [
        formatTitle(answer.topicTitle),
        answer.summary,
        answer.needsReferral && t('answer.referral'),
        ...answer.quran.map(({ ref, arabicText, text, translator }) =>
          joinTexts([getSourceLabel(ref), arabicText, text, translator]),
        ),
        ...answer.hadith.map(formatHadith),
        answer.isOutsideFiqh && t('answer.schools.outsideFiqh'),
        ...groups.flatMap((group) => [
          groups.length > 1 && formatTitle(group.title),
          group.isAgreed && t('answer.schools.agreed'),
          ...schools.map((school) => formatPosition(group, school)),
          getMissingPositionsText(group),
        ]),
        hasCitedPosition(groups) && t('answer.schools.provenance'),
        !answer.isPlainReply &&
          t(answer.isFromLibrary ? 'answer.libraryDisclaimer' : 'answer.disclaimer'),
      ],
      PARAGRAPH_BREAK,
    );
  };
}
