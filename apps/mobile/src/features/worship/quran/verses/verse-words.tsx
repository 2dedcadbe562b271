import { splitVerseWords } from '@companion/scripture/verse-words';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as Span } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import type { VerseDisplayProps } from '../reader/view-props';
import type { Verse } from './use-surah-verses';

/** The Arabic of a verse, as the children of a `Text`. */
export function VerseWords({
  verse,
  highlightedVerseId,
  highlightedWordIndex,
  wordMask,
}: VerseDisplayProps & { verse: Verse }): ReactNode {
  const { t } = useTranslation('worship/quran');
  const { colors } = useUnistyles().theme;
  const activeWordIndex = verse.id === highlightedVerseId ? highlightedWordIndex : undefined;
  if (activeWordIndex === undefined && !wordMask) return verse.arabicText;

  return splitVerseWords(verse.arabicText).map((word, wordIndex) => (
    <Fragment key={wordIndex}>
      {wordIndex > 0 && ' '}
      {wordMask?.isWordHidden(verse.id, wordIndex) ? (
        <Span
          role="link"
          aria-label={t('reader.revealWord')}
          onPress={() => wordMask.onHiddenWordPress(verse.id, wordIndex)}
          style={{ color: colors.border, backgroundColor: colors.border }}
        >
          {word}
        </Span>
      ) : (
        <Span style={wordIndex === activeWordIndex && { color: colors.accent }}>{word}</Span>
      )}
    </Fragment>
  ));
}
