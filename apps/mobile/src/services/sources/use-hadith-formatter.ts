import type { HadithEvidence } from '@companion/contracts/evidence';
import { localizeHadith } from '@companion/scripture/localize-hadith';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-context';
import { useNoteSourcesText } from './hadith-note-view';
import { listHadithPassages } from './hadith-passages';
import { getLabelledSpeaker } from './labelled-speaker';
import { useGradersText } from './use-graders-text';
import { useSourceLabel } from './use-source-label';

/** Returns a function that writes a hadith as plain text, with every label that qualifies it. */
export function useHadithFormatter(): (evidence: HadithEvidence) => string {
  const { t } = useTranslation('sources');
  const language = useLanguage();
  const getSourceLabel = useSourceLabel();
  const getGradersText = useGradersText();
  const getNoteSourcesText = useNoteSourcesText();
  return (evidence) => {
    const hadith = localizeHadith(evidence, language);
    const { ref, grade, isDisputed, note } = hadith;
    const speaker = getLabelledSpeaker(hadith);
    const noteLines = note
      ? [t(`noteStatuses.${note.status}`), note.text, getNoteSourcesText(note)]
      : [];
    const passageLines = listHadithPassages(hadith).main.flatMap(({ label, text, credit }) => [
      label && t(`passageLabels.${label}`),
      text,
      credit,
    ]);
    return [
      `${getSourceLabel(ref)} · ${isDisputed ? t('disputed') : t(`grades.${grade}`)}`,
      getGradersText(hadith),
      speaker && t(`speakers.${speaker}`),
      ...noteLines,
      ...passageLines,
    ]
      .filter(Boolean)
      .join('\n');
  };
}
