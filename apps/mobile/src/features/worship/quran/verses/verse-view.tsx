import type { Language } from '@companion/contracts/language';
import { getSurah } from '@companion/scripture/surahs';
import { getVerseKey } from '@companion/scripture/verse-ids';
import type { ReactNode } from 'react';
import { ContentPlaceholder } from '../../../../services/content';
import { useSettingValue } from '../../../../services/preferences';
import { textSizeSetting } from '../reader-settings';
import type { ReaderViewProps } from '../reader/view-props';
import { useTranslationLanguages } from '../use-editions';
import { useSurahVerses } from './use-surah-verses';
import { VerseList } from './verse-list';

const NO_LANGUAGES: Language[] = [];

interface VerseViewProps extends ReaderViewProps {
  hasTranslation: boolean;
  onSurahComplete: (nextVerseId: number) => void;
}

/** The surah of `verseId` as text that reflows. */
export function VerseView({ hasTranslation, ...listProps }: VerseViewProps): ReactNode {
  const translationLanguages = useTranslationLanguages();
  const languages = hasTranslation ? translationLanguages : NO_LANGUAGES;
  const textScale = useSettingValue(textSizeSetting) / 100;
  const surah = getSurah(getVerseKey(listProps.verseId).surahNumber);
  const state = useSurahVerses(surah.number, languages);
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;
  return (
    <VerseList
      // Each of these changes every row's height, so the list starts again at the reading position.
      key={[surah.number, textScale, ...languages].join()}
      {...listProps}
      surah={surah}
      verses={state.value}
      languages={languages}
      textScale={textScale}
    />
  );
}
