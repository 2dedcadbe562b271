import { formatVerseRef } from '@companion/scripture/verse-ids';
import { formatArabicDigits } from '@companion/text/local-digits';
import { Fragment, memo, type ReactNode } from 'react';
import { Text as Span } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';
import { spacing, Text } from '../../../../ui';
import type { VerseDisplayProps } from '../reader/view-props';
import type { Verse } from './use-surah-verses';
import { ARABIC_SCALE } from './verse-row';
import { VerseWords } from './verse-words';

/** The font draws the digits inside the end-of-verse sign. A no-break space keeps it with its verse. */
function formatVerseMarker(verseNumber: number): string {
  return `\u00a0\u06dd${formatArabicDigits(verseNumber)}`;
}

interface ArabicParagraphProps extends VerseDisplayProps {
  verses: Verse[];
  textScale: number;
}

export const ArabicParagraph = memo(function ArabicParagraph({
  verses,
  textScale,
  ...display
}: ArabicParagraphProps): ReactNode {
  const { colors } = useUnistyles().theme;
  const { highlightedVerseId, bookmarkedRefs, onVersePress } = display;
  return (
    <Text
      language="ar"
      scale={ARABIC_SCALE * textScale}
      style={{ paddingHorizontal: spacing.lg, marginHorizontal: 0 }}
    >
      {verses.map((verse) => (
        <Fragment key={verse.id}>
          <Span
            suppressHighlighting
            onPress={() => onVersePress(verse.id)}
            style={verse.id === highlightedVerseId && { backgroundColor: colors.primarySoft }}
          >
            <VerseWords {...display} verse={verse} />
            <Span
              style={{
                color: bookmarkedRefs.has(formatVerseRef(verse.id))
                  ? colors.accent
                  : colors.primary,
              }}
            >
              {formatVerseMarker(verse.range.firstVerse)}
            </Span>
          </Span>{' '}
        </Fragment>
      ))}
    </Text>
  );
});
