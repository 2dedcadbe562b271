import { getTranslatorCredit } from '@companion/scripture/quran-editions';
import { formatVerseRef, getVerseKey } from '@companion/scripture/verse-ids';
import type { ReactNode } from 'react';
import { useBookmark } from '../../../../services/bookmarks';
import { ContentPlaceholder } from '../../../../services/content';
import { useSettingValue } from '../../../../services/preferences';
import { Column, Text } from '../../../../ui';
import { BookmarkNote } from '../bookmark-note';
import { textSizeSetting } from '../reader-settings';
import { useTranslationLanguages } from '../use-editions';
import { TranslationText } from '../verses/translation-text';
import { useSurahVerses } from '../verses/use-surah-verses';
import { CitingContent } from './citing-content';
import { TafsirSection } from './tafsir-section';

export function VerseDetails({ verseId }: { verseId: number }): ReactNode {
  const verseKey = getVerseKey(verseId);
  const { bookmark } = useBookmark('verse', formatVerseRef(verseId));
  const textScale = useSettingValue(textSizeSetting) / 100;
  const state = useSurahVerses(verseKey.surahNumber, useTranslationLanguages());
  const verse = state.value?.[verseKey.verseNumber - 1];
  if (!verse) return <ContentPlaceholder state={state} />;
  return (
    <Column gap="lg">
      {bookmark?.note !== undefined && <BookmarkNote note={bookmark.note} />}
      {verse.translations.map((translation) => (
        <Column key={translation.language} gap="xs">
          <TranslationText
            range={verse.range}
            translation={translation}
            textScale={textScale}
            startsExpanded
          />
          {translation.text !== '' && (
            <Text variant="micro" weight="regular" color="textMuted" language="en">
              {getTranslatorCredit(translation.language)}
            </Text>
          )}
        </Column>
      ))}
      <TafsirSection {...verseKey} textScale={textScale} />
      <CitingContent {...verseKey} />
    </Column>
  );
}
