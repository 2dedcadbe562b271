import type { TafsirComment } from '@companion/scripture/quran-commentary';
import { formatVerseRange } from '@companion/scripture/source-ref';
import { containsVerse, type VerseKey } from '@companion/scripture/verse-ids';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../i18n/language-context';
import { useDependencies } from '../../../../ports/dependencies';
import { ContentPlaceholder, useContents } from '../../../../services/content';
import { Section, Text } from '../../../../ui';

const CREDIT = 'Al-Mukhtasar · Tafsir Center for Quranic Studies';

/** In French for French readers and in English for all others. Absent without the corpus. */
export function TafsirSection({
  textScale,
  ...verseKey
}: VerseKey & { textScale: number }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { bundledContent } = useDependencies();
  const language = useLanguage() === 'fr' ? 'fr' : 'en';
  const path = `commentary/tafsir/${language}/${verseKey.surahNumber}`;
  const state = useContents<TafsirComment[][]>(bundledContent.hasFile(path) ? [path] : []);
  if (state.status !== 'ready') return <ContentPlaceholder state={state} />;

  const comment = state.value.flat().find((range) => containsVerse(range, verseKey));
  if (!comment) return null;
  return (
    <Section title={t('verse.tafsir')}>
      <Text language={language} scale={textScale}>
        {comment.text}
      </Text>
      <Text variant="micro" weight="regular" color="textMuted" language="en">
        {`${CREDIT} · ${formatVerseRange(comment)}`}
      </Text>
    </Section>
  );
}
